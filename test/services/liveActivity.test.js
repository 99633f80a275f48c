import { requireNativeModule, requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { HOUR_MS } from '../../domain/time/units.js';
import { createLiveActivity } from '../../services/liveActivity/createLiveActivity.js';
import { createFakeLogger } from '../fakes/logger.js';
import { createNativeWidgets } from '../support/nativeWidgets.js';

jest.mock('expo', () => ({
  requireNativeModule: jest.fn(),
  requireOptionalNativeModule: jest.fn(),
}));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const END_AT = Date.parse('2027-01-12T07:00:00Z');
const CONTENT = {
  title: 'Title',
  lines: ['One', 'Two'],
  startAt: END_AT - 1000,
  endAt: END_AT,
  staleText: 'Passed',
};
const FIRST_CONTENT = { ...CONTENT, endAt: END_AT - 3 * HOUR_MS, dismissAt: END_AT };
const FINAL_CONTENT = { ...CONTENT, dismissAt: END_AT };

describe('iOS', () => {
  // expo-widgets keeps the native module that it has loaded first.
  const widgets = createNativeWidgets();
  let liveActivity;

  function launchApp() {
    liveActivity = createLiveActivity(createFakeLogger());
  }

  function showRest(content, hoursBeforeEnd) {
    jest.setSystemTime(END_AT - hoursBeforeEnd * HOUR_MS);
    return liveActivity.show('crewRest', content);
  }

  beforeEach(() => {
    Object.assign(widgets, { activities: [], canStart: true });
    jest.replaceProperty(Platform, 'OS', 'ios');
    requireNativeModule.mockReturnValue(widgets);
    launchApp();
  });

  test('starts an activity that becomes stale at endAt and has no timed dismissal', async () => {
    await liveActivity.show('holdover', CONTENT);
    expect(widgets.activities).toMatchObject([
      { props: { text: 'One\nTwo', endAt: END_AT }, staleAt: END_AT, dismissAt: null },
    ]);
  });

  test('updates an activity that lasts until its dismissal', async () => {
    await showRest(FIRST_CONTENT, 7);
    await showRest({ ...FIRST_CONTENT, title: 'Other' }, 5);
    expect(widgets.activities).toMatchObject([
      { startedAt: END_AT - 7 * HOUR_MS, props: { title: 'Other' } },
    ]);
  });

  test('renews an activity whose 8 hours would end before its dismissal', async () => {
    await showRest(FIRST_CONTENT, 11);
    await showRest(FIRST_CONTENT, 5);
    expect(widgets.activities).toMatchObject([{ startedAt: END_AT - 5 * HOUR_MS }]);
  });

  test('keeps the activity up to date when its renewal is refused', async () => {
    await showRest(FIRST_CONTENT, 11);
    widgets.canStart = false;
    await showRest({ ...FIRST_CONTENT, title: 'Other' }, 5);
    expect(widgets.activities).toMatchObject([{ props: { title: 'Other' } }]);
  });

  test('renews the activity of an earlier launch, whose age is unknown', async () => {
    await showRest(FIRST_CONTENT, 7);
    launchApp();
    await showRest(FIRST_CONTENT, 5);
    expect(widgets.activities).toMatchObject([{ startedAt: END_AT - 5 * HOUR_MS }]);
  });

  test('replaces an activity that iOS has ended with the last countdown', async () => {
    await showRest(FIRST_CONTENT, 11);
    await showRest(FINAL_CONTENT, 2);
    expect(widgets.activities).toMatchObject([{ props: { endAt: END_AT }, dismissAt: END_AT }]);
  });

  test.each([
    ['an earlier', FIRST_CONTENT],
    ['the last', FINAL_CONTENT],
  ])('shows the last countdown after the user has dismissed %s one', async (_name, content) => {
    await showRest(content, 4);
    widgets.activities = [];
    await showRest(FINAL_CONTENT, 2);
    expect(widgets.activities).toMatchObject([{ dismissAt: END_AT }]);
  });

  test('shows the last countdown as the first call of a launch', async () => {
    await showRest(FINAL_CONTENT, 2);
    expect(widgets.activities).toMatchObject([{ dismissAt: END_AT }]);
  });

  test('keeps an unchanged last countdown', async () => {
    await showRest(FINAL_CONTENT, 2);
    await showRest(FINAL_CONTENT, 1);
    expect(widgets.activities).toMatchObject([{ startedAt: END_AT - 2 * HOUR_MS }]);
  });

  test('replaces the last countdown when its content changes', async () => {
    await showRest(FINAL_CONTENT, 2);
    await showRest({ ...FINAL_CONTENT, title: 'Other' }, 1);
    expect(widgets.activities).toMatchObject([{ props: { title: 'Other' } }]);
  });

  test('ends only the given kind', async () => {
    showRest(FINAL_CONTENT, 2);
    liveActivity.show('holdover', CONTENT);
    await liveActivity.end('crewRest');
    expect(widgets.activities).toMatchObject([{ name: 'Holdover' }]);
  });

  test('resolves to false when a native module is missing', async () => {
    requireNativeModule.mockImplementationOnce((name) => {
      throw new Error(`Cannot find native module '${name}'`);
    });
    expect(await showRest(CONTENT, 1)).toBe(false);
  });

  test('resolves to false when the last countdown cannot be started', async () => {
    widgets.canStart = false;
    expect(await showRest(FINAL_CONTENT, 1)).toBe(false);
  });
});

describe('Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('shows a countdown notification', async () => {
    const showCountdown = jest.fn();
    requireOptionalNativeModule.mockReturnValue({ showCountdown });
    await createLiveActivity(createFakeLogger()).show('holdover', CONTENT);
    expect(showCountdown).toHaveBeenCalledWith('holdover', {
      title: 'Title',
      text: 'One\nTwo',
      staleText: 'Passed\nOne\nTwo',
      endAt: END_AT,
      dismissAt: null,
    });
  });

  test('resolves to false when the native module is missing', async () => {
    requireOptionalNativeModule.mockReturnValue(null);
    expect(await createLiveActivity(createFakeLogger()).show('holdover', CONTENT)).toBe(false);
  });
});
