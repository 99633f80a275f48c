import { FailureError } from '../../domain/failure.js';
import { createLogger, MAX_ENTRY_COUNT } from '../../services/logger.js';
import { createFakeFileStorage } from '../fakes/fileStorage.js';

async function logOnce(error, fileStorage = createFakeFileStorage()) {
  const logger = createLogger(fileStorage);
  await logger.logError('test/source', error);
  return (await logger.readLines()).join('\n');
}

test('a line holds the time, the source, the code and the cause', async () => {
  const text = await logOnce(new FailureError('unreachable', { cause: new TypeError('x') }));

  expect(text).toMatch(
    /^2027-01-12T06:00:00.000Z test\/source: FailureError unreachable \[.*\], caused by TypeError/,
  );
});

test('a line names the function that threw', async () => {
  const parseRoster = () => new TypeError('x');

  expect(await logOnce(parseRoster())).toMatch(/parseRoster:\d+:\d+/);
});

test('a line names the functions of a Hermes bytecode stack', async () => {
  const stack = [
    'TypeError: undefined is not a function',
    '    at parseRoster (address at index.android.bundle:1:52114)',
    '    at map (native)',
    '    at anonymous (address at index.android.bundle:1:9870)',
  ].join('\n');
  const error = Object.assign(new TypeError('undefined is not a function'), { stack });

  expect(await logOnce(error)).toContain('TypeError [parseRoster:1:52114 < anonymous:1:9870]');
});

test.each([
  ['a message', new Error('GET https://secret.example/?token=secret')],
  ['a message that resembles a frame', new Error('x\n    at secret (file:10:20)')],
  ['the values of a failure', new FailureError('refused', { email: 'secret@airline.example' })],
  ['the message of a cause', new Error('x', { cause: new SyntaxError('secret step') })],
  ['a code that is no identifier', Object.assign(new Error('x'), { code: 'secret@example' })],
  ['a thrown string', 'secret'],
])('the log omits %s', async (_name, error) => {
  expect(await logOnce(error)).not.toContain('secret');
});

test('the log survives a restart', async () => {
  const fileStorage = createFakeFileStorage();
  const text = await logOnce(new TypeError('x'), fileStorage);

  expect(await createLogger(fileStorage).readLines()).toEqual([text]);
});

test('the oldest line is dropped at MAX_ENTRY_COUNT', async () => {
  const logger = createLogger(createFakeFileStorage());

  for (let index = 0; index <= MAX_ENTRY_COUNT; index += 1) logger.logError(`source${index}`, {});

  const lines = await logger.readLines();
  expect(lines).toHaveLength(MAX_ENTRY_COUNT);
  expect(lines[0]).toContain('source1:');
});

test('a repeated error takes one line', async () => {
  const logger = createLogger(createFakeFileStorage());
  const error = new TypeError('x');

  logger.logError('test/source', error);
  logger.logError('test/source', error);

  expect(await logger.readLines()).toHaveLength(1);
});

test.each(['listDirectory', 'writeFile'])('an error is kept when %s fails', async (operation) => {
  const fileStorage = createFakeFileStorage();
  jest.spyOn(fileStorage, operation).mockRejectedValue(new Error('ENOSPC'));

  expect(await logOnce(new TypeError('x'), fileStorage)).toContain('test/source: TypeError');
});
