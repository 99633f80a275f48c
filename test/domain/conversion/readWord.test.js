import {
  formatCell,
  formatHeading,
  formatParagraph,
  formatRun,
  formatStyle,
  formatTable,
} from '../../support/buildWordFile.js';
import { buildPng } from '../qrh/fixtures.js';
import { convertDraft, readWordDraft, summarizeRows, summarizeWordLines } from './fixtures.js';

const PICTURE = '<w:r><w:drawing><a:blip r:embed="rId0"/></w:drawing></w:r>';
const LEADER_TAB = '<w:tabs><w:tab w:val="right" w:leader="dot" w:pos="9000"/></w:tabs>';

const formatListItem = (text, level = 0) =>
  formatParagraph(text, `<w:numPr><w:ilvl w:val="${level}"/><w:numId w:val="1"/></w:numPr>`);

const formatLevel = (level, startNumber, format, text) =>
  `<w:lvl w:ilvl="${level}"><w:start w:val="${startNumber}"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${text}"/></w:lvl>`;

test('splits at a tab that an inherited style fills with dots', async () => {
  const styles =
    formatStyle('Base', 'Base', `<w:pPr>${LEADER_TAB}</w:pPr>`) +
    formatStyle('Item', 'Item', '<w:basedOn w:val="Base"/>');

  const draft = await readWordDraft(
    [formatParagraph('1.\tBeacon\tON', '<w:pStyle w:val="Item"/>')],
    { styles },
  );

  expect(summarizeRows(draft).at(-1)).toBe('1. Beacon = ON');
});

test('keeps automatic numbers from their start value', async () => {
  const numbering = `<w:abstractNum w:abstractNumId="0">${formatLevel(0, 4, 'decimal', '%1.')}${formatLevel(1, 1, 'lowerLetter', '%2)')}</w:abstractNum>
    <w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>`;
  const blocks = [
    formatListItem('Pump...ON'),
    formatListItem('Light...OFF', 1),
    formatListItem('Valve...OPEN'),
  ];

  expect(await summarizeWordLines(blocks, { numbering })).toEqual([
    '4. Pump = ON',
    'a) Light = OFF',
    '5. Valve = OPEN',
  ]);
});

test('reads steps that line breaks separate', async () => {
  expect(await summarizeWordLines(['Pump...ON\nValve...OPEN'])).toEqual([
    'Pump = ON',
    'Valve = OPEN',
  ]);
});

test('accepts a tracked change and flags the deleted text', async () => {
  const line = `${formatRun('Flaps...')}<w:del><w:r><w:delText>2</w:delText></w:r></w:del><w:ins>${formatRun('3')}</w:ins>`;

  const { response, flags } = (await readWordDraft([line])).rows.at(-1);

  expect(response).toBe('3');
  expect(flags).toContainEqual({ code: 'trackedChange', detail: '2' });
});

test.each([
  ['<w:vanish/>', 'hiddenText'],
  ['<w:strike/>', 'struckText'],
  ['<w:dstrike/>', 'struckText'],
])('keeps a %s run in brackets and makes no step of it', async (property, code) => {
  const line = formatRun('Flaps...') + formatRun('2', property) + formatRun('3');

  expect(await summarizeWordLines([line])).toEqual([`text: Flaps...[2]3 [${code}]`]);
});

test.each([
  [formatRun('D', '<w:rFonts w:ascii="Symbol"/>'), 'Δ'],
  ['<w:r><w:sym w:font="Symbol" w:char="F0B3"/></w:r>', '≥'],
  ['<w:r><w:sym w:font="Company" w:char="F041"/></w:r>', '[?]'],
])('translates and flags the symbol %s', async (run, symbol) => {
  expect(await summarizeWordLines([run + formatRun('P...5')])).toEqual([`${symbol}P = 5 [symbol]`]);
});

test('keeps a superscript digit raised', async () => {
  const line = formatRun('Load...10') + formatRun('3', '<w:vertAlign w:val="superscript"/>');

  expect(await summarizeWordLines([line])).toEqual(['Load = 10³']);
});

test('keeps the text of a field within a content control', async () => {
  const paragraph = formatParagraph(
    `${formatRun('See ')}<w:fldSimple>${formatRun('Ditching')}</w:fldSimple>`,
  );

  expect(
    await summarizeWordLines([`<w:sdt><w:sdtContent>${paragraph}</w:sdtContent></w:sdt>`]),
  ).toEqual(['text: See Ditching']);
});

test('reads a text box once and flags it', async () => {
  const box = `<w:txbxContent>${formatParagraph('Hot brakes')}</w:txbxContent>`;
  const run = `<w:r><mc:AlternateContent><mc:Choice><w:drawing>${box}</w:drawing></mc:Choice>
    <mc:Fallback><w:pict>${box}</w:pict></mc:Fallback></mc:AlternateContent></w:r>`;

  expect(await summarizeWordLines([run])).toEqual(['text: Hot brakes [textBox]']);
});

test('puts a footnote under its line', async () => {
  const line = `${formatRun('Flaps...3')}<w:r><w:footnoteReference w:id="2"/></w:r>`;
  const footnotes = `<w:footnote w:id="2">${formatParagraph('Dry runway only')}</w:footnote>`;

  expect(await summarizeWordLines([line], { footnotes })).toEqual([
    'Flaps = 3 [1]',
    'note: [1] Dry runway only',
  ]);
});

test('flags a comment with its text', async () => {
  const line = `${formatRun('Flaps...3')}<w:r><w:commentReference w:id="1"/></w:r>`;
  const comments = `<w:comment w:id="1">${formatParagraph('Or 2?')}</w:comment>`;

  const { rows } = await readWordDraft([line], { comments });

  expect(rows.at(-1).flags).toEqual([{ code: 'comment', detail: 'Or 2?' }]);
});

test('keeps a footer apart from the checklists', async () => {
  expect(
    await summarizeWordLines(['Beacon...ON'], { footer: formatParagraph('Training only') }),
  ).toEqual([
    'Beacon = ON',
    'title: Page headers and footers',
    'text: Training only [headerOrFooter]',
  ]);
});

test('carries a picture into the package', async () => {
  const imageBytes = buildPng(4, 3);

  const { documents, images } = await convertDraft(await readWordDraft([PICTURE], { imageBytes }));

  expect(documents[0].blocks).toMatchObject([{ type: 'image', width: 4, height: 3 }]);
  expect([...images[0].bytes]).toEqual([...imageBytes]);
});

test.each([
  ['a vector', Buffer.from('EMF')],
  ['an oversized', buildPng(12_000, 12_000)],
])('marks where %s picture was', async (_, imageBytes) => {
  expect(await summarizeWordLines([PICTURE], { imageBytes })).toEqual([
    'text: [Picture not converted] [unreadablePicture]',
  ]);
});

test('carries a table with merged cells into the package', async () => {
  const table = formatTable([
    [
      formatCell('Weight', '<w:vMerge w:val="restart"/>'),
      formatCell('Speed | kt', '<w:gridSpan w:val="2"/>'),
    ],
    [formatCell('', '<w:vMerge/>'), 'Dry', 'Wet'],
    ['50 t', '', '125'],
  ]);

  const { documents } = await convertDraft(await readWordDraft([formatHeading('Speeds'), table]));

  const summarizeCell = ({ content, colspan, rowspan }) =>
    `${content[0]?.text ?? ''} ${colspan}x${rowspan}`;
  expect(documents[0].blocks[0].rows.map(({ cells }) => cells.map(summarizeCell))).toEqual([
    ['Weight 1x2', 'Speed | kt 2x1'],
    ['Dry 1x1', 'Wet 1x1'],
    ['50 t 1x1', ' 1x1', '125 1x1'],
  ]);
});
