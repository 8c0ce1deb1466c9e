// The one style sheet of all documents. Tints are light and lines dark, to survive a mono printer.

const GOLD = '#C9961A';

export function pdfStyles({ page, colour, rtl, numbered }) {
  const pageNumber = `@bottom-center { content: counter(page) ' / ' counter(pages); direction: ltr;
    font: 8pt Roboto, sans-serif; color: #475569; }`;
  // Nastaliq climbs far above its line, so Urdu has tall lines, padded only from above.
  const [leading, above, pad] = rtl ? [2.3, 3, 0] : ['normal', 5, 5];
  return `
    @page { size: ${page.name}; margin: ${page.margin}pt; ${numbered ? pageNumber : ''} }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { font: ${page.fontSize}pt/${leading} Nastaliq, Roboto, 'Helvetica Neue', Arial, sans-serif;
      color: #0F172A; padding: 0 1pt; overflow-wrap: break-word; -webkit-text-size-adjust: none; }
    article + article { break-before: page; }

    h1 { padding: ${2 * above}pt 0 ${pad}pt; border-bottom: 2pt solid ${GOLD}; color: ${colour}; font-size: 2em; text-align: center; }
    .band { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt;
      margin-top: 3pt; padding: ${above + 2}pt 10pt ${pad + 1}pt; background: ${colour}; color: #FFF; }
    h2 { flex: none; font-size: 1.25em; }
    .band p { min-width: 0; font-weight: 700; text-align: end; }
    h3 { margin: ${3 * above}pt 0 ${pad - 8}pt; color: ${colour}; font-size: 1.1em; break-after: avoid; }
    dt, .aside { color: #475569; font-size: .9em; font-weight: 400; }
    dd { min-width: 0; font-weight: 700; }
    p.aside { margin-top: ${above}pt; break-before: avoid; }

    .facts { display: grid; grid-template-columns: auto 1fr auto 1fr; align-items: baseline;
      gap: ${pad}pt 10pt; padding: ${pad + 5}pt 10pt ${pad}pt; }
    .boxes { display: flex; gap: 6pt; margin-top: 8pt; break-inside: avoid; }
    .boxes div { flex: 1 1 0; padding: ${above + 1}pt 10pt ${pad + 1}pt; border: .75pt solid #94A3B8; }
    .boxes dd { font-size: 1.4em; line-height: 1.6; white-space: nowrap; }
    .boxes .main { border: 1.5pt solid ${colour}; background: #F4F6FA; color: ${colour}; }
    .sum { display: flex; justify-content: space-between; align-items: center; gap: 12pt; margin-top: 8pt;
      padding: ${above + 2}pt 10pt ${pad + 2}pt; border: 1.5pt solid ${colour}; break-inside: avoid; }
    .sum strong { color: ${colour}; font-size: 1.9em; white-space: nowrap; }

    table { width: 100%; margin-top: 8pt; border-collapse: collapse; table-layout: fixed; }
    th, td { padding: ${above}pt 6pt ${pad}pt; text-align: start; vertical-align: baseline; }
    th { padding-top: 5.5pt; border-block: .75pt solid ${colour};
      background: #E9EDF4; color: ${colour}; font-size: .92em; }
    td { border-bottom: .5pt solid #CBD5E1; }
    tr, .whole { break-inside: avoid; }
    .figure { text-align: right; font-variant-numeric: tabular-nums; }
    .lead td { background: #F4F6FA; font-weight: 700; }
    .lead { break-after: avoid; }
    .total td { border-block: .75pt solid ${colour}; font-weight: 700; }
    .total { break-before: avoid; }
    .blank { height: 2.4em; border-bottom: .75pt dotted #94A3B8; }
    .dense { font-size: .9em; }
    .abreast { display: flex; gap: 12pt; break-inside: avoid; }
    .abreast > * { flex: 1; }

    .chart { display: flex; margin-top: 10pt; text-align: center; }
    .chart > div { flex: 1; }
    .bars { display: flex; justify-content: center; align-items: flex-end; gap: 3pt; height: 70pt;
      margin-bottom: ${above}pt; border-bottom: .75pt solid #475569; }
    .bars i { width: 20pt; }
    .chart small { display: block; line-height: 1.5; }
    .swatch { display: inline-block; width: 6pt; height: 6pt; margin-inline-end: 3pt; }
    .key { margin-inline-start: 10pt; }
    .collected { background: ${colour}; }
    .expenses { background: ${GOLD}; }

    footer { display: flex; justify-content: space-between; align-items: baseline; gap: 24pt;
      padding-top: 3em; break-inside: avoid; break-before: avoid; }
    /* A table holds room for the footer after it, so that no page has a signature and nothing else. */
    @supports selector(:has(a)) {
      table:has(+ footer) tbody::after { content: ''; display: table-row; height: 6.5em; break-before: avoid; break-inside: avoid; }
      table + footer { margin-top: -6.5em; }
    }
    .signature { width: 11em; padding-top: ${above}pt; border-top: .75pt solid #0F172A; text-align: center; }`;
}
