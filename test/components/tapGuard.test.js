import {
  fireEvent,
  screen,
  userEvent,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { TAP_GUARD_DURATION_MS } from '../../constants/layout.js';
import { buildPackageZip } from '../support/buildPackageZip.js';
import { createActionXml } from '../support/documentXml.js';
import { pairApps, renderTwoApps } from '../support/pairApps.js';
import {
  advanceTime,
  openTab,
  pressButton,
  pressKeys,
  pressRole,
  pressText,
  renderAppWithHandbook,
  renderAppWithoutData,
} from '../support/renderApp.js';

// The press helpers have already spent 50 ms, so two taps are 250 ms apart.
const SECOND_TAP_DELAY_MS = 200;
const SYNC_DELAY_MS = 1000;

const createChecklistXml = (title) =>
  `<document id="${title.toLowerCase()}" tab="CKL" title="${title}">${createActionXml(`${title} item`)}</document>`;
const buildZip = () => buildPackageZip({ documents: ['Start', 'Taxi'].map(createChecklistXml) });

const getItem = (title, app = screen) =>
  app.getByRole('checkbox', { name: new RegExp(`^${title} item`) });
const getBackdrop = () => screen.getByTestId('backdrop', { includeHiddenElements: true });

async function tapQuickly(element) {
  await advanceTime(SECOND_TAP_DELAY_MS);
  // Unlike fireEvent, userEvent presses only what a finger could.
  await userEvent.press(element);
}

/** Reports a new height to the nearest ancestor of `element` that observes its layout. */
const changeHeightAround = (element) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { height: 700 } } });

async function openChecklists() {
  await renderAppWithHandbook({ zip: buildZip() });
  await openTab('CKL');
}

async function openSettings() {
  await renderAppWithoutData();
  await openTab('SET');
}

async function openQnhSheet() {
  await renderAppWithoutData();
  await openTab('ALT');
  await pressButton(/^QNH/);
}

async function openPairedChecklists() {
  const apps = await renderTwoApps({ zip: buildZip() }, { zip: buildZip() });
  await pairApps(apps);
  return apps;
}

describe('a quick tap is ignored by', () => {
  test('a sheet that has just opened', async () => {
    await openQnhSheet();

    await tapQuickly(screen.getByLabelText('9'));

    expect(screen.queryByText('9 hPa')).toBeNull();
  });

  test('the backdrop of that sheet', async () => {
    await openQnhSheet();

    await tapQuickly(getBackdrop());

    expect(screen.getByText('Done')).toBeOnTheScreen();
  });

  test('a prompt that has replaced the content of a sheet', async () => {
    await openQnhSheet();
    await pressKeys('9');
    await pressButton('Close');

    await tapQuickly(screen.getByText('Discard changes'));

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('the screen that a closing sheet uncovers', async () => {
    await openQnhSheet();
    await pressButton('Done');

    await tapQuickly(screen.getByText('1013 hPa'));

    expect(screen.queryByText('Done')).toBeNull();
  });

  test('a pushed screen', async () => {
    await openSettings();
    await pressText('Paired device');

    await tapQuickly(screen.getByText('Name'));

    expect(screen.queryByText('Name this device')).toBeNull();
  });

  test('the screen that Back uncovers', async () => {
    await openSettings();
    await pressText('Paired device');
    await pressButton('Back');

    await tapQuickly(screen.getByText('Paired device'));

    expect(screen.queryByText('Show my code')).toBeNull();
  });

  test('a row of a column whose height has changed', async () => {
    await openSettings();
    await advanceTime(TAP_GUARD_DURATION_MS);
    changeHeightAround(screen.getByText('Paired device'));

    await tapQuickly(screen.getByText('Paired device'));

    expect(screen.queryByText('Show my code')).toBeNull();
  });

  test('the item that the first tap checked', async () => {
    await openChecklists();
    await pressText('Start item');

    await tapQuickly(getItem('Start'));

    expect(getItem('Start')).toBeChecked();
  });

  test('the switch that the first tap turned on', async () => {
    await openSettings();
    await pressRole('switch', /^Keep screen awake/);

    await tapQuickly(screen.getByRole('switch', { name: /^Keep screen awake/ }));

    expect(screen.getByRole('switch', { name: /^Keep screen awake/ })).toBeChecked();
  });

  test('the tab that the first tap opened', async () => {
    await openSettings();
    await pressText('Paired device');
    await openTab('FTL');
    await openTab('SET');

    await tapQuickly(screen.getByLabelText(/^SET,/));
    await advanceTime(TAP_GUARD_DURATION_MS);

    expect(screen.getByText('Show my code')).toBeOnTheScreen();
  });

  test('an item that "Next" reveals', async () => {
    await openChecklists();
    await pressText('Start item');
    await pressButton('Next: Taxi');

    await tapQuickly(getItem('Taxi'));

    expect(getItem('Taxi')).not.toBeChecked();
  });

  test('an item that the paired device moves', async () => {
    const { captain, firstOfficer } = await openPairedChecklists();
    await pressText('Taxi', captain);
    await advanceTime(SYNC_DELAY_MS);
    await advanceTime(TAP_GUARD_DURATION_MS);
    await pressText('Start', captain);
    await waitForElementToBeRemoved(() => firstOfficer.getByText('Start item'));

    await tapQuickly(getItem('Taxi', firstOfficer));

    expect(getItem('Taxi', firstOfficer)).not.toBeChecked();
  });
});

describe('a quick tap is accepted by', () => {
  test('an item above the checklist that the paired device expands', async () => {
    const { captain, firstOfficer } = await openPairedChecklists();
    await pressText('Taxi', captain);
    await firstOfficer.findByText('Taxi item');

    await tapQuickly(getItem('Start', firstOfficer));

    expect(getItem('Start', firstOfficer)).toBeChecked();
  });

  test('an item above the checklist that the paired device collapses', async () => {
    const { captain, firstOfficer } = await openPairedChecklists();
    await pressText('Taxi', captain);
    await firstOfficer.findByText('Taxi item');
    await advanceTime(SYNC_DELAY_MS);
    await pressText('Taxi', captain);
    await waitForElementToBeRemoved(() => firstOfficer.getByText('Taxi item'));

    await tapQuickly(getItem('Start', firstOfficer));

    expect(getItem('Start', firstOfficer)).toBeChecked();
  });

  test('EMER LANDING after the EMR tab', async () => {
    await renderAppWithHandbook();
    await openTab('SET');
    await openTab('EMR');

    await tapQuickly(screen.getByText('EMER LANDING'));

    expect(screen.getByRole('radio', { name: 'EMER LANDING' })).toBeChecked();
  });

  test('the next key after one that changed the height of the sheet', async () => {
    await openQnhSheet();
    await pressKeys('9');
    changeHeightAround(screen.getByText('Done'));

    await tapQuickly(screen.getByLabelText('8'));

    expect(screen.getByText('98 hPa')).toBeOnTheScreen();
  });

  test('the EMR tab after a sheet has closed', async () => {
    await openQnhSheet();
    await pressButton('Done');

    await tapQuickly(screen.getByLabelText(/^EMR,/));

    expect(screen.getByLabelText(/^EMR,/)).toBeSelected();
  });
});
