import { screen } from '@testing-library/react-native';
import { buildDutyState } from '../../fixtures/ftlDuties.js';
import {
  fireAndSettle,
  openTab,
  pressRole,
  pressText,
  renderAppWithoutData,
  typeText,
} from '../../support/renderApp.js';

/** Launches the app with the arguments of buildDutyState stored, and opens FTL. */
export async function openDutyTab(duties, settings) {
  const app = await renderAppWithoutData({ state: buildDutyState(duties, settings) });
  await openTab('FTL');
  return app;
}

export async function openRoster(duties, settings) {
  const app = await openDutyTab(duties, settings);
  await pressRole('radio', 'Roster');
  return app;
}

const pressHint = async (hint) => fireAndSettle(await screen.findByHintText(hint), 'press');

export const openReport = () => pressHint('Edits the report');

export const openSectorTimes = (sectorNumber) =>
  pressHint(`Edits the times of sector ${sectorNumber}`);

const countModals = (element) =>
  element ? countModals(element.parent) + Number(element.type === 'Modal') : 0;

/** Presses the control with each label or text in the top sheet, and resolves to the number of taps. */
export async function tapInOrder(names) {
  for (const name of names) {
    const elements = [...screen.queryAllByLabelText(name), ...screen.queryAllByText(name)];
    const [element] = elements.sort((first, second) => countModals(second) - countModals(first));
    if (!element) throw new Error(`No control has the label or text ${name}`);
    await fireAndSettle(element, 'press');
  }
  return names.length;
}

export async function enterRoute(route) {
  await pressText('Route');
  await typeText('Airports in order', route);
  await tapInOrder(['Done']);
}

export const expectText = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
