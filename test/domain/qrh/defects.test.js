import { formatInvalidPackage } from '../../../app/packages/defectMessages.js';
import {
  buildDocumentXml,
  buildManifestXml,
  expectDefect,
  getRefusal,
  readBuiltDocument,
  readBuiltPackage,
} from './fixtures.js';

test('lists the defects of every file with their lines', async () => {
  const { defects } = await getRefusal(
    readBuiltPackage({
      documents: [
        buildDocumentXml(
          '\n<text><link documentIds="fire">A</link></text>\n<image path="a.png"/>\n<step/>',
        ),
        buildDocumentXml('\n\n<text>A</note>', { id: 'smoke' }),
      ],
      files: {
        'manifest.xml': buildManifestXml('<file path="documents/1.xml"/>\n<tab id="SET"/>'),
        'trim.xml': '<trim>\n<trimTable/></trim>',
        'a.png': 'GIF89a',
      },
    }),
  );

  expect(defects.map(({ path, line, code }) => [path, line, code])).toEqual([
    ['manifest.xml', 3, 'reservedTab'],
    ['trim.xml', 2, 'tooFewTrimRows'],
    ['documents/0.xml', 2, 'unknownLinkTarget'],
    ['documents/0.xml', 4, 'unknownElement'],
    ['a.png', null, 'notImage'],
    ['documents/1.xml', 3, 'malformedXml'],
  ]);
});

test('lists every defect of one element', async () => {
  const { defects } = await getRefusal(readBuiltDocument('<action crew="PF" timerSeconds="x"/>'));
  expect(defects.map(({ code }) => code)).toEqual(['unknownAttribute', 'missingChild', 'notCount']);
});

test.each([
  ['CRLF', '\r\n\r\n'],
  ['CR', '\r\r'],
  ['a comment', '<!-- a\nb\nc -->'],
  ['a processing instruction', '<?edit a\nb\nc?>'],
])('counts the lines of %s', async (_, twoLineBreaks) => {
  await expectDefect(readBuiltDocument(`${twoLineBreaks}<step/>`), 'documents/0.xml, line 3: ');
});

test('does not list the links to a malformed document as further defects', async () => {
  const documents = [
    buildDocumentXml('<text><link documentIds="fire">A</link></text>'),
    buildDocumentXml('<text>Smoke & fumes</text>', { id: 'fire' }),
  ];
  await expectDefect(readBuiltPackage({ documents }), 'documents/1.xml, line 1: malformed XML');
});

test.each([
  [100, /unknown element <step> in <document>$/],
  [101, /\nOnly the first 100 defects are listed\.$/],
])('ends the report of %i defects with %s', async (defectCount, expectedEnding) => {
  const failure = await getRefusal(readBuiltDocument('<step/>'.repeat(defectCount)));
  expect(failure.defects).toHaveLength(100);
  expect(formatInvalidPackage(failure)).toMatch(expectedEnding);
});
