import { screen } from '@testing-library/react-native';
import { ActionLine } from '../../../components/document/blocks/ActionLine.js';
import { DARK_COLORS } from '../../../constants/colors.js';
import {
  advanceTime,
  fireAndSettle,
  openTab,
  pressButton,
  pressRole,
  pressText,
  renderAppWithHandbook,
  restartApp,
} from '../../support/renderApp.js';

jest.mock('../../../components/document/blocks/ActionLine.js', () => ({
  ActionLine: jest.fn(
    jest.requireActual('../../../components/document/blocks/ActionLine.js').ActionLine,
  ),
}));

async function openEngineFire(options) {
  const app = await renderAppWithHandbook(options);
  await openTab('ABN');
  await pressText('Fire and smoke');
  await pressButton(/ENGINE FIRE/);
  return app;
}

test('a No dims its branch, and a Yes restores it', async () => {
  await openEngineFire();

  await pressRole('radio', 'No: If in flight:');
  expect(screen.getByText('ONE ENGINE INOPERATIVE')).toHaveStyle({ color: DARK_COLORS.textDimmed });

  await pressRole('radio', 'Yes: If in flight:');
  expect(screen.getByText('ONE ENGINE INOPERATIVE')).toHaveStyle({ color: DARK_COLORS.primary });
});

test('a No says "Does not apply"', async () => {
  await openEngineFire();

  await pressRole('radio', 'No: If in flight:');

  expect(screen.getByText('Does not apply')).toBeOnTheScreen();
});

test('the end of a procedure counts its skipped items', async () => {
  await openEngineFire();

  await pressText('ATC');

  expect(screen.getByText('End · 4 skipped')).toBeOnTheScreen();
});

test('the procedure that a Yes leads to is one tap away after a restart', async () => {
  const app = await openEngineFire();
  for (const name of [
    /^Thrust/,
    /^Engine master/,
    /^Fire switch/,
    /^Agent 1/,
    /^ATC/,
    /^Agent 2/,
  ]) {
    await pressRole('checkbox', name);
  }
  await pressRole('radio', 'No: If on the ground:');
  await pressRole('radio', 'Yes: If in flight:');
  await restartApp(app);

  await pressText('Continue with ONE ENGINE INOPERATIVE');

  expect(screen.getByText('Rudder trim')).toBeOnTheScreen();
});

test('CKL names a started checklist that a procedure defers to', async () => {
  await renderAppWithHandbook();
  await openTab('CKL');
  await pressButton(/^Approach/);
  await pressText('Arrival briefing');
  await openTab('ABN');
  await pressText('Engines');
  await pressText('ONE ENGINE INOPERATIVE');
  await pressText('Rudder trim');

  await openTab('CKL');

  expect(screen.getByText('Approach has 3 deferred items left')).toBeOnTheScreen();
});

test('checking item 4 of a procedure renders 2 rows', async () => {
  await openEngineFire();
  ActionLine.mockClear();

  await pressText('Agent 1');

  expect(ActionLine).toHaveBeenCalledTimes(2);
});

test('a tick of a step timer renders no item row and writes nothing', async () => {
  const { services } = await openEngineFire();
  await pressText('Agent 1');
  const writeSpy = jest.spyOn(services.fileStorage, 'writeFile');
  ActionLine.mockClear();

  await advanceTime(12_500);

  expect(screen.getByRole('timer')).toHaveTextContent('0:18');
  expect([ActionLine.mock.calls, writeSpy.mock.calls]).toEqual([[], []]);
});

test('a timer that ends on another tab leads back to its step', async () => {
  await openEngineFire();
  await pressText('Agent 1');
  await openTab('SET');
  await advanceTime(31_000);

  await pressText('0:30 elapsed: Agent 1 · ENGINE FIRE');

  expect(screen.getByText('Time is up')).toBeOnTheScreen();
});

test.each([
  ['5678', 1],
  ['1234', 0],
])('MSN %s shows %i OEBs on the procedure', async (msn, expectedCount) => {
  await openEngineFire({ msn });

  expect(screen.queryAllByText('OEB 17 changes this procedure')).toHaveLength(expectedCount);
});

test('the title stays in view while the procedure scrolls', async () => {
  await openEngineFire();

  await fireAndSettle(screen.getByText('Agent 1'), 'scroll', {
    nativeEvent: { contentOffset: { x: 0, y: 100 } },
  });

  expect(screen.getByRole('heading', { name: /ENGINE FIRE/ })).toBeOnTheScreen();
});

test('two unfinished procedures are listed after a restart', async () => {
  const app = await openEngineFire();
  await pressText('ATC');
  await pressRole('link', 'ONE ENGINE INOPERATIVE');
  await pressText('Rudder trim');
  await restartApp(app);

  await pressText('2 procedures are not complete');
  await pressText('ONE ENGINE INOPERATIVE');

  expect(screen.getByRole('checkbox', { name: /Rudder trim/ })).toBeChecked();
});

test('a change of aircraft during a procedure asks and names it', async () => {
  await openEngineFire();
  await pressText('ATC');

  await pressText(/MSN 5678 · QRH/);
  await pressText('X-SAMA');

  expect(screen.getByText('Change to MSN 1234?')).toBeOnTheScreen();
  expect(screen.getByText('ENGINE FIRE')).toBeOnTheScreen();
});

test('the actions are shared with their UTC times just after "Next sector"', async () => {
  const { services } = await openEngineFire();
  await advanceTime(1000);
  jest.setSystemTime(Date.parse('2027-01-12T10:42:05Z'));
  await pressText('ATC');
  await pressRole('radio', 'Yes: If in flight:');
  await openTab('CKL');
  await pressButton('Next sector');
  await pressButton('Reset for next sector');

  await pressButton('Sector log');
  await pressButton('Share as text');

  expect(services.systemShare.texts[0].text.split('\n')).toEqual([
    'Crosscheck sector log',
    'CX-200 · X-SAMB · MSN 5678 · QRH 2027.1',
    'Times are UTC.',
    '',
    'ENGINE FIRE · 12 Jan 2027',
    '10:42:05  ATC … MAYDAY',
    '10:42:05  If in flight: YES',
  ]);
});
