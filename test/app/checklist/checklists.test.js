import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../domain/time/units.js';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import { createActionXml, createChecklistXml } from '../../support/documentXml.js';
import {
  openTab,
  pressButton,
  pressRole,
  renderAppWithHandbook,
  restartApp,
  typeText,
} from '../../support/renderApp.js';

const SECTIONS = [
  createChecklistXml(
    `${createActionXml('Doors')}${createActionXml('Beacon')}<condition text="If icing:">${createActionXml('Anti-ice')}</condition>`,
  ),
  `<document id="taxi" tab="CKL" title="Taxi">${createActionXml('Brakes')}</document>`,
];

const getItem = (challenge) => screen.getByRole('checkbox', { name: new RegExp(challenge) });

async function toggleItems(...challenges) {
  for (const challenge of challenges) await pressRole('checkbox', new RegExp(challenge));
}

let app;

async function restartOnChecklists(downtimeMs) {
  await restartApp(app, downtimeMs);
  await openTab('CKL');
  await screen.findByText('Before start');
}

beforeEach(async () => {
  app = await renderAppWithHandbook({ zip: buildPackageZip({ documents: SECTIONS }) });
  await openTab('CKL');
});

test('a check survives a restart', async () => {
  await toggleItems('Doors');

  await restartOnChecklists();

  expect(getItem('Doors')).toBeChecked();
});

test('a second tap unchecks an item', async () => {
  await toggleItems('Doors', 'Doors');

  expect(getItem('Doors')).not.toBeChecked();
});

test('a check gives a haptic tick', async () => {
  await toggleItems('Doors');

  expect(app.services.haptics.playedEffects).toEqual(['tick']);
});

test('shows the progress of a section', async () => {
  await toggleItems('Doors');

  expect(screen.getByText('1 of 4')).toBeOnTheScreen();
});

test('highlights the item after the last check', async () => {
  await toggleItems('Beacon');

  expect(screen.getByHintText('Next item')).toHaveTextContent(/If icing/);
});

test('marks an item that was passed over', async () => {
  await toggleItems('Beacon');

  expect(getItem('Doors')).toHaveTextContent(/Skipped/);
});

test('highlights a skipped item once the last item is checked', async () => {
  await toggleItems('Beacon', 'Anti-ice');

  expect(screen.getByHintText('Next item')).toHaveTextContent(/Doors/);
});

test('an open condition keeps the section incomplete', async () => {
  await toggleItems('Doors', 'Beacon');

  expect(screen.queryByText('Complete')).toBeNull();
});

test('a No completes the section, which shows its time', async () => {
  await toggleItems('Doors', 'Beacon');
  await pressRole('radio', 'No: If icing:');

  expect(screen.getByText('Complete 12 Jan 06:00 UTC')).toBeOnTheScreen();
});

describe('with checks in two sections', () => {
  beforeEach(async () => {
    await toggleItems('Doors', 'Beacon', 'Anti-ice');
    await pressButton('Next: Taxi');
    await toggleItems('Brakes');
  });

  test('a section reset leaves the other section complete', async () => {
    await pressButton('Reset section');
    await pressButton('Reset');

    expect(getItem('Brakes')).not.toBeChecked();
    expect(screen.getByRole('button', { name: /Before start/ })).toHaveTextContent(/Complete/);
  });

  test('"Next sector" resets every section and opens the first', async () => {
    await pressButton('Next sector');
    await pressButton('Reset for next sector');

    expect(screen.queryByText('Complete')).toBeNull();
    expect(getItem('Doors')).not.toBeChecked();
  });
});

test.each([
  [11, 0],
  [13, 1],
])('checks that are %i hours old raise %i questions', async (ageHours, expectedCount) => {
  await toggleItems('Doors');

  await restartOnChecklists(ageHours * HOUR_MS);

  expect(screen.queryAllByText('Checks from an earlier flight?')).toHaveLength(expectedCount);
});

test('"Same flight" keeps old checks and ends the question', async () => {
  await toggleItems('Doors');
  await restartOnChecklists(13 * HOUR_MS);

  await pressButton('Same flight');

  expect(getItem('Doors')).toBeChecked();
  expect(screen.queryByText('Checks from an earlier flight?')).toBeNull();
});

test('a checklist opened from search also asks about old checks', async () => {
  await toggleItems('Doors');
  await restartApp(app, 13 * HOUR_MS);

  await pressButton('Search');
  await typeText('Search procedures and ECAM', 'before start');
  await pressRole('link', /Before start/);

  expect(screen.getByText('Checks from an earlier flight?')).toBeOnTheScreen();
});

test('the button to the next section holds its space until the section is complete', () => {
  expect(screen.getByRole('button', { name: 'Next: Taxi' })).toBeDisabled();
});
