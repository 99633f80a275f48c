import { screen } from '@testing-library/react-native';
import { createSector } from '../../../domain/ftl/dutySchema.js';
import { createNightDuty, parseUtc } from '../../domain/crewRest/fixtures.js';
import { pressButton, pressText } from '../../support/renderApp.js';
import { openReport, tapInOrder } from '../ftl/openDutyTab.js';
import { pressAlarmToggle, renderCrewRest } from './renderCrewRest.js';

let services;

const listAlarmTimes = () =>
  [...services.notificationGateway.entries.values()].map(({ firesAt }) => firesAt);

async function openDutyWithAlarm(options) {
  ({ services } = await renderCrewRest(options));
  await pressAlarmToggle('Captain');
  await pressButton('Back');
}

test('the alarm follows a duty that is moved to tomorrow, and the live activity ends', async () => {
  await openDutyWithAlarm({ time: '21:00', day: 12 });
  await openReport();
  await tapInOrder(['Tomorrow', 'Done']);

  expect(listAlarmTimes()).toEqual([parseUtc('07:55', 14)]);
  expect(services.liveActivity.activities.size).toBe(0);
});

test('the alarm goes with the deleted rest sector, and returns on undo', async () => {
  const sectors = [...createNightDuty().sectors, createSector({ id: 'next' })];
  await openDutyWithAlarm({ duty: createNightDuty({ sectors }) });

  await tapInOrder(['Sector 1 menu', 'Delete sector']);
  expect(listAlarmTimes()).toEqual([]);

  await pressText('Undo');
  expect(listAlarmTimes()).toEqual([parseUtc('07:55')]);
});

describe('after an off-blocks 50 minutes into the first period', () => {
  beforeEach(async () => {
    await openDutyWithAlarm({ time: '01:20' });
    await tapInOrder(['Off-blocks now']);
  });

  test('the duty says that the plan no longer fits', () => {
    expect(screen.getByText('The rest plan no longer fits the flight')).toBeOnTheScreen();
  });

  test('the period says how much of it counts', async () => {
    await pressButton('Crew rest');

    expect(screen.getByText('Only 0:55 is in the assumed cruise')).toBeOnTheScreen();
  });

  test('one tap moves the rest and its alarm by the delay', async () => {
    await pressText('Move it 1:35 later');

    expect(listAlarmTimes()).toEqual([parseUtc('09:30')]);
  });
});
