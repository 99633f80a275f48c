import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { buildSampleZip } from '../../dev/samplePackage/buildSampleZip.js';
import { filterDocumentByMsn, isApplicable } from '../../domain/qrh/applicability.js';
import { flattenBlocks } from '../../domain/qrh/documentContent.js';
import { readPackage } from '../../domain/qrh/readPackage.js';
import { runPackageCommand } from '../support/runPackageCommand.js';

const MSN = '5678';
const FRONT_PAGE_COUNT = 3;
// The PDF library is an ES module that Jest cannot load.
const EXTRACT_TEXT_SCRIPT = `
  const bytes = Uint8Array.from(fs.readFileSync(0));
  import('unpdf').then(({ extractText }) => extractText(bytes)).then(({ text }) => console.log(JSON.stringify(text)));`;
let documents;
let pageTexts;

const removeSpaces = (text) => text.replace(/\s/g, '');
const findPageIndex = (text) =>
  pageTexts.findIndex((pageText) => pageText.includes(removeSpaces(text)));

function listTexts(block) {
  const cellSpans = block.rows?.flatMap(({ cells }) => cells.flatMap(({ content }) => content));
  const spans = [block.content, block.challenge, block.response, cellSpans].flat().filter(Boolean);
  return [block.text, block.title, block.caption, ...spans.map(({ text }) => text)].filter(Boolean);
}

beforeAll(async () => {
  const zipBytes = await buildSampleZip();
  const { directory } = runPackageCommand('printPackage', ['a.zip', '--msn', MSN], {
    'a.zip': zipBytes,
  });
  const input = readFileSync(`${directory}/QRH-CX-200-2027.1-MSN-${MSN}.pdf`);
  pageTexts = JSON.parse(
    execFileSync(process.execPath, ['-e', EXTRACT_TEXT_SCRIPT], { input }),
  ).map(removeSpaces);
  documents = (await readPackage(zipBytes)).documents
    .filter(({ applicableMsns }) => isApplicable(applicableMsns, MSN))
    .map((document) => filterDocumentByMsn(document, MSN));
});

test('holds every text of the aircraft', () => {
  const texts = documents.flatMap(({ blocks }) => flattenBlocks(blocks).flatMap(listTexts));
  expect(texts.filter((text) => findPageIndex(text) === -1)).toEqual([]);
});

test('omits a procedure of another aircraft', () => {
  expect(pageTexts.slice(0, FRONT_PAGE_COUNT).join('')).not.toContain('REVERSERUNLOCKED');
});

test.each(['Timer 0:30', 'MEMORY ITEMS', 'Deferred to Approach', '25 % 1.0° UP'])(
  'shows %p',
  (text) => {
    expect(findPageIndex(text)).not.toBe(-1);
  },
);

test('every page names the aircraft, the revision and its number', () => {
  pageTexts.forEach((text, index) => {
    for (const expectedText of [
      `MSN${MSN}`,
      'QRH2027.1',
      `Page${index + 1}of${pageTexts.length}`,
    ]) {
      expect(text).toContain(expectedText);
    }
  });
});

test('the contents give the page on which each document starts', () => {
  const contents = pageTexts.slice(0, FRONT_PAGE_COUNT).join('');
  for (const { tab, category, severity, title } of documents) {
    const label = [tab, category, severity].filter(Boolean).join('·').toUpperCase();
    expect(contents).toContain(removeSpaces(title) + (findPageIndex(label + title) + 1));
  }
});
