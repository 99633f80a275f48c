import CRC32 from 'crc-32';
import { convertDraft, readDraft, summarizeRows } from './fixtures.js';

function buildAce(...itemLines) {
  const lines = [
    '\xF0\xF0\xF0\xF0\0\x01\0\0',
    '',
    'CX-100',
    '',
    '',
    '',
    '<0Emergency',
    '(0Fires',
    ...itemLines,
    ')',
    '>',
    'END',
    '',
  ];
  const content = Buffer.from(lines.join('\r\n'), 'latin1');
  const checksum = Buffer.alloc(4);
  checksum.writeInt32LE(~CRC32.buf(content));
  return Buffer.concat([content, checksum]);
}

const buildJson = (items, category) =>
  JSON.stringify({
    groups: [{ title: 'Engine', category, checklists: [{ title: 'Fire', items }] }],
  });

test.each([
  ['r0Flaps~10° ~ 20°', 'Flaps = 10° ~ 20°'],
  ['r1Briefing~', 'Briefing ='],
  ['c0Speed ~60', 'Speed ~60 ='],
  ['tcCabin', 'heading: Cabin'],
  ['a0Hot', 'caution: Hot'],
  ['w0Fire', 'warning: Fire'],
  ['q0New', 'text: q0New [unknownType]'],
])('reads the Garmin item %s', async (line, expected) => {
  expect(summarizeRows(await readDraft('a.ace', buildAce(line))).at(-1)).toBe(expected);
});

test('refuses a Garmin file with a changed digit', async () => {
  const bytes = buildAce('r0Speed~65');
  bytes[bytes.indexOf('65')] += 1;

  await expect(readDraft('a.ace', bytes)).rejects.toMatchObject({ code: 'sourceDamaged' });
});

test('separates the emergencies of one Garmin checklist', async () => {
  const draft = await readDraft(
    'a.ace',
    buildAce('t0Cabin', 'r0Vents~CLOSE', 't0Wing', 'r0Lights~OFF'),
  );

  expect((await convertDraft(draft)).documents.at(-1).blocks).toMatchObject([
    { type: 'section', title: 'Cabin', blocks: [{ type: 'action' }] },
    { type: 'section', title: 'Wing', blocks: [{ type: 'action' }] },
  ]);
});

test.each([
  [undefined, 'CKL'],
  ['abnormal', 'ABN'],
  ['emergency', 'EMR'],
])('puts the efis-editor category %s on %s', async (category, tab) => {
  const items = [
    { type: 'ITEM_CHALLENGE_RESPONSE', prompt: 'Fuel', expectation: 'OFF' },
    { type: 'ITEM_SPACE' },
  ];

  const { documents } = await convertDraft(await readDraft('a.json', buildJson(items, category)));

  expect(documents).toMatchObject([
    { tab, category: 'Engine', blocks: [{ response: [{ text: 'OFF' }] }] },
  ]);
});

test('keeps an efis-editor item of unknown type as text', async () => {
  const draft = await readDraft('a.json', buildJson([{ prompt: 'Fuel', expectation: 'OFF' }]));

  expect(summarizeRows(draft).at(-1)).toBe('text: Fuel OFF [unknownType]');
});
