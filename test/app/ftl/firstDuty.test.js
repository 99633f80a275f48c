import { screen } from '@testing-library/react-native';
import { buildDuty, buildFlight } from '../../fixtures/ftlDuties.js';
import { pressText, renderAppWithoutData, typeText } from '../../support/renderApp.js';
import { enterRoute, expectText, openDutyTab, openRoster, tapInOrder } from './openDutyTab.js';

async function launchInZone(timeZone) {
  const app = await renderAppWithoutData();
  app.services.deviceTimeZone.timeZone = timeZone;
}

test('a new user has a limit within 8 taps', async () => {
  await launchInZone('Europe/Paris');

  const tapCount = await tapInOrder([/^FTL,/, 'Flight crew', 'On Paris time', ...'1715', 'Done']);

  expectText('04:15');
  expect(tapCount).toBeLessThanOrEqual(8);
});

test('the result of a first duty names the rules that are not checked', async () => {
  await openDutyTab(buildDuty());

  await pressText(/^Not checked/);

  expectText(/^For \d+ rules: rest, totals/);
});

test('a Paris-based user’s first duty in New York has a limit only after the acclimatisation answer', async () => {
  await launchInZone('America/New_York');
  await tapInOrder([/^FTL,/, 'Flight crew', 'Choose an airport or zone']);
  await typeText('Airport code, name or city', 'lfpg');
  await tapInOrder(['CDG', 'Enter report time', ...'1200', 'Done']);
  expect(screen.queryByText('Latest on-blocks')).toBeNull();

  await pressText('Under 48 h');

  expectText('Max FDP 11:00');
});

test('acclimatisation is asked when the device has changed zone while the app runs', async () => {
  const { services } = await openDutyTab(null);
  await tapInOrder(['Enter report time', 'Close']);
  services.deviceTimeZone.timeZone = 'Asia/Singapore';

  await tapInOrder(['Enter report time', ...'2200', 'Done']);

  expectText('Are you acclimatised?');
});

test('a home base zone becomes an airport with one answer', async () => {
  await openDutyTab(buildFlight(0, 'VIE CDG', '08:00', '10:00'), { homeBase: 'Europe/Vienna' });

  await pressText('Yes');

  expectText('Tue 21:30 CDG');
});

test('FRA–SIN–FRA with three pilots and a 48 hour layover is entered in local times alone', async () => {
  await openRoster(null, { homeBase: 'FRA' });
  await tapInOrder(['Add a duty', ...'2020']);
  await enterRoute('FRA SIN');
  await tapInOrder(['Crew', '3 pilots', 'Done', 'Done', ...'21501700', 'Done']);

  await tapInOrder(['15', ...'1730']);
  await enterRoute('sin fra');
  await tapInOrder(['Crew', '3 pilots', 'Done', 'Done', ...'19000120', 'Done', 'Duty']);

  expectText('Fri 15 Jan 17:30 SIN · 3 pilots · Class 3 · Unknown state');
  expectText('Block 13:20');
  expectText('Home base · 3 local nights');
});
