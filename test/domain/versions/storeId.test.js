import { getAppStoreId, normalizeStoreId } from '../../../domain/versions/storeId.js';

const GOOGLE_PLAY_LINK = 'https://play.google.com/store/apps/details?id=com.example.charts';

test.each([
  [' 123456789\n', '123456789'],
  ['id123456789', '123456789'],
  ['com.example.Flight-Deck', 'com.example.Flight-Deck'],
  ['https://apps.apple.com/de/app/charts/id123456789?l=en-GB', '123456789'],
  ['apps.apple.com/app/id123456789', '123456789'],
  ['https://apps.apple.com/us/app/id90-charts/id123456789', '123456789'],
  ['Charts https://itunes.apple.com/app/id123456789/', '123456789'],
  [`${GOOGLE_PLAY_LINK}&hl=de`, GOOGLE_PLAY_LINK],
])('reads %p as %s', (text, expectedId) => {
  expect(normalizeStoreId(text)).toBe(expectedId);
});

test.each(['', 'Charts', '2.1', '11,22', '11&country=us', 'https://example.com/app/id123456789'])(
  'finds no store id in %p',
  (text) => {
    expect(normalizeStoreId(text)).toBeNull();
  },
);

test('has no App Store id for a Google Play link', () => {
  expect(getAppStoreId(GOOGLE_PLAY_LINK)).toBeNull();
});
