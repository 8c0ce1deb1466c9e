// The XML of an .xlsx file, apart from its rows.
import escapeHtml from 'escape-html';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPES = 'application/vnd.openxmlformats';
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

// With the text format, Excel leaves a cell alone even when it is edited: 0300… keeps its 0.
const FORMATS = {
  plain: '<xf/>',
  heading: '<xf fontId="1" fillId="2" applyFont="1" applyFill="1"/>',
  text: '<xf numFmtId="49" applyNumberFormat="1"/>',
  lines:
    '<xf numFmtId="49" applyNumberFormat="1" applyAlignment="1"><alignment wrapText="1"/></xf>',
  percent: '<xf numFmtId="9" applyNumberFormat="1"/>',
  day: '<xf numFmtId="164" applyNumberFormat="1"/>',
  month: '<xf numFmtId="165" applyNumberFormat="1"/>',
};

const STYLES = `<styleSheet ${MAIN}>
<numFmts count="2"><numFmt numFmtId="164" formatCode="dd/mm/yyyy"/><numFmt numFmtId="165" formatCode="mmm yyyy"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font>
<font><b/><sz val="11"/><color rgb="FFFFFFFF"/><name val="Calibri"/></font></fonts>
<fills count="3"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>
<fill><patternFill patternType="solid"><fgColor rgb="FF1B3A6B"/></patternFill></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="${Object.keys(FORMATS).length}">${Object.values(FORMATS).join('')}</cellXfs></styleSheet>`;

/** The number by which a cell refers to one of the formats. */
export function styleIndex(format) {
  return Object.keys(FORMATS).indexOf(format);
}

/** Control characters, which XML cannot hold, are written as _x0007_, and so is a look-alike's "_". */
function escapeXml(text) {
  const code = (character) => character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  return escapeHtml(text).replace(
    /[^\t\n -\uFFFD]|_(?=x[\da-f]{4}_)/gi,
    (found) => `_x${code(found)}_`,
  );
}

/** What comes before a sheet's rows. The first row stays in view. */
export function sheetStart(columns, rtl) {
  const widths = columns.map(
    ({ width, format }, at) =>
      `<col min="${at + 1}" max="${at + 1}" width="${width}" style="${styleIndex(format)}" customWidth="1"/>`,
  );
  return `${DECLARATION}<worksheet ${MAIN}><sheetViews><sheetView rightToLeft="${Number(rtl)}" workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join('')}</cols><sheetData>`;
}

export const SHEET_END = '</sheetData></worksheet>';

function relationships(targets) {
  const items = targets.map(
    ([type, target], at) =>
      `<Relationship Id="rId${at + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${items.join('')}</Relationships>`;
}

/** Every file but the sheets, as `[path, xml]`. `strings` are the texts that the cells refer to. */
export function supportingParts(sheetNames, strings) {
  const parts = [
    ...sheetNames.map((name, at) => ['worksheet', `worksheets/sheet${at + 1}.xml`]),
    ['styles', 'styles.xml'],
    ['sharedStrings', 'sharedStrings.xml'],
  ];
  const overrides = [['sheet.main', 'workbook.xml'], ...parts].map(
    ([type, path]) =>
      `<Override PartName="/xl/${path}" ContentType="${TYPES}-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  const sheets = sheetNames.map(
    (name, at) => `<sheet name="${escapeXml(name)}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`,
  );
  const texts = strings.map((text) => `<si><t xml:space="preserve">${escapeXml(text)}</t></si>`);
  return Object.entries({
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="${TYPES}-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/docProps/app.xml" ContentType="${TYPES}-officedocument.extended-properties+xml"/>
${overrides.join('')}</Types>`,
    '_rels/.rels': relationships([
      ['officeDocument', 'xl/workbook.xml'],
      ['extended-properties', 'docProps/app.xml'],
    ]),
    // The import knows the app's own workbook by this name.
    'docProps/app.xml': `<Properties xmlns="${SCHEMAS}/officeDocument/2006/extended-properties"><Application>Qalamdan</Application></Properties>`,
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships(parts),
    'xl/styles.xml': STYLES,
    'xl/sharedStrings.xml': `<sst ${MAIN}>${texts.join('')}</sst>`,
  }).map(([path, xml]) => [path, DECLARATION + xml]);
}
