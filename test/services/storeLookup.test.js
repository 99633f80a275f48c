// The adapter and Expo's fetch, over a mock of its native module.
import { fetch as expoFetch } from 'expo/fetch';
import { getLocales } from 'expo-localization';
import { createStoreLookup } from '../../services/storeLookup.js';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ regionCode: 'DE' }]) }));
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => ({
  ExpoFetchModule: {
    NativeResponse: class extends globalThis.expo.SharedObject {
      async text() {
        return this.replyText;
      }
    },
    NativeRequest: jest.fn((response) => ({
      async start(url) {
        const { status, text } = await mockServer(url);
        Object.defineProperty(response, 'status', { value: status });
        response.replyText = text;
      },
      cancel() {},
    })),
  },
}));

const mockServer = jest.fn();

const CHARTS = {
  wrapperType: 'software',
  trackId: 11,
  bundleId: 'com.example.Charts',
  version: '2.1',
};
const WEATHER = {
  wrapperType: 'software',
  trackId: 22,
  bundleId: 'com.example.wx',
  version: '5.4',
};

const { lookUpVersions } = createStoreLookup();

const createResponse = (body, status = 200) => ({ status, text: JSON.stringify(body) });
const mockReply = (body, status) =>
  mockServer.mockImplementation(async () => createResponse(body, status));

const getQueries = () =>
  mockServer.mock.calls.map(([url]) => Object.fromEntries(new URL(url).searchParams));

beforeEach(() => {
  globalThis.fetch = expoFetch;
  mockServer.mockReset();
  mockReply({ results: [WEATHER, CHARTS] });
});

test("looks up all numbers in one request for the device's country", async () => {
  await lookUpVersions(['11', '22']);

  expect(getQueries()).toMatchObject([{ id: '11,22', country: 'DE' }]);
});

test.each([null, '150'])('uses the US store for the region %p', async (regionCode) => {
  getLocales.mockReturnValueOnce([{ regionCode }]);

  await lookUpVersions(['11']);

  expect(getQueries()).toMatchObject([{ country: 'US' }]);
});

test('repeats the lookup in the US store for a country without a storefront', async () => {
  getLocales.mockReturnValueOnce([{ regionCode: 'GL' }]);
  mockServer.mockResolvedValueOnce(
    createResponse({ errorMessage: 'Invalid value(s) for key(s): [country]' }, 400),
  );

  expect(await lookUpVersions(['11'])).toEqual({ 11: '2.1' });
  expect(getQueries()).toMatchObject([{ country: 'GL' }, { country: 'US' }]);
});

test('rejects when the US store answers 400 too', async () => {
  mockReply({}, 400);

  await expect(lookUpVersions(['11'])).rejects.toMatchObject({ code: 'refused' });
});

test('sends bundle ids in their own request', async () => {
  await lookUpVersions(['11', 'com.example.wx']);

  expect(getQueries()).toMatchObject([{ id: '11' }, { bundleId: 'com.example.wx' }]);
});

test('sends at most 50 ids in a request', async () => {
  await lookUpVersions(Array.from({ length: 101 }, (_, index) => String(index + 1)));

  expect(getQueries().map(({ id }) => id.split(',').length)).toEqual([50, 50, 1]);
});

test('matches results by identifier, in any order and letter case', async () => {
  expect(await lookUpVersions(['com.example.charts', '22'])).toEqual({
    'com.example.charts': '2.1',
    22: '5.4',
  });
});

test('maps an id that is absent or is not an app to null', async () => {
  mockReply({ results: [{ wrapperType: 'track', trackId: 33 }] });

  expect(await lookUpVersions(['33', '44'])).toEqual({ 33: null, 44: null });
});

test('rejects an error status', async () => {
  mockReply({ results: [] }, 403);

  await expect(lookUpVersions(['11'])).rejects.toMatchObject({ code: 'refused' });
});

test('rejects a reply without a result list', async () => {
  mockReply({});

  await expect(lookUpVersions(['11'])).rejects.toMatchObject({ code: 'invalidResponse' });
});

test('rejects the login page of a captive portal', async () => {
  mockServer.mockResolvedValue({ status: 200, text: '<!doctype html>' });

  await expect(lookUpVersions(['11'])).rejects.toMatchObject({ code: 'invalidResponse' });
});

test('rejects after 15 s without a reply', async () => {
  mockServer.mockReturnValue(new Promise(() => {}));

  const errorPromise = lookUpVersions(['11']).catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await errorPromise).toMatchObject({ code: 'unreachable' });
});
