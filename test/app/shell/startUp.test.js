import { createFakeServices } from '../../fakes/createFakeServices.js';
import { renderApp, renderAppWithHandbook } from '../../support/renderApp.js';
import { seedHandbook } from '../../support/seedHandbook.js';
import { readStoredState } from '../../support/storedState.js';

test('start-up reads only the state, the EMR index and the two toggled procedures', async () => {
  const services = createFakeServices();
  await seedHandbook(services);
  const readSpy = jest.spyOn(services.fileStorage, 'readText');

  await renderApp({ services });

  expect(readSpy.mock.calls.flat().filter((path) => !path.startsWith('state/'))).toEqual([
    expect.stringMatching(/emergency\.json$/),
    expect.stringContaining('/documents/'),
    expect.stringContaining('/documents/'),
  ]);
});

test('document text is not in the stored state', async () => {
  const { services } = await renderAppWithHandbook();

  expect(JSON.stringify(await readStoredState(services))).not.toContain('Parking brake');
});
