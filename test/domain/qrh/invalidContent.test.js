import {
  buildDocumentXml,
  buildManifestXml,
  readBuiltDocument,
  readBuiltPackage,
  expectDefect,
} from './fixtures.js';

const readWithFiles = (files) => readBuiltPackage({ documents: [buildDocumentXml()], files });
const nestBlocks = (depth) =>
  `${'<section title="S">'.repeat(depth - 1)}<text>A</text>${'</section>'.repeat(depth - 1)}`;

describe('XML', () => {
  test.each([
    ['an empty file', '', 'the file is empty'],
    ['a truncated file', buildDocumentXml().slice(0, -20), 'malformed XML: the file is truncated'],
    ['mismatched tags', buildDocumentXml('\n<text>A</note>'), 'line 2: malformed XML'],
    [
      'text after the root',
      '<document id="a" tab="ABN" title="A"/>B',
      'malformed XML: content outside',
    ],
    [
      'Latin-1',
      Buffer.from(buildDocumentXml('<text>5°</text>'), 'latin1'),
      'the text is not UTF-8',
    ],
    ['UTF-16', Buffer.from(buildDocumentXml(), 'utf16le'), 'the text is not UTF-8'],
    ['a DOCTYPE', `<!DOCTYPE document>${buildDocumentXml()}`, 'a DOCTYPE is not allowed'],
    ['another root element', '<procedure/>', 'the root element is <procedure>'],
    [
      '33 levels of nesting',
      buildDocumentXml(nestBlocks(32)),
      'elements are nested more than 32 deep',
    ],
    [
      '5,000 levels of nesting',
      buildDocumentXml(nestBlocks(4999)),
      'elements are nested more than 32 deep',
    ],
  ])('refuses %s', async (_, xml, expectedReason) => {
    await expectDefect(readBuiltPackage({ documents: [xml] }), expectedReason);
  });

  test('accepts 32 levels of nesting', async () => {
    expect((await readBuiltDocument(nestBlocks(31))).blocks).toHaveLength(1);
  });
});

describe('documents', () => {
  test.each([
    ['<step/>', 'unknown element <step> in <document>'],
    ['<text><i>A</i></text>', 'unknown element <i> in <text>'],
    ['<ecamRef><b>A</b></ecamRef>', '<ecamRef> takes plain text only'],
    ['<text color="red">A</text>', 'unknown attribute "color" on <text>'],
    ['<text>5&deg;</text>', 'unknown character reference "&deg;"'],
    ['<text>1&#0;2</text>', 'unknown character reference "&#0;"'],
    ['Land now', 'text outside a text block in <document>: "Land now"'],
    ['<text>A<br>B</br></text>', 'text outside a text block in <br>: "B"'],
    ['<warning> </warning>', '<warning> is empty'],
    ['<section/>', '<section> is missing the attribute "title"'],
    ['<action><response>ON</response></action>', '<action> is missing its <challenge>'],
    [
      '<action><challenge>A</challenge><response/><response/></action>',
      '<action> has more than one <response>',
    ],
    ['<ecamRef documentIds="stall fire">A</ecamRef>', 'link to the unknown id "fire"'],
    [
      '<list><item><link documentIds="fire">A</link></item></list>',
      'link to the unknown id "fire"',
    ],
    [
      '<table><row><cell><link documentIds="fire">A</link></cell></row></table>',
      'link to the unknown id "fire"',
    ],
    ['<image path="a.png"/>', 'the image "a.png" is missing'],
    ['<image path="../a.png"/>', 'the path "../a.png" is outside the package'],
    ['<image path="C:\\a.png"/>', 'the path "C:\\a.png" is outside the package'],
  ])('refuses %s', async (body, expectedReason) => {
    await expectDefect(readBuiltDocument(body), expectedReason);
  });

  test.each([
    ['<row><cell colspan="0"/></row>', 'colspan="0" on <cell> is not a whole number'],
    ['<row><cell colspan="99999"/></row>', 'the row spans 99999 columns'],
    ['<row><cell rowspan="2"/></row>', 'rowspan="2" on <cell> extends past the last row'],
    [
      '<row><cell/><cell rowspan="2"/></row><row><cell colspan="2"/></row>',
      'colspan="2" on <cell> overlaps',
    ],
  ])('refuses a table of %s', async (rows, expectedReason) => {
    await expectDefect(readBuiltDocument(`<table>${rows}</table>`), expectedReason);
  });

  test.each([
    [{ title: ' ' }, '<document> is missing the attribute "title"'],
    [{ id: '__proto__' }, 'id="__proto__" on <document> is a reserved name'],
    [{ id: 'constructor' }, 'id="constructor" on <document> is a reserved name'],
    [{ tab: 'set' }, 'tab="set" on <document> is a reserved tab'],
    [{ severity: 'high' }, 'severity="high" on <document> must be warning or caution'],
    [{ msns: '1, 12x4' }, '"12x4", which is not an MSN or a range'],
    [{ msns: '5999-5000' }, 'the reversed range "5999-5000"'],
    [{ msns: ',' }, 'msns="," on <document> has no MSN'],
    [{ emergencyType: 'evacuation' }, 'is allowed on tab EMR only'],
    [{ tab: 'EMR', role: 'evacuation' }, '"role" on <document>; rename it to "emergencyType"'],
  ])('refuses the attributes %j', async (attributes, expectedReason) => {
    await expectDefect(readBuiltDocument(undefined, attributes), expectedReason);
  });

  test('refuses a duplicate id and names both files', async () => {
    await expectDefect(
      readBuiltPackage({ documents: [buildDocumentXml(), buildDocumentXml()] }),
      'documents/1.xml, line 1: duplicate id "stall", also in documents/0.xml',
    );
  });

  test('refuses two documents of one emergencyType for one aircraft', async () => {
    const documents = ['', '5000-5999'].map((msns, id) =>
      buildDocumentXml(undefined, { id, tab: 'EMR', emergencyType: 'evacuation', msns }),
    );
    await expectDefect(
      readBuiltPackage({ documents }),
      'documents/0.xml also has emergencyType="evacuation" for MSN 5678',
    );
  });

  test.each([
    ['', 'the document is empty'],
    ['<section title="A"><actionBlock memory="true"/></section>', 'the document is empty'],
    ['<text msns="1234">A</text>', 'the document is empty for MSN 5678'],
  ])('refuses a procedure that holds only "%s"', async (body, expectedReason) => {
    await expectDefect(readBuiltDocument(body), expectedReason);
  });
});

describe('manifest', () => {
  test.each([
    [{ 'manifest.xml': null }, 'manifest.xml is missing'],
    [{ 'documents/0.xml': null }, 'documents/0.xml is listed but is missing'],
    [{ 'Extra.XML': '<document/>' }, 'Extra.XML: the file is not listed in manifest.xml'],
  ])('refuses the files %j', async (files, expectedReason) => {
    await expectDefect(readWithFiles(files), expectedReason);
  });

  test.each([
    ['<aircraft msn="01234"/>', 'msn="01234" on <aircraft> is a duplicate'],
    ['<aircraft msn="1, 2"/>', 'msn="1, 2" on <aircraft> is not a single MSN'],
    [
      '<aircraft msn="560-5001"/>',
      'msn="560-5001" on <aircraft> reads as a range that includes MSN "1234"',
    ],
    [
      '<aircraft msn="1" registration="X-A"/><aircraft msn="2" registration="x-a"/>',
      'registration="x-a" on <aircraft> is a duplicate',
    ],
    ['<file path="Documents\\0.xml"/>', 'path="Documents\\0.xml" on <file> is a duplicate'],
    ['<tab id="CAB"/><tab id="cab"/>', 'id="cab" on <tab> is a duplicate'],
    ['<tab id="ABN" title="Other"/>', 'id="ABN" on <tab> is a standard tab'],
  ])('refuses %s', async (children, expectedReason) => {
    await expectDefect(
      readWithFiles({ 'manifest.xml': buildManifestXml(children) }),
      `manifest.xml, line 2: ${expectedReason}`,
    );
  });

  test.each([
    [{ formatVersion: 3, signature: 'a' }, 'formatVersion="3" on <manifest> is newer'],
    [{ qrhVersion: null }, 'missing the attribute "qrhVersion"'],
    [{ effectiveDate: '2027-02-30' }, '"2027-02-30" on <manifest> is not a date'],
    [{ effectiveDate: '01/02/2027' }, '"01/02/2027" on <manifest> is not a date'],
  ])('refuses the attributes %j', async (attributes, expectedReason) => {
    await expectDefect(
      readWithFiles({ 'manifest.xml': buildManifestXml('', attributes) }),
      expectedReason,
    );
  });

  test('refuses a manifest without aircraft', async () => {
    await expectDefect(
      readBuiltPackage({ documents: [buildDocumentXml()], aircraft: [] }),
      '<manifest> is missing its <aircraft>',
    );
  });

  test('refuses a manifest without files', async () => {
    await expectDefect(readBuiltPackage({ documents: [] }), '<manifest> is missing its <file>');
  });
});

describe('trim tables', () => {
  const buildTableXml = (...cgPercents) =>
    `<trimTable variant="CX-200">${cgPercents.map((value) => `<row cgPercent="${value}" thsDeg="1"/>`).join('')}</trimTable>`;

  test.each([
    ['one row', buildTableXml(25), 'needs at least two rows'],
    ['a duplicate CG', buildTableXml(25, '25.0'), 'cgPercent="25.0" on <row> is a duplicate'],
    ['a decimal comma', buildTableXml(25, '30,5'), 'cgPercent="30,5" on <row> is not a number'],
    [
      'a duplicate variant',
      buildTableXml(25, 30).repeat(2),
      'duplicate trim table for variant "CX-200"',
    ],
  ])('refuses %s', async (_, tables, expectedReason) => {
    await expectDefect(readWithFiles({ 'trim.xml': `<trim>${tables}</trim>` }), expectedReason);
  });

  test('refuses a variant that the manifest spells differently', async () => {
    const options = {
      aircraft: [{ msn: '1', variant: 'cx200' }],
      documents: [buildDocumentXml()],
      files: { 'trim.xml': `<trim>${buildTableXml(25, 30)}</trim>` },
    };
    await expectDefect(
      readBuiltPackage(options),
      'trim.xml, line 1: variant "CX-200" is spelled "cx200" in the manifest',
    );
  });
});
