import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { parseUtc } from '../../domain/crewRest/fixtures.js';
import {
  advanceTime,
  openTab,
  pressButton,
  pressKeys,
  pressRole,
  pressText,
  renderAppWithoutData,
  restartApp,
  setAppState,
} from '../../support/renderApp.js';
import {
  getAlarmToggle,
  listScheduledTimes,
  pressAlarmToggle,
  renderCrewRest,
} from './renderCrewRest.js';

async function setRestAlert(digits) {
  await openTab('SET');
  await pressText('Rest alert');
  await pressKeys(digits);
  await pressButton('Done');
}

test('sets alarms on several periods and cancels only the one that is turned off', async () => {
  const { services } = await renderCrewRest();
  await pressAlarmToggle('Relief pilot');
  await pressAlarmToggle('Captain');
  expect(listScheduledTimes(services)).toEqual(['02:55', '07:55']);

  await pressAlarmToggle('Relief pilot');
  expect(listScheduledTimes(services)).toEqual(['07:55']);
});

test.each([
  ['Alarms need notification permission', { promptResult: 'denied' }],
  ['Allow “Alarms & reminders”', { capabilities: { hasExactTiming: false } }],
  ['did not accept the alarm', { scheduleError: new Error('Limit reached') }],
])('leaves the toggle off and says "%s"', async (expectedText, gatewayState) => {
  const { services } = await renderCrewRest();
  Object.assign(services.notificationGateway, gatewayState);
  await pressAlarmToggle('Captain');

  expect(getAlarmToggle('Captain')).not.toBeChecked();
  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
});

test.each([
  ['Will not ring in silent mode', { ringsInSilentMode: false }],
  ['Alarm sound is off', { isAlarmMuted: true }],
])('says "%s" beside a scheduled alarm', async (expectedText, capabilities) => {
  const { services } = await renderCrewRest();
  Object.assign(services.notificationGateway.capabilities, capabilities);
  await pressAlarmToggle('Captain');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['granted', 'denied', false],
  ['denied', 'granted', true],
])(
  'follows a permission that changes from %s to %s in system settings',
  async (promptResult, permission, checked) => {
    const { services } = await renderCrewRest();
    services.notificationGateway.promptResult = promptResult;
    await pressAlarmToggle('Captain');

    services.notificationGateway.permission = permission;
    await setAppState('active');

    expect(screen.getByRole('switch', { name: 'Alarm for Captain', checked })).toBeOnTheScreen();
  },
);

test.each([
  ['its toggle', () => pressAlarmToggle('Captain')],
  ['its warning', () => pressText('Cancel alarm')],
])('a refused alarm that is switched off with %s stays off', async (_name, switchOff) => {
  const { services } = await renderCrewRest();
  services.notificationGateway.promptResult = 'denied';
  await pressAlarmToggle('Captain');

  await switchOff();
  services.notificationGateway.permission = 'granted';
  await setAppState('active');

  expect(listScheduledTimes(services)).toEqual([]);
});

test('sets an alarm that the device did not accept on a second try', async () => {
  const { services } = await renderCrewRest();
  services.notificationGateway.scheduleError = new Error('Limit reached');
  await pressAlarmToggle('Captain');

  services.notificationGateway.scheduleError = null;
  await pressText('Try again');

  expect(getAlarmToggle('Captain')).toBeChecked();
});

test('schedules an alarm that the device has lost at the next launch', async () => {
  const app = await renderCrewRest();
  await pressAlarmToggle('Captain');
  app.services.notificationGateway.entries.clear();

  await restartApp(app);

  expect(listScheduledTimes(app.services)).toEqual(['07:55']);
});

test('moves the alarm with the end of its period', async () => {
  const { services } = await renderCrewRest();
  await pressAlarmToggle('Relief pilot');

  await pressText('Relief pilot');
  await pressRole('radio', 'End 03:00');
  await pressKeys('230');
  await pressButton('Save');

  expect(listScheduledTimes(services)).toEqual(['02:25']);
});

test('cancels the alarm of a deleted period, and restores it on undo', async () => {
  const { services } = await renderCrewRest();
  await pressAlarmToggle('Captain');

  await pressText('Captain');
  await pressButton('Delete');
  expect(listScheduledTimes(services)).toEqual([]);

  await pressText('Undo');
  expect(listScheduledTimes(services)).toEqual(['07:55']);
});

test('cancels the alarms when the crew rest is cleared, and restores them on undo', async () => {
  const { services } = await renderCrewRest({ cruiseTimer: { isArmed: true } });
  await pressAlarmToggle('Captain');
  await pressText('Clear crew rest');
  expect(listScheduledTimes(services)).toEqual([]);

  await pressText('Undo');
  expect(listScheduledTimes(services)).toEqual(['00:29', '07:55']);
});

test('moves the alarm when the rest alert changes', async () => {
  const { services } = await renderCrewRest();
  await pressAlarmToggle('Captain');
  await setRestAlert('20');

  expect(listScheduledTimes(services)).toEqual(['07:40']);
});

test('says so when a longer rest alert moves a pending alarm into the past', async () => {
  await renderCrewRest({ time: '02:40' });
  await pressAlarmToggle('Relief pilot');
  await setRestAlert('30');

  expect(screen.getByText('The alarm for Relief pilot is no longer set')).toBeOnTheScreen();
});

test('warns about an alarm until it is less than 24 hours away', async () => {
  await renderCrewRest({ time: '02:54', day: 12 });
  await pressAlarmToggle('Relief pilot');
  expect(screen.getByText('Rings in more than 24 hours')).toBeOnTheScreen();

  await advanceTime(MINUTE_MS);
  expect(screen.queryByText('Rings in more than 24 hours')).toBeNull();
});

test('offers no alarm for a period that has ended', async () => {
  await renderCrewRest({ time: '03:00' });

  expect(screen.queryByRole('switch', { name: 'Alarm for Relief pilot' })).toBeNull();
});

test('keeps an alarm that was set before the duty is entered', async () => {
  const { services } = await renderCrewRest({ duty: null });
  await pressAlarmToggle('Captain');

  await pressButton('Back');
  await pressButton('Enter report time');
  await pressKeys('0005');
  await pressButton('Done');

  expect(listScheduledTimes(services)).toEqual(['07:55']);
});

test('keeps a ringing alarm when the app is opened', async () => {
  const { services } = await renderCrewRest();
  await pressAlarmToggle('Relief pilot');

  jest.setSystemTime(parseUtc('02:56'));
  await setAppState('active');

  expect(listScheduledTimes(services)).toEqual(['02:55']);
});

test('keeps the test alarm until the test is ended', async () => {
  const { services } = await renderAppWithoutData();
  await openTab('SET');

  await pressText('Test alarm');
  await setAppState('active');
  expect(await services.notificationGateway.listScheduled()).toMatchObject([{ kind: 'alarm' }]);

  await pressButton('End test');
  expect(listScheduledTimes(services)).toEqual([]);
});
