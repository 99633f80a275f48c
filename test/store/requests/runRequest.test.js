import { FailureError } from '../../../domain/failure.js';
import { requestsCleared, selectRequest } from '../../../store/requests/requestsSlice.js';
import { runRequest } from '../../../store/requests/runRequest.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { launchStore } from '../../support/launchStore.js';

const KEY = 'test/request';

let services;
let store;

const runTask = (task) => store.dispatch(runRequest(KEY, task));
const getRequest = () => selectRequest(store.getState(), KEY);
const waitUntilAborted = ({ signal }) =>
  new Promise((resolve) => signal.addEventListener('abort', () => resolve('late')));

beforeEach(async () => {
  services = createFakeServices();
  store = await launchStore(services);
});

test('a FailureError becomes the failure, with its values', async () => {
  await runTask(() => Promise.reject(new FailureError('tooLarge', { limitMb: 5 })));

  expect(getRequest()).toMatchObject({
    status: 'failed',
    failure: { code: 'tooLarge', limitMb: 5 },
  });
});

test('any other error is "unexpected" and is logged', async () => {
  const error = new TypeError('x');

  await runTask(() => Promise.reject(error));

  expect(getRequest().failure).toEqual({ code: 'unexpected' });
  expect(services.logger.entries).toEqual([{ source: KEY, error }]);
});

test('a failure stays while its retry is pending', async () => {
  await runTask(() => Promise.reject(new FailureError('unreachable')));

  runTask(waitUntilAborted);

  expect(getRequest()).toMatchObject({ status: 'pending', failure: { code: 'unreachable' } });
});

test('a superseded run does not replace the result of the later one', async () => {
  await Promise.all([runTask(waitUntilAborted), runTask(() => 'current')]);

  expect(getRequest().result).toBe('current');
});

test('a cleared run resolves as idle', async () => {
  const run = runTask(waitUntilAborted);

  store.dispatch(requestsCleared('test/'));

  expect((await run).status).toBe('idle');
});
