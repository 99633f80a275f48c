import { listSampleEvents } from '../../../dev/sampleRoster/sampleCalendar.js';
import { createFakeCalendar } from '../../fakes/calendar.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { buildDutyState, parseTime } from '../../fixtures/ftlDuties.js';
import { openTab, renderAppWithoutData } from '../../support/renderApp.js';
import { tapInOrder } from '../ftl/openDutyTab.js';

export const NOW = parseTime('05:00');
export const VIENNA_STATE = buildDutyState([], { homeBase: 'VIE' });

/** Opens FTL on a device whose calendar holds the sample roster from today to `lastDay`. */
export async function openWithCalendar(state, lastDay = 2) {
  jest.setSystemTime(NOW);
  const services = createFakeServices({
    calendar: createFakeCalendar(listSampleEvents(NOW, 0, lastDay)),
  });
  const app = await renderAppWithoutData({ services, state });
  await openTab('FTL');
  return app;
}

export function pickFile({ services }, text) {
  Object.assign(services.filePicker, {
    fileName: 'Export',
    fileBytes: new TextEncoder().encode(text),
  });
  return tapInOrder(['Roster', 'Import and export', 'Roster from a file']);
}

export const readAllStoredText = ({ services }) => [...services.fileStorage.files.values()].join();
