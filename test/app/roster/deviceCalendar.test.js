import { screen, userEvent } from '@testing-library/react-native';
import { restartApp, setAppState, openTab } from '../../support/renderApp.js';
import { expectText, tapInOrder } from '../ftl/openDutyTab.js';
import { openWithCalendar, readAllStoredText, VIENNA_STATE } from './importActions.js';

const askForCalendar = () => tapInOrder(['Roster', 'Import and export', 'Roster from a calendar']);

async function connectCalendar() {
  const app = await openWithCalendar(VIENNA_STATE);
  await askForCalendar();
  await tapInOrder(['Crew roster', 'Save roster']);
  return app;
}

/** Tomorrow's report moves into the night. */
function advanceReport({ services: { calendar } }) {
  calendar.events = calendar.events.map((event) => ({
    ...event,
    notes: event.notes.replace('0645', '0245'),
  }));
}

async function returnToApp() {
  await setAppState('background');
  await setAppState('active');
}

test('a new user with three questions to answer has a checked month 8 taps after the permission', async () => {
  await openWithCalendar({}, 19);
  await askForCalendar();

  const tapCount = await tapInOrder([
    'Crew roster',
    'Flight crew',
    /^On .* time$/,
    '60 min',
    'Classify',
    'Ground duty',
    'None is a duty',
    'Save roster',
  ]);

  expect(tapCount).toBeLessThanOrEqual(8);
  // The margin of the duty whose report was filled in.
  expectText('9:45');
  expectText('ELRN');
  expect(screen.queryByText(/Review import|not fully checked/)).toBeNull();
});

test('an unanswered event leaves the month not fully checked, and is stored nowhere', async () => {
  const app = await openWithCalendar(VIENNA_STATE, 6);
  await askForCalendar();

  await tapInOrder(['Crew roster', 'Save roster', 'Save anyway']);

  expectText('A duty may be missing: Sun 17 Jan.');
  expect(readAllStoredText(app)).toContain('9108');
  expect(readAllStoredText(app)).not.toMatch(/Dentist|Reporting time/);
});

test('a refused permission offers the settings', async () => {
  const { services } = await openWithCalendar(VIENNA_STATE);
  services.calendar.accessAfterRequest = 'denied';

  await askForCalendar();
  await tapInOrder(['Open settings']);

  expect(services.calendar.hasOpenedSettings).toBe(true);
});

test('a sector can be marked as positioning before saving', async () => {
  await openWithCalendar(VIENNA_STATE, 0);
  await askForCalendar();

  await tapInOrder(['Crew roster', 'VIE CDG VIE', 'CDG – VIE', 'Close']);

  // The FDP now ends after 3:00 of its 13:00.
  expectText('10:00');
});

test('Undo takes the whole import back', async () => {
  await connectCalendar();

  await tapInOrder(['Undo']);

  expectText('Your roster is empty');
  expect(screen.queryByText('Review')).toBeNull();
});

test('a change waits with its effect on legality on return to the app', async () => {
  advanceReport(await connectCalendar());

  await returnToApp();

  expectText('Roster changed: 1 duty, 1 new finding');
  expectText('07:45–16:30');
});

test('a change made while the app was closed applies once it is reviewed and saved', async () => {
  const app = await connectCalendar();
  advanceReport(app);
  await restartApp(app);
  await openTab('FTL');

  await tapInOrder(['Review', 'Save roster']);

  expectText('03:45–16:30');
  expect(screen.queryByText('Review')).toBeNull();
});

test('a withdrawn permission is shown, and not asked for unprompted', async () => {
  const { services } = await connectCalendar();
  services.calendar.access = 'denied';

  await returnToApp();

  expectText('Your roster calendar could not be read');
});

test('the question that moves up under a double tap stays unanswered', async () => {
  await openWithCalendar(VIENNA_STATE, 19);
  await askForCalendar();
  await tapInOrder(['Crew roster', '90 min']);

  await userEvent.press(screen.getByText('Not a duty'));

  expectText('Unknown code ELRN');
});
