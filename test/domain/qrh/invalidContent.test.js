import {
  buildDocumentXml,
  buildManifestXml,
  buildPngHeader,
  readBuiltDocument,
  readBuiltPackage,
} from './fixtures.js';

const DOCUMENT_PREFIX = 'Package invalid: documents/0.xml: ';

const readWithFiles = (files) => readBuiltPackage({ documents: [buildDocumentXml()], files });
const nestSections = (depth) => '<section title="S">'.repeat(depth) + '</section>'.repeat(depth);

describe('XML', () => {
  test.each([
    ['an empty file', '', 'the file is empty'],
    ['a truncated file', buildDocumentXml().slice(0, -20), 'malformed XML: the file is truncated'],
    ['mismatched tags', buildDocumentXml('\n<text>A</note>'), 'malformed XML at line 2'],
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
      buildDocumentXml(nestSections(32)),
      'elements are nested more than 32 deep',
    ],
    [
      '5,000 levels of nesting',
      buildDocumentXml(nestSections(4999)),
      'elements are nested more than 32 deep',
    ],
  ])('refuses %s', async (_, xml, expectedReason) => {
    await expect(readBuiltPackage({ documents: [xml] })).rejects.toThrow(
      DOCUMENT_PREFIX + expectedReason,
    );
  });

  test('accepts 32 levels of nesting', async () => {
    expect((await readBuiltDocument(nestSections(31))).blocks).toHaveLength(1);
  });
});

describe('documents', () => {
  test.each([
    ['<step/>', 'unknown element <step> in <document>'],
    ['<text><i>A</i></text>', 'unknown element <i> in <text>'],
    ['<ecamRef><b>A</b></ecamRef>', 'unknown element <b> in <ecamRef>'],
    ['<text color="red">A</text>', 'unknown attribute "color" on <text>'],
    ['<text>5&deg;</text>', 'unknown character reference "&deg;"'],
    ['<text>1&#0;2</text>', 'unknown character reference "&#0;"'],
    ['Land now', 'text outside a text block in <document>: "Land now"'],
    ['<text>A<br>B</br></text>', 'text outside a text block in <br>: "B"'],
    ['<warning> </warning>', '<warning> is empty'],
    ['<section/>', '<section> is missing the attribute "title"'],
    ['<action><response>ON</response></action>', '<action> is missing its <challenge>'],
    ['<action><response/><response/></action>', '<action> has more than one <response>'],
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
    await expect(readBuiltDocument(body)).rejects.toThrow(DOCUMENT_PREFIX + expectedReason);
  });

  test.each([
    ['<row><cell colspan="0"/></row>', 'colspan="0" on <cell> is not a whole number'],
    ['<row><cell colspan="99999"/></row>', 'table row 1 spans 99999 columns'],
    ['<row><cell rowspan="2"/></row>', 'rowspan="2" in table row 1 extends past the last row'],
    [
      '<row><cell/><cell rowspan="2"/></row><row><cell colspan="2"/></row>',
      'colspan="2" in table row 2 overlaps',
    ],
  ])('refuses a table of %s', async (rows, expectedReason) => {
    await expect(readBuiltDocument(`<table>${rows}</table>`)).rejects.toThrow(expectedReason);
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
    [
      { tab: 'EMR', emergencyType: 'evacuation', role: 'emergencyLanding' },
      'role="emergencyLanding" differ',
    ],
  ])('refuses the attributes %j', async (attributes, expectedReason) => {
    await expect(readBuiltDocument('', attributes)).rejects.toThrow(expectedReason);
  });

  test('refuses a duplicate id and names both files', async () => {
    await expect(
      readBuiltPackage({ documents: [buildDocumentXml(), buildDocumentXml()] }),
    ).rejects.toThrow('duplicate id "stall" in documents/0.xml and documents/1.xml');
  });

  test('refuses two documents of one emergencyType for one aircraft', async () => {
    const documents = ['', '5000-5999'].map((msns, id) =>
      buildDocumentXml('', { id, tab: 'EMR', emergencyType: 'evacuation', msns }),
    );
    await expect(readBuiltPackage({ documents })).rejects.toThrow(
      'both have emergencyType="evacuation" for MSN 5678',
    );
  });

  test.each([
    ['a GIF', 'GIF89a'],
    ['an empty file', ''],
    ['a truncated header', buildPngHeader(1, 1).slice(0, 20)],
    ['zero pixels wide', buildPngHeader(0, 1)],
  ])('refuses an image that is %s', async (_, content) => {
    const documents = [buildDocumentXml('<image path="a.png"/>')];
    await expect(readBuiltPackage({ documents, files: { 'a.png': content } })).rejects.toThrow(
      'a.png is not a PNG or JPEG image',
    );
  });
});

describe('manifest', () => {
  test.each([
    [{ 'manifest.xml': null }, 'manifest.xml is missing'],
    [{ 'documents/0.xml': null }, 'documents/0.xml is listed in manifest.xml but is missing'],
    [{ 'Extra.XML': '<document/>' }, 'Extra.XML is not listed in manifest.xml'],
  ])('refuses the files %j', async (files, expectedReason) => {
    await expect(readWithFiles(files)).rejects.toThrow(`Package invalid: ${expectedReason}`);
  });

  test.each([
    ['<aircraft msn="01234"/>', 'duplicate MSN "01234"'],
    ['<aircraft msn="1, 2"/>', 'msn="1, 2" on <aircraft> is not a single MSN'],
    ['<aircraft msn="560-5001"/>', 'MSN "560-5001" reads as a range that includes MSN "1234"'],
    [
      '<aircraft msn="1" registration="X-A"/><aircraft msn="2" registration="x-a"/>',
      'duplicate registration "x-a"',
    ],
    ['<file path="Documents\\0.xml"/>', 'duplicate file "Documents\\0.xml"'],
    ['<tab id="CAB"/><tab id="cab"/>', 'duplicate tab "CAB"'],
    ['<tab id="ABN" title="Other"/>', 'id="ABN" on <tab> is a standard tab'],
  ])('refuses %s', async (children, expectedReason) => {
    await expect(readWithFiles({ 'manifest.xml': buildManifestXml(children) })).rejects.toThrow(
      `manifest.xml: ${expectedReason}`,
    );
  });

  test.each([
    [{ formatVersion: 3, signature: 'a' }, 'formatVersion="3" on <manifest> is newer'],
    [{ qrhVersion: null }, 'missing the attribute "qrhVersion"'],
    [{ effectiveDate: '2027-02-30' }, '"2027-02-30" on <manifest> is not a date'],
    [{ effectiveDate: '01/02/2027' }, '"01/02/2027" on <manifest> is not a date'],
  ])('refuses the attributes %j', async (attributes, expectedReason) => {
    await expect(
      readWithFiles({ 'manifest.xml': buildManifestXml('', attributes) }),
    ).rejects.toThrow(expectedReason);
  });

  test('refuses a manifest without aircraft', async () => {
    await expect(
      readBuiltPackage({ documents: [buildDocumentXml()], aircraft: [] }),
    ).rejects.toThrow('no <aircraft> is listed');
  });

  test('refuses a manifest without files', async () => {
    await expect(readBuiltPackage({ documents: [] })).rejects.toThrow('no <file> is listed');
  });
});

describe('trim tables', () => {
  const buildTableXml = (...cgPercents) =>
    `<trimTable variant="CX-200">${cgPercents.map((value) => `<row cgPercent="${value}" thsDeg="1"/>`).join('')}</trimTable>`;

  test.each([
    ['one row', buildTableXml(25), 'needs at least two rows'],
    ['a duplicate CG', buildTableXml(25, '25.0'), 'duplicate cgPercent "25"'],
    ['a decimal comma', buildTableXml(25, '30,5'), 'cgPercent="30,5" on <row> is not a number'],
    [
      'a duplicate variant',
      buildTableXml(25, 30).repeat(2),
      'duplicate trim table for variant "CX-200"',
    ],
  ])('refuses %s', async (_, tables, expectedReason) => {
    await expect(readWithFiles({ 'trim.xml': `<trim>${tables}</trim>` })).rejects.toThrow(
      expectedReason,
    );
  });

  test('refuses a variant that the manifest spells differently', async () => {
    const options = {
      aircraft: [{ msn: '1', variant: 'cx200' }],
      documents: [buildDocumentXml()],
      files: { 'trim.xml': `<trim>${buildTableXml(25, 30)}</trim>` },
    };
    await expect(readBuiltPackage(options)).rejects.toThrow(
      'trim.xml: variant "CX-200" is spelled "cx200" in the manifest',
    );
  });
});
