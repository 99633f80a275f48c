import { buildDutyState } from '../../fixtures/ftlDuties.js';
import { openTab, renderAppWithoutData } from '../../support/renderApp.js';

/** Launches the app with `duty` and the other `fields` of the duty slice stored, and opens FTL. */
export async function openDutyTab(duty, fields) {
  const app = await renderAppWithoutData({ state: buildDutyState(duty, fields) });
  await openTab('FTL');
  return app;
}
