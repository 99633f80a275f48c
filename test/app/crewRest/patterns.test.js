import { screen } from '@testing-library/react-native';
import { createNightDuty, createPeriods } from '../../domain/crewRest/fixtures.js';
import { pressButton, pressKeys, pressRole, pressText } from '../../support/renderApp.js';
import { tapInOrder } from '../ftl/openDutyTab.js';
import { listScheduledTimes, pressAlarmToggle, renderCrewRest } from './renderCrewRest.js';

const getPeriodRow = (crewLabel) => screen.getByRole('button', { name: new RegExp(crewLabel) });

const setMinutes = (title, digits) => tapInOrder([title, ...digits, 'Done']);

test('short and long breaks give each pilot two periods, each with the alarm', async () => {
  const { services } = await renderCrewRest();
  await pressAlarmToggle('Captain');
  await tapInOrder(['Pattern', 'Breaks', 'Short, then long']);
  await setMinutes('Short break', '30');
  await pressButton('Use this pattern');

  expect(listScheduledTimes(services)).toEqual(['01:55', '07:55']);
});

test('a cabin service delays the first rest', async () => {
  await renderCrewRest({ duty: createNightDuty({ crewType: 'CC' }), periods: [] });
  await tapInOrder(['Plan crew rest', 'Pattern']);
  await setMinutes('Service before the rest', '90');
  await tapInOrder(['Use this pattern', 'Split the cruise']);

  expect(getPeriodRow('Group 1')).toHaveTextContent(/02:00 – 05:00/);
});

test('the next plan starts from the last pattern', async () => {
  await renderCrewRest();
  await pressText('Pattern');
  await setMinutes('Handover', '15');
  await tapInOrder(['Use this pattern', 'Clear crew rest', 'Plan crew rest', 'Split the cruise']);

  expect(screen.getByText('Equal · 15 min handover')).toBeOnTheScreen();
});

describe('a crew and a facility that are chosen for the split', () => {
  beforeEach(async () => {
    await renderCrewRest({ duty: createNightDuty({ augmentation: 'none' }), periods: [] });
    await tapInOrder(['Plan crew rest', 'Crew', '3 pilots', 'Pilots’ rest facility', 'Class 1']);
    await tapInOrder(['Done', 'Split the cruise']);
  });

  test('set the maximum FDP', () => {
    expect(screen.getByText('Allows an FDP of 17:00')).toBeOnTheScreen();
  });

  test('are those of the next duty', async () => {
    await tapInOrder(['Back', 'New duty', 'Tomorrow', ...'2200', 'Done']);

    expect(screen.getByText(/With class 1 rest/)).toBeOnTheScreen();
  });
});

test('a period can be added for the pilot who has none', async () => {
  await renderCrewRest({ periods: createPeriods().slice(0, 2) });
  await pressText('Add period');
  await pressRole('radio', /^End/);
  await pressKeys('0745');
  await pressButton('Save');

  expect(getPeriodRow('Captain')).toHaveTextContent(/05:30 – 07:45/);
});

test('a period that moves earlier takes its alarm along', async () => {
  const { services } = await renderCrewRest();
  await pressAlarmToggle('Captain');
  await tapInOrder(['Captain', 'Earlier']);

  expect(listScheduledTimes(services)).toEqual(['05:25']);
});

test('the timeline names a lane for each pilot', async () => {
  await renderCrewRest({ periods: createPeriods({ captain: { crewLabel: 'Left seat' } }) });

  for (const name of ['Relief pilot', 'First officer', 'Left seat']) {
    expect(screen.getAllByText(name, { includeHiddenElements: true })).toHaveLength(2);
  }
});
