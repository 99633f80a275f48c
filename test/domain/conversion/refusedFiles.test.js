import { MAX_LINE_COUNT } from '../../../domain/conversion/limits.js';
import { BYTES_PER_MB } from '../../../domain/qrh/limits.js';
import { buildExcelFile } from '../../support/buildExcelFile.js';
import { buildWordFile } from '../../support/buildWordFile.js';
import { readDraft } from './fixtures.js';

// In the central directory, the unpacked size is 22 bytes before the name.
function declareSize(bytes, path, sizeMb) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(sizeMb * BYTES_PER_MB, buffer.lastIndexOf(path) - 22);
  return buffer;
}

test.each([
  ['a.pdf', 'unsupportedFormat', '%PDF'],
  ['a.csv', 'sourceEmpty', ''],
  ['a.csv', 'sourceEmpty', 'Item,Response\n'],
  ['a.csv', 'sourceNotUtf8', Buffer.from('Flaps,10°', 'latin1')],
  ['a.csv', 'unclosedQuote', 'Pump,ON\n"Valve,OPEN\nLight,OFF'],
  ['a.csv', 'tooManyLines', 'a\n'.repeat(MAX_LINE_COUNT + 1)],
  ['a.json', 'unknownJson', '{"name":"other"}'],
  ['a.json', 'unknownJson', '{"groups":'],
  ['a.ace', 'sourceDamaged', 'ACE'],
  ['a.docx', 'sourceDamaged', 'not a ZIP'],
])('refuses %s with %s', async (name, code, content) => {
  await expect(readDraft(name, content)).rejects.toMatchObject({ code });
});

test('refuses a Word file with malformed XML', async () => {
  const bytes = await buildWordFile(['Pump...ON', '<w:p><w:r>']);

  await expect(readDraft('a.docx', bytes)).rejects.toMatchObject({ code: 'sourceDamaged' });
});

test.each([
  [201, 200],
  [51, 50],
])('refuses a sheet that declares %s MB without unpacking it', async (sizeMb, limitMb) => {
  const bytes = declareSize(
    await buildExcelFile({ rows: [['Pump', 'ON']] }),
    'xl/sheet0.xml',
    sizeMb,
  );

  await expect(readDraft('a.xlsx', bytes)).rejects.toMatchObject({
    failure: { code: 'sourceTooLarge', limitMb },
  });
});
