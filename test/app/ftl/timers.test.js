import { screen } from '@testing-library/react-native';
import { TimelineLabel } from '../../../app/ftl/timeline/TimelineLabel.js';
import { AppText } from '../../../components/AppText.js';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/units.js';
import { buildDuty, parseTime } from '../../fixtures/ftlDuties.js';
import {
  advanceTime,
  fireAndSettle,
  openTab,
  pressButton,
  pressKeys,
  pressText,
  restartApp,
} from '../../support/renderApp.js';
import { openDutyTab } from './openDutyTab.js';

// Every visible component renders text, so these spies reveal each component that renders.
jest.mock('../../../components/AppText.js', () => ({
  AppText: jest.fn(jest.requireActual('../../../components/AppText.js').AppText),
}));
jest.mock('../../../app/ftl/timeline/TimelineLabel.js', () => ({
  TimelineLabel: jest.fn(
    jest.requireActual('../../../app/ftl/timeline/TimelineLabel.js').TimelineLabel,
  ),
}));

const listRenderedTexts = (component) => component.mock.calls.map(([props]) => props.children);

function openDutyAt(time) {
  jest.setSystemTime(parseTime(time));
  return openDutyTab(buildDuty({ report: '08:00', sectorTimes: [['09:00', '17:00']] }));
}

test('a timer tick renders only the time left and the now cursor', async () => {
  await openDutyAt('10:00');
  await fireAndSettle(screen.getByLabelText(/^Timeline/), 'layout', {
    nativeEvent: { layout: { width: 330 } },
  });
  AppText.mockClear();
  TimelineLabel.mockClear();

  await advanceTime(MINUTE_MS);

  expect(listRenderedTexts(AppText)).toEqual(['10:59 left']);
  expect(listRenderedTexts(TimelineLabel)).toEqual(['Now']);
});

test('a timer tick persists nothing', async () => {
  const { services } = await openDutyAt('10:00');
  const writeFile = jest.spyOn(services.fileStorage, 'writeFile');

  await advanceTime(MINUTE_MS);

  expect(writeFile).not.toHaveBeenCalled();
});

test('the time left is hidden before the report', async () => {
  await openDutyAt('07:58');

  expect(screen.queryByText(/ left$/)).toBeNull();
});

test('the time left is right after a restart', async () => {
  await restartApp(await openDutyAt('10:00'), 3 * HOUR_MS);
  await openTab('FTL');

  expect(screen.getByText('8:00 left')).toBeOnTheScreen();
});

test('"On blocks?" replaces the time left at the last on-blocks', async () => {
  await openDutyAt('16:59');

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('On blocks?')).toBeOnTheScreen();
  expect(screen.queryByText(/ left$/)).toBeNull();
});

test('a later on-blocks resumes the countdown', async () => {
  await openDutyAt('17:10');

  await pressText('Enter a later time');
  await pressKeys('1745');
  await pressButton('Done');

  expect(screen.getByText('3:50 left')).toBeOnTheScreen();
});

test('a new duty is offered more than 24 hours after the last save', async () => {
  await openDutyAt('07:59+1');
  expect(screen.queryByText('Start a new duty')).toBeNull();

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText('Start a new duty')).toBeOnTheScreen();
});
