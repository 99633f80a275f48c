import { screen } from '@testing-library/react-native';
import { buildDuty, buildFlight } from '../../fixtures/ftlDuties.js';
import { enterRoute, expectText, openDutyTab, openReport, tapInOrder } from './openDutyTab.js';

const sectorTimes = [['09:00', '11:00']];

test('refuses 2460', async () => {
  await openDutyTab(null);

  await tapInOrder(['Enter report time', ...'2460']);

  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('keeps a typed time when it is closed by mistake', async () => {
  await openDutyTab(null);

  await tapInOrder(['Enter report time', ...'815', 'Close', 'Keep editing', 'Done']);

  expectText(/^Today 08:15/);
});

test('moves a duty with its sectors to any date', async () => {
  await openDutyTab(buildDuty({ sectorTimes }));
  await openReport();

  await tapInOrder(['Another date', 'Next month', 'Wed 3 Feb 2027', 'Done']);

  expectText(/^Wed 3 Feb 08:00/);
  expectText('10:00 margin');
});

test('a report corrected from 18:00 to 08:00 brings its sectors back from the next day', async () => {
  await openDutyTab(buildDuty({ report: '18:00', sectorTimes: [['09:00+1', '11:00+1']] }));
  await openReport();

  await tapInOrder([...'0800', 'Done']);

  expectText('09:00 – 11:00');
});

test('a report after the first off-blocks offers to move the sectors', async () => {
  await openDutyTab(buildDuty({ sectorTimes }));
  await openReport();

  await tapInOrder([...'1000', 'Done', /^Move to Tue 11:00/]);

  expectText('11:00 – 13:00');
});

test('local clock times stay when the zone is corrected', async () => {
  await openDutyTab(buildDuty({ sectorTimes }));
  await openReport();

  await tapInOrder(['Time zone', 'Paris time', 'Done']);

  expectText('09:00 – 11:00');
  expectText('20:00 UTC');
});

test('airport standby reduces the maximum', async () => {
  await openDutyTab(buildDuty());
  await openReport();

  await tapInOrder([
    'Delay or standby',
    'Airport',
    'Standby from',
    ...'0200',
    'Done',
    'Done',
    'Done',
  ]);

  expectText('Max FDP 10:00');
});

test('a delayed report starts the FDP', async () => {
  await openDutyTab(buildDuty());
  await openReport();

  await tapInOrder(['Delay or standby', 'Delayed to', ...'1000', 'Done', 'Done', 'Done']);

  expectText('23:00');
});

test('a route names the word that is no airport code', async () => {
  await openDutyTab(buildDuty());
  await openReport();

  await enterRoute('LHR Paris');

  expectText('“Paris” is not an IATA or ICAO code.');
});

test('an unknown reporting airport has a limit once the user gives its zone', async () => {
  await openDutyTab(buildFlight(0, 'QQQ LHR', '08:00', '10:00'));

  await tapInOrder(['Choose its zone', 'Paris time']);

  expectText('Max FDP 13:00');
});

test('a missing report is dated before the first sector', async () => {
  await openDutyTab(buildDuty({ report: null, sectorTimes: [['00:30+1', '03:00+1']] }));

  await tapInOrder(['Enter report time', ...'2330', 'Done']);

  expectText(/^Today 23:30/);
});

test('standby is entered with its start and end', async () => {
  await openDutyTab(null);

  await tapInOrder([
    'New duty',
    ...'2200',
    'Type',
    'Home standby',
    'Ends',
    ...'0600',
    'Done',
    'Done',
  ]);

  expectText('Home standby ends');
  expectText('Wed 18:00 LHR');
});

test('a deleted duty can be restored', async () => {
  await openDutyTab(buildDuty());

  await tapInOrder(['Delete duty', 'Undo']);

  expectText('Max FDP 13:00');
});
