import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { buildDocumentXml, readBuiltPackage } from '../domain/qrh/fixtures.js';
import { buildPackageZip } from '../support/buildPackageZip.js';

const DOCUMENTS = [
  buildDocumentXml('<text><link documentIds="galley">GALLEY</link></text>'),
  buildDocumentXml(undefined, { id: 'galley', tab: 'CAB', msns: '1234' }),
];

let temporaryDirectory;

const runValidator = (...commandArguments) =>
  spawnSync(
    process.execPath,
    ['--no-warnings', 'scripts/validatePackage.js', ...commandArguments],
    { encoding: 'utf8', env: { ...process.env, INIT_CWD: temporaryDirectory } },
  );

beforeAll(async () => {
  temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), 'crosscheck-'));
  await writeFile(
    path.join(temporaryDirectory, 'valid.zip'),
    await buildPackageZip({ documents: DOCUMENTS }),
  );
  await writeFile(
    path.join(temporaryDirectory, 'invalid.zip'),
    await buildPackageZip({ documents: [DOCUMENTS[0]] }),
  );
});

afterAll(() => rm(temporaryDirectory, { recursive: true }));

test('prints a summary that lists the links without an applicable target', () => {
  const { status, stdout } = runValidator('valid.zip');
  expect(status).toBe(0);
  expect(stdout.trimEnd().split('\n')).toEqual([
    'Package valid: CX-200, QRH 2027.1',
    'Effective date: none',
    'Aircraft: 2',
    'Documents: 2',
    '  ABN: 1',
    '  CAB: 1 (custom tab "CAB")',
    'Images: 0',
    'Trim tables: 0',
    'Links shown as "not applicable": 1',
    '  stall -> galley: MSN 5678',
  ]);
});

test('prints the parsed package with --json', async () => {
  expect(JSON.parse(runValidator('valid.zip', '--json').stdout)).toEqual(
    await readBuiltPackage({ documents: DOCUMENTS }),
  );
});

test("exits 1 with the app's message for an invalid package", () => {
  expect(runValidator('invalid.zip')).toMatchObject({
    status: 1,
    stderr: 'Package invalid: documents/0.xml, line 1: link to the unknown id "galley"\n',
  });
});

test.each([
  [[], 'Expected 1 file'],
  [['missing.zip'], 'missing.zip: the file does not exist'],
  [['.'], 'it is a directory'],
  [['valid.zip', '--jsno'], "Unknown option '--jsno'"],
])('exits 1 and names the cause for the arguments %j', (commandArguments, expectedMessage) => {
  expect(runValidator(...commandArguments)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
