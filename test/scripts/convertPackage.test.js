import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildSampleWordFile } from '../../dev/sampleSources/buildSampleWordFile.js';
import { readPackage } from '../../domain/qrh/readPackage.js';

const AIRCRAFT = '--aircraft-type CX-100 --qrh-version 2.10 --msn 0021';
const directory = mkdtempSync(path.join(tmpdir(), 'crosscheck-convert-'));

const getPath = (name) => path.join(directory, name);

const runScript = (name, argumentText) =>
  spawnSync('node', ['--no-warnings', `scripts/${name}.js`, ...argumentText.split(' ')], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: directory },
  });
const runConvert = (argumentText) => runScript('convertPackage', argumentText);

beforeAll(async () => {
  writeFileSync(getPath('fleet.docx'), await buildSampleWordFile());
  writeFileSync(getPath('unnamed.csv'), 'Ground,Taxi,Brakes,CHECK\nGround,Taxi,Lights,ON');
  writeFileSync(getPath('defective.csv'), 'Tab,Title,Text,Timer\nEMG,Fire,Agent,soon');
  writeFileSync(getPath('qrh.pdf'), '%PDF');
});

afterAll(() => rmSync(directory, { recursive: true }));

test('writes a package with the given aircraft', async () => {
  runConvert(`fleet.docx ${AIRCRAFT},22 --output named.zip`);

  expect(await readPackage(readFileSync(getPath('named.zip')))).toMatchObject({
    aircraftType: 'CX-100',
    qrhVersion: '2.10',
    aircraft: [{ msn: '0021' }, { msn: '22' }],
  });
});

test('prints each flagged line with its location and exits 0', () => {
  const { status, stdout } = runConvert(`fleet.docx ${AIRCRAFT} --output flagged.zip`);

  expect(stdout).toContain(
    'Paragraph 4: Several dashes: kept as text\n    Packs - APU bleed - AS RQRD',
  );
  expect(status).toBe(0);
});

test('its workbook converts to the same ZIP without options', () => {
  runConvert(`fleet.docx ${AIRCRAFT} --output direct.zip`);
  runConvert(`fleet.docx ${AIRCRAFT} --output rows.xlsx`);

  runConvert('rows.xlsx --output edited.zip');

  expect(readFileSync(getPath('edited.zip')).equals(readFileSync(getPath('direct.zip')))).toBe(
    true,
  );
});

test('--columns maps unnamed columns', () => {
  const { stdout } = runConvert(
    `unnamed.csv ${AIRCRAFT} --columns category,title,challenge,response --output mapped.zip`,
  );

  expect(stdout).toContain('CKL  Taxi (2 lines, 2 steps)');
});

test.each([
  [`unnamed.csv ${AIRCRAFT}`, "--columns 'A:D=category,title,text,response'"],
  [`unnamed.csv ${AIRCRAFT} --columns text,response`, 'A:D has 4'],
  [`qrh.pdf ${AIRCRAFT}`, 'Use the Word or Excel file'],
  ['fleet.docx --msn 1', 'Missing --aircraft-type, --qrh-version'],
])('writes nothing for "%s" and names the cause', (argumentText, expected) => {
  const { status, stderr } = runConvert(`${argumentText} --output refused.zip`);

  expect(stderr).toContain(expected);
  expect(status).toBe(1);
  expect(existsSync(getPath('refused.zip'))).toBe(false);
});

test('package:validate lists each defect of a spreadsheet with its cell', () => {
  const { status, stderr } = runScript('validatePackage', 'defective.csv');

  expect(stderr).toMatch(/Cell A2: Tab "EMG".*\nPackage invalid: Cell D2: Timer "soon"/);
  expect(status).toBe(1);
});
