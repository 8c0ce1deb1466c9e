// The one style sheet of all documents. Tints are light and lines dark, to survive a mono printer.

const GOLD = '#C9961A';

export function pdfStyles({ page, colour, rtl, numbered, logo }) {
  const pageNumber = `@bottom-center { content: counter(page) ' / ' counter(pages); direction: ltr;
    font: 8pt Roboto, sans-serif; color: #475569; }`;
  // Nastaliq climbs far above its line, so Urdu has tall lines, padded only from above.
  // English fixes its line height too, or an Urdu name would push its own row down.
  const [leading, above, pad] = rtl ? [2.3, 3, 0] : [1.2, 5, 5];
  return `
    @page { size: ${page.name}; margin: ${page.margin}pt; ${numbered ? pageNumber : ''} }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { font: ${page.fontSize}pt/${leading} Nastaliq, Roboto, 'Helvetica Neue', Arial, sans-serif;
      color: #0F172A; padding: 0 1pt; overflow-wrap: break-word; -webkit-text-size-adjust: none; }
    article + article { break-before: page; }
    /* A little short of the page, since printers differ in how long they make a point. */
    .full { display: flex; flex-direction: column; min-height: ${Math.round(0.93 * (page.height - 2 * page.margin))}pt; }
    .full footer { margin-top: auto; }

    header { display: flex; justify-content: center; align-items: center; gap: 1.2em;
      padding: ${above}pt 0 6pt; border-bottom: 2pt solid ${GOLD}; text-align: center; }
    header span { display: inline-block; }
    header div { min-width: 0; }
    header p { margin-top: ${pad / 2}pt; color: #475569; font-size: .95em; }
    h1 { color: ${colour}; font-size: 2em; line-height: ${rtl ? 2 : 1.25}; }
    /* Given here once, however many sheets show it. */
    .logo { ${logo ? `content: url(${logo});` : ''} flex: none; height: 4.8em; max-width: 9em; object-fit: contain; }
    .logo + div { text-align: start; }
    .band { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt;
      margin-top: 3pt; padding: ${above + 2}pt 10pt ${pad + 1}pt; background: ${colour}; color: #FFF; }
    h2 { flex: none; font-size: 1.25em; }
    .band p { min-width: 0; font-weight: 700; text-align: end; }
    h3 { padding-top: ${3 * above}pt; margin-bottom: ${pad - 8}pt; color: ${colour}; font-size: 1.1em; break-after: avoid; }
    dt, .aside { color: #475569; font-size: .9em; font-weight: 400; }
    dd { min-width: 0; font-weight: 700; }
    p.aside { margin-top: ${above}pt; break-before: avoid; }

    .facts { display: grid; grid-template-columns: auto 1fr auto 1fr; align-items: baseline;
      gap: ${pad}pt 10pt; padding: ${pad + 5}pt 10pt ${pad}pt; }
    .boxes { display: flex; gap: 6pt; margin-top: 8pt; break-inside: avoid; }
    .boxes div { flex: 1 1 0; white-space: nowrap; padding: ${above + 1}pt 10pt ${pad + 1}pt; border: .75pt solid #94A3B8; }
    .boxes dd { font-size: 1.4em; line-height: 1.6; white-space: nowrap; }
    .boxes .main { border: 1.5pt solid ${colour}; background: #F4F6FA; color: ${colour}; }
    .sum { display: flex; justify-content: space-between; align-items: center; gap: 12pt; margin-top: 8pt;
      padding: ${above + 2}pt 10pt ${pad + 2}pt; border: 1.5pt solid ${colour}; break-inside: avoid; }
    .sum strong { color: ${colour}; font-size: 1.9em; white-space: nowrap; }

    table { width: 100%; margin-top: 8pt; border-collapse: collapse; }
    th, td { padding: 3pt 6pt ${pad && 3}pt; line-height: ${Math.max(leading, 1.6)}; text-align: start; vertical-align: baseline; overflow-wrap: anywhere; }
    th { padding-top: ${rtl ? 5.5 : 3.5}pt; border-block: .75pt solid ${colour};
      background: #E9EDF4; color: ${colour}; font-size: .92em; }
    td { border-bottom: .5pt solid #CBD5E1; }
    tr, .whole { break-inside: avoid; }
    .figure { text-align: right; }
    .centered { text-align: center; }
    th.figure, th.centered { overflow-wrap: normal; }
    td.figure, td.centered { white-space: nowrap; font-variant-numeric: tabular-nums; }
    th small { display: block; font-size: .8em; font-weight: 400; line-height: 1.4; }
    .grid th, .grid td { padding: ${rtl ? '3pt 3pt 0' : '1.5pt 3pt'}; border: .5pt solid #94A3B8; line-height: ${rtl ? 2 : 1.6}; }
    .grid .centered { padding-inline: 1.5pt; }
    .grid td { overflow-wrap: break-word; }
    .grid th { vertical-align: middle; }
    table td.caption { padding-inline: 0; padding-top: ${rtl ? 7 : 1.5}pt; border: 0; color: ${colour}; font-weight: 700; }
    .shaded { background: #E2E8F0; }
    mark { padding: 0 1.5pt; border: .75pt solid #0F172A; background: #FDE8E8; color: inherit; font-weight: 700; }
    .top td { background: #FBF4E0; }
    .lead td { background: #F4F6FA; font-weight: 700; }
    .lead { break-after: avoid; }
    .total td { border-block: .75pt solid ${colour}; font-weight: 700; }
    .total { break-before: avoid; }
    .blank { height: 2.4em; border-bottom: .75pt dotted #94A3B8; }
    .holder { display: flex; align-items: center; }
    .holder .facts { flex: 1; }
    .holder img { width: 6em; height: 6em; margin-top: 8pt; border: .75pt solid #94A3B8; object-fit: cover; }
    .remark { margin-top: 8pt; line-height: 2; border-bottom: .75pt dotted #94A3B8; }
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
    .abreast .attendance .boxes { display: grid; grid-template-columns: 1fr 1fr; }
    .abreast .progress { flex: 1.6; min-width: 0; }
    .progress .chart > div { min-width: 0; }
    .progress .bars { height: ${rtl ? 9 : 7.4}em; padding-top: 1.4em; }
    .progress i { position: relative; font-style: normal; }
    .progress b { position: absolute; bottom: 100%; left: -1em; right: -1em; font-size: .85em; line-height: 1.5; }
    .progress small { max-height: ${rtl ? 4.4 : 3}em; padding: 0 2pt; overflow: hidden; line-height: ${rtl ? 2.2 : 1.5}; }
    .earlier { background: #B6C2D4; }
    .latest { background: ${colour}; }

    footer { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; gap: ${pad + 3}pt 24pt;
      padding-top: 3em; break-inside: avoid; break-before: avoid; }
    footer p { width: 100%; padding-top: ${above}pt; border-top: .75pt solid ${GOLD}; color: #475569; font-size: .9em; text-align: center; }
    /* A table holds room for the footer after it, so that no page has a signature and nothing else. */
    @supports selector(:has(a)) {
      article { --footer: 6.5em; }
      article:has(footer p) { --footer: ${rtl ? 11 : 9}em; }
      table:has(+ footer) tbody::after { content: ''; display: table-row; height: var(--footer); break-before: avoid; break-inside: avoid; }
      table + footer { margin-top: calc(-1 * var(--footer)); }
    }
    .signature { width: 11em; padding-top: ${above}pt; border-top: .75pt solid #0F172A; text-align: center; }`;
}
