import {
  getAlarmToggle,
  pressAlarmToggle,
  renderCrewRest,
} from '../app/crewRest/renderCrewRest.js';
import { parseUtc } from '../domain/crewRest/fixtures.js';
import { pressButton } from '../support/renderApp.js';

test('acceptance 9: a rest period ending 03:00 with a rest alert of 5 rings at 02:55 with the app closed', async () => {
  const app = await renderCrewRest({ periods: [] });
  await pressButton('Plan crew rest');
  await pressButton('Split the cruise');
  expect(app.getByText('00:30 – 03:00')).toBeOnTheScreen();

  await pressAlarmToggle('Relief pilot');
  expect(getAlarmToggle('Relief pilot')).toBeChecked();
  app.unmount();

  expect(await app.services.notificationGateway.listScheduled()).toMatchObject([
    { kind: 'alarm', firesAt: parseUtc('02:55') },
  ]);
});
