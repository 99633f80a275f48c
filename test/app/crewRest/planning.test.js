import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createSector } from '../../../domain/ftl/dutySchema.js';
import { createNightDuty, createPeriods, parseUtc } from '../../domain/crewRest/fixtures.js';
import { pressButton, pressKeys, pressRole, pressText, typeText } from '../../support/renderApp.js';
import { renderCrewRest } from './renderCrewRest.js';

const createUntimedDuty = (overrides) =>
  createNightDuty({ sectors: [createSector({ id: 'sector' })], ...overrides });

test('shows the next rotation with who rests and who returns', async () => {
  await renderCrewRest({ time: '02:18' });

  expect(screen.getByText('in 42 min')).toBeOnTheScreen();
  expect(screen.getByText('Relief pilot returns.')).toBeOnTheScreen();
  expect(screen.getByText('First officer rests.')).toBeOnTheScreen();
});

test('a second typed time replaces the preset end', async () => {
  await renderCrewRest({ periods: [] });
  await pressButton('Plan crew rest');
  await pressKeys('01000700');

  expect(screen.getByRole('radio', { name: 'End 07:00' })).toBeOnTheScreen();
});

test('splits typed times between three cabin groups', async () => {
  await renderCrewRest({ duty: createUntimedDuty({ crewType: 'CC' }), periods: [] });
  await pressButton('Plan crew rest');
  await pressKeys('01000700');
  await pressText('Split between');
  await pressText('3 cabin groups');
  await pressButton('Split the cruise');

  expect(screen.getByRole('button', { name: /Group 3/ })).toHaveTextContent(/05:00 – 07:00/);
});

test('splits typed times between two pilots as controlled rest', async () => {
  await renderCrewRest({ duty: createUntimedDuty({ augmentation: 'none' }), periods: [] });
  await pressButton('Plan crew rest');
  await pressKeys('01000220');
  await pressButton('Split the cruise');

  expect(screen.getByText('01:40 – 02:20')).toBeOnTheScreen();
  expect(screen.getByText(/does not extend the FDP/)).toBeOnTheScreen();
});

test('refuses to split without an end time', async () => {
  await renderCrewRest({ duty: createUntimedDuty(), periods: [] });
  await pressButton('Plan crew rest');
  await pressKeys('0100');
  await pressButton('Split the cruise');

  expect(screen.getByText('Enter an end from 00:00 to 23:59')).toBeOnTheScreen();
});

test('dates a typed start from a delayed report', async () => {
  const duty = createUntimedDuty({ delay: { delayedReportAt: parseUtc('15:00') } });
  await renderCrewRest({ duty, periods: [] });
  await pressButton('Plan crew rest');
  await pressKeys('17002300');
  await pressButton('Split the cruise');

  expect(screen.getByText('in 16 h 50 min')).toBeOnTheScreen();
});

test('keeps typed times when the split is closed by mistake', async () => {
  await renderCrewRest({ duty: createUntimedDuty(), periods: [] });
  await pressButton('Plan crew rest');
  await pressKeys('01000700');
  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByRole('radio', { name: 'End 07:00' })).toBeOnTheScreen();
});

test('a new duty does not take finished rest that was planned without a duty', async () => {
  await renderCrewRest({ time: '10:00', duty: null });
  await pressButton('Back');
  await pressButton('Enter report time');
  await pressKeys('2200');
  await pressButton('Done');
  await pressButton('Crew rest');

  expect(screen.getByText('No rest planned')).toBeOnTheScreen();
});

test('renames a period', async () => {
  await renderCrewRest();
  await pressText('Captain');
  await typeText('Name', ' Left seat ');
  await pressButton('Save');

  expect(screen.getByRole('switch', { name: 'Alarm for Left seat' })).toBeOnTheScreen();
});

test('keeps a typed name when the layout changes', async () => {
  await renderCrewRest();
  await pressText('Captain');
  await typeText('Name', 'Left seat');

  const window = { width: 820, height: 1180, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window, screen: window }));

  expect(screen.getByDisplayValue('Left seat')).toBeOnTheScreen();
});

test('refuses an edit that leaves another pilot no rest', async () => {
  await renderCrewRest();
  await pressText('Relief pilot');
  await pressRole('radio', 'End 03:00');
  await pressKeys('600');
  await pressButton('Save');

  expect(screen.getByText('That leaves no rest for First officer')).toBeOnTheScreen();
});

test.each([
  ['Below the 2:00 minimum', { periods: createPeriods({ captain: { endAt: parseUtc('07:29') } }) }],
  [
    'Only 3:00 is in the assumed cruise',
    { periods: createPeriods({ captain: { endAt: parseUtc('09:30') } }) },
  ],
  [
    'The rest plan no longer fits the flight',
    { periods: createPeriods({ reliefPilot: { startAt: parseUtc('23:30', 12) } }) },
  ],
  ['No rest for Captain', { periods: createPeriods().slice(0, 2) }],
  ['Planned for 3 pilots', { duty: createNightDuty({ augmentation: '4FC' }) }],
])('warns "%s"', async (expectedText, options) => {
  await renderCrewRest(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['07:30', '15:00'],
  ['07:29', '11:00'],
])('a captain’s rest from 05:30 to %s gives a maximum FDP of %s', async (end, expectedFdp) => {
  await renderCrewRest({ periods: createPeriods({ captain: { endAt: parseUtc(end) } }) });
  await pressButton('Back');

  expect(screen.getByText(`Max FDP ${expectedFdp}`)).toBeOnTheScreen();
});
