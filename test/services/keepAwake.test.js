// The adapter and expo-keep-awake's JavaScript, over a mock of its native module.
import { createFakeLogger } from '../fakes/logger.js';

const nativeModule = { activate: jest.fn(), deactivate: jest.fn() };
globalThis.expo.modules.ExpoKeepAwake = nativeModule;
const { createKeepAwake } = require('../../services/keepAwake.js');

let activity;

// The Android module outlives its activity, and sets the window flag only for the first tag.
beforeEach(() => {
  const tags = new Set();
  activity = { keepsScreenOn: false };
  nativeModule.activate.mockImplementation(async (tag) => {
    if (tags.size === 0) activity.keepsScreenOn = true;
    tags.add(tag);
  });
  nativeModule.deactivate.mockImplementation(async (tag) => {
    if (!activity) throw new Error('The current activity is no longer available');
    if (tags.delete(tag)) activity.keepsScreenOn = false;
  });
});

test('lets the screen turn off after deactivation', async () => {
  const keepAwake = createKeepAwake(createFakeLogger());

  await Promise.all([keepAwake.activate(), keepAwake.deactivate()]);

  expect(activity.keepsScreenOn).toBe(false);
});

test('keeps the screen on after Android has recreated the activity', async () => {
  const keepAwake = createKeepAwake(createFakeLogger());
  await keepAwake.activate();
  activity = null;
  await keepAwake.deactivate();
  activity = { keepsScreenOn: false };

  await keepAwake.activate();

  expect(activity.keepsScreenOn).toBe(true);
});
