import { buildRevisionZip } from '../support/buildRevisionZip.js';
import { runPackageCommand } from '../support/runPackageCommand.js';

const runCompare = async (...commandArguments) =>
  runPackageCommand('comparePackages', commandArguments, {
    '1.zip': await buildRevisionZip('1'),
    '2.zip': await buildRevisionZip('2', { effectiveDate: '2027-02-01' }),
  });

test('prints each changed line', async () => {
  expect((await runCompare('1.zip', '2.zip')).stdout.split('\n')).toEqual([
    'CX-200 QRH 1 (no effective date) to CX-200 QRH 2 (2027-02-01), all aircraft',
    '',
    'Changed: EMR · EVACUATION (evacuation)',
    '  Note changed',
    '    - Revision 1',
    '    + Revision 2',
    '',
    'Documents: 1 changed, 0 added, 0 removed, 0 moved',
    '',
  ]);
});

test.each([
  [['1.zip'], 'Expected 2 files.'],
  [['1.zip', '3.zip'], 'the file does not exist'],
  [['1.zip', '2.zip', '--msn', '9'], '--msn "9" is not in QRH 2, which has 1234, 5678.'],
])('refuses %j', async (commandArguments, expectedMessage) => {
  expect(await runCompare(...commandArguments)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
