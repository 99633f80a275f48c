import { listSpans } from '../../../domain/conversion/boldText.js';
import { writeWorkbook } from '../../../domain/conversion/workbook/writeWorkbook.js';
import { BOLD, formatHeading, formatRun } from '../../support/buildWordFile.js';
import { convertDraft, readDraft, readWordDraft } from './fixtures.js';

const WARNING = formatRun('WARNING: Do ') + formatRun('NOT', BOLD) + formatRun(' restart.');
const WARNING_SPANS = [{ text: 'Do ' }, { text: 'NOT', bold: true }, { text: ' restart.' }];

const readLines = (...blocks) => readWordDraft([formatHeading('Fire'), ...blocks]);
const listBlocks = async (draft) => (await convertDraft(draft)).documents[0].blocks;
const listChallenges = async (draft) =>
  (await listBlocks(draft)).flatMap(({ challenge }) => challenge);

test('a bold word stays bold', async () => {
  const [{ content }] = await listBlocks(await readLines(WARNING));

  expect(content).toEqual(WARNING_SPANS);
});

test('a bold word stays bold through the workbook', async () => {
  const workbookBytes = await writeWorkbook(await readLines(WARNING));

  const [{ content }] = await listBlocks(await readDraft('a.xlsx', workbookBytes));

  expect(content).toEqual(WARNING_SPANS);
});

test('a bold challenge among plain ones stays bold', async () => {
  const draft = await readLines(formatRun('Power.....IDLE', BOLD), 'Fuel.....OFF');

  expect(await listChallenges(draft)).toEqual([{ text: 'Power', bold: true }, { text: 'Fuel' }]);
});

test('challenges that are all bold become plain', async () => {
  const draft = await readLines(formatRun('Power.....IDLE', BOLD), formatRun('Fuel.....OFF', BOLD));

  expect(await listChallenges(draft)).toEqual([{ text: 'Power' }, { text: 'Fuel' }]);
});

test('a step number before the source text is plain', () => {
  expect(listSpans('1 Power', ['', 'Power'])).toEqual([
    { text: '1 ', bold: false },
    { text: 'Power', bold: true },
  ]);
});

test('a rewritten line has its new words only', () => {
  expect(listSpans('Restart once.', ['Do ', 'NOT', ' restart.'])).toEqual([
    { text: 'Restart once.', bold: false },
  ]);
});
