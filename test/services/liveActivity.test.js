import { requireNativeModule, requireOptionalNativeModule } from 'expo';
import * as Widgets from 'expo-widgets';
import { Platform } from 'react-native';
import { createLiveActivity } from '../../services/liveActivity/createLiveActivity.js';
import { createFakeLogger } from '../fakes/logger.js';

jest.mock('expo', () => ({
  requireNativeModule: jest.fn(),
  requireOptionalNativeModule: jest.fn(),
}));
jest.mock('expo-widgets', () => ({
  after: (date) => ({ after: date }),
  createLiveActivity: jest.fn(),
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
const FINAL_CONTENT = { ...CONTENT, dismissAt: END_AT };

describe('iOS', () => {
  let instances;
  let liveActivity;

  const createFactory = (name) => ({
    getInstances: () =>
      instances.filter((instance) => instance.name === name && !instance.dismissal),
    start(props, _url, staleDate) {
      const instance = { name, props, staleDate, dismissal: null };
      instance.update = async (nextProps) => Object.assign(instance, { props: nextProps });
      instance.end = async (dismissal) => Object.assign(instance, { dismissal });
      instances.push(instance);
      return instance;
    },
  });

  beforeEach(() => {
    instances = [];
    jest.replaceProperty(Platform, 'OS', 'ios');
    Widgets.createLiveActivity.mockImplementation(createFactory);
    liveActivity = createLiveActivity(createFakeLogger());
  });

  test('starts an activity that becomes stale at endAt and has no timed dismissal', async () => {
    await liveActivity.show('holdover', CONTENT);
    expect(instances).toMatchObject([
      { props: { text: 'One\nTwo', endAt: END_AT }, staleDate: new Date(END_AT), dismissal: null },
    ]);
  });

  test('updates the activity of an earlier launch', async () => {
    await liveActivity.show('crewRest', CONTENT);
    await createLiveActivity(createFakeLogger()).show('crewRest', { ...CONTENT, title: 'Other' });
    expect(instances).toMatchObject([{ props: { title: 'Other' } }]);
  });

  test('ends only the given kind', async () => {
    liveActivity.show('crewRest', CONTENT);
    liveActivity.show('holdover', CONTENT);
    await liveActivity.end('crewRest');
    expect(instances).toMatchObject([{ dismissal: 'immediate' }, { dismissal: null }]);
  });

  test('sets one timed dismissal for the last countdown, also across launches', async () => {
    await liveActivity.show('crewRest', CONTENT);
    await liveActivity.show('crewRest', FINAL_CONTENT);
    await liveActivity.show('crewRest', FINAL_CONTENT);
    await createLiveActivity(createFakeLogger()).show('crewRest', FINAL_CONTENT);
    expect(instances).toMatchObject([{ dismissal: { after: new Date(END_AT) } }]);
  });

  test('replaces the last countdown when its content changes', async () => {
    await liveActivity.show('crewRest', CONTENT);
    await liveActivity.show('crewRest', FINAL_CONTENT);
    await liveActivity.show('crewRest', { ...FINAL_CONTENT, title: 'Other' });
    expect(instances).toMatchObject([{ dismissal: 'immediate' }, { props: { title: 'Other' } }]);
  });

  test('resolves to false when a native module is missing', async () => {
    requireNativeModule.mockImplementationOnce((name) => {
      throw new Error(`Cannot find native module '${name}'`);
    });
    expect(await liveActivity.show('crewRest', CONTENT)).toBe(false);
  });

  test('resolves to false when live activities are disabled', async () => {
    Widgets.createLiveActivity.mockReturnValue({
      getInstances: () => [],
      start() {
        throw new Error('Live Activities are not supported');
      },
    });
    expect(await createLiveActivity(createFakeLogger()).show('crewRest', CONTENT)).toBe(false);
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
