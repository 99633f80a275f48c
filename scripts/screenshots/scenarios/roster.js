import { readFileSync } from 'node:fs';
import {
  getText,
  openTab,
  pickFile,
  pressButton,
  pressKeys,
  pressText,
} from '../../../dev/automation/previewActions.js';
import { buildSampleLogbook } from '../../../dev/sampleRoster/sampleLogbook.js';
import { buildDutyState } from '../../../test/fixtures/ftlDuties.js';
import { buildAimsEvent, buildCalendar, buildEvent } from '../../../test/fixtures/rosterFiles.js';

const NOW = Date.parse('2027-01-11T06:00Z');

function createScenario(state, runSteps) {
  return {
    state: { ...state, settings: { hasCompletedOnboarding: true } },
    async run({ page, capture }) {
      await page.clock.setSystemTime(NOW);
      await page.reload();
      await openTab(page, 'FTL');
      await pressText(page, 'Roster');

      async function pressTexts(...texts) {
        for (const text of texts) await pressText(page, text);
      }
      async function captureAt(text, name) {
        await getText(page, text).waitFor();
        await capture(`import-${name}`);
      }
      const openImport = () => pressButton(page, 'Import and export');
      await runSteps({ page, captureAt, openImport, pressTexts });
    },
  };
}

/** Moves Tuesday's duty into the night, cancels Friday's standby, and returns to the app. */
function changeRoster() {
  const { calendar } = window.previewServices;
  const isOnDate = ({ startTime }, date) =>
    new Date(startTime.wallTime).toISOString().startsWith(date);
  const shiftClock = (clock) => String(clock - 600).padStart(4, '0');
  calendar.events = calendar.events
    .filter((event) => !isOnDate(event, '2027-01-15'))
    .map((event) =>
      isOnDate(event, '2027-01-12')
        ? { ...event, notes: event.notes.replace(/\b[01]\d{3}/g, shiftClock) }
        : event,
    );
  for (const value of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }
}

const VIENNA_STATE = buildDutyState([], { homeBase: 'VIE' });

export const deviceCalendar = createScenario(
  VIENNA_STATE,
  async ({ page, captureAt, openImport, pressTexts }) => {
    await captureAt('Your roster is empty', 'empty-roster');
    await pressTexts('Import roster or logbook');
    await captureAt('Roster from a calendar', 'sources');
    await pressTexts('Roster from a calendar');
    await captureAt('Crew roster', 'calendars');
    await pressTexts('Crew roster');
    await captureAt('3 to check', 'review-questions');
    await pressTexts('60 min', 'Classify');
    await captureAt('What is ELRN?', 'code');
    await pressTexts('Ground duty', 'Look through');
    await captureAt('Not recognised', 'other-events');
    await pressButton(page, 'Close');
    await pressTexts('None is a duty');
    await captureAt('Not duties', 'review');
    await pressTexts('Days off and leave');
    await captureAt('D/O', 'days-off');
    await pressButton(page, 'Close');
    await pressButton(page, /^Wed 13 VIE ZRH/);
    await captureAt('Leave this duty out', 'duty');
    await pressButton(page, 'Close');
    await pressTexts('Save roster');
    await captureAt('Undo', 'saved');
    await page.clock.runFor(10_000);
    await page.evaluate(changeRoster);
    await captureAt('Review', 'roster-changed');
    await pressTexts('Review');
    await captureAt('Save roster', 'review-changes');
    await pressTexts('Save roster');
    await openImport();
    await captureAt('Stop reading it', 'sources-connected');

    const download = page.waitForEvent('download');
    await pressTexts('Export all duties', 'Restore an export');
    await pickFile(page, 'Crosscheck duties.csv', readFileSync(await (await download).path()));
    await captureAt('Restore', 'restore');
  },
);

export const logbook = createScenario(
  VIENNA_STATE,
  async ({ page, captureAt, openImport, pressTexts }) => {
    await openImport();
    await pressTexts('Flight hours from a logbook');
    await pickFile(page, 'Notes.txt', 'No table');
    await captureAt('Choose another file', 'unknown-file');
    await pressTexts('Choose another file');
    await pickFile(page, 'Logbook.csv', buildSampleLogbook(NOW));
    await captureAt('Save flight hours', 'logbook');
    await pressTexts('Save flight hours');
    await openImport();
    await pressTexts('Flight hours from a logbook');
    await pickFile(page, 'Logbook.csv', 'Date,TotalTime\n04/11/2026,1.5');
    await captureAt('4 Nov 2026', 'date-order');
  },
);

export const otherAirlines = createScenario(
  VIENNA_STATE,
  async ({ page, captureAt, openImport, pressTexts }) => {
    await openImport();
    await pressTexts('Roster from a file');
    const endlessEvent = buildEvent('SBY', '08:00', '16:00', { lines: ['RRULE:FREQ=DAILY'] });
    await pickFile(page, 'Roster.ics', buildCalendar(endlessEvent));
    await captureAt('A duty repeats without end', 'endless');
    await pressTexts('Choose another file');
    const events = [
      buildAimsEvent('07:00', [
        'XX9101 - VIE (0800) - FRA (0930)',
        '9102 - FRA (1100) - OSL (1300)',
      ]),
      buildAimsEvent('07:00+1', [
        '9103 - BGO (0800) - FRA (1000)',
        'YY9104 - FRA (1100) - VIE (1230)',
      ]),
    ];
    await pickFile(page, 'Roster.ics', buildCalendar(...events));
    await captureAt('1 flight may be missing', 'missing-flight');
    await pressTexts('Not on all', 'XX');
    await captureAt('Done', 'other-airlines');
  },
);

export const difficultFiles = createScenario(
  {},
  async ({ page, captureAt, openImport, pressTexts }) => {
    await page.evaluate(() =>
      Object.assign(window.previewServices.calendar, { accessAfterRequest: 'denied' }),
    );
    await captureAt('Import or restore', 'before-setup');
    await openImport();
    await pressTexts('Roster from a calendar');
    await captureAt('Open settings', 'refused');
    await pressTexts('Choose a file');
    await pickFile(page, 'Family.ics', buildCalendar(buildEvent('Dentist', '09:00', '10:00')));
    await pressTexts('Flight crew', 'On Paris time');
    await captureAt('No duty was recognised', 'nothing-recognised');
    await pressTexts('Choose another file');
    const events = [
      buildEvent('DE9101 CDG-XQZ', '08:00', '10:00', { zone: null }),
      buildEvent('SBY', '+2', '+3'),
      buildEvent('C/I', '06:00+4', '06:30+4'),
    ];
    await pickFile(page, 'Roster.ics', buildCalendar(...events));
    await captureAt('Choose the time zone first', 'zone');
    await pressTexts('UTC / Zulu');
    await captureAt('Unknown airport XQZ', 'airport');
    await pressTexts('Enter times');
    await pressKeys(page, '0600');
    await captureAt('Next', 'hours');
    await pressTexts('Next');
    await pressKeys(page, '1400');
    await pressTexts('Done', 'Save roster');
    await captureAt('Save anyway', 'unanswered');
    await pressTexts('Save anyway');
    await captureAt('This month is not fully checked', 'gap');
  },
);
