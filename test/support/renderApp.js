import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Dimensions, StyleSheet } from 'react-native';
import { App } from '../../app/App.js';
import { TAP_GUARD_DURATION_MS } from '../../constants/layout.js';
import { createFakeServices } from '../fakes/createFakeServices.js';
import { renderElement } from './renderElement.js';
import { seedHandbook } from './seedHandbook.js';
import { expectStoredStateToMatchSchemas, seedStoredState } from './storedState.js';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };
const SETTLE_STEP_MS = 10;
const SETTLE_STEP_COUNT = 5;
const KEY_LABELS = { '.': 'Decimal point', '-': 'Plus or minus' };

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

const launchedServices = [];
afterEach(() => Promise.all(launchedServices.splice(0).map(expectStoredStateToMatchSchemas)));

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

// React renders at the end of each step, and each render can start another load.
async function waitUntilSettled() {
  for (let stepIndex = 0; stepIndex < SETTLE_STEP_COUNT; stepIndex += 1) {
    await advanceTime(SETTLE_STEP_MS);
  }
}

/** Launches the whole app on whatever `services` has stored. Resolves to its queries and `services`. */
export async function renderApp({ services = createFakeServices(), isTablet = false } = {}) {
  const window = isTablet ? TABLET_WINDOW : PHONE_WINDOW;
  act(() => Dimensions.set({ window, screen: window }));
  launchedServices.push(services);
  const view = renderElement(<App services={services} />);
  await waitUntilSettled();
  return Object.assign(view, { services, isTablet });
}

/** Launches the app as after "Continue without data", with the fields of `state` stored. */
export async function renderAppWithoutData({
  services = createFakeServices(),
  state,
  isTablet,
} = {}) {
  await seedStoredState(services, {
    ...state,
    settings: { hasCompletedOnboarding: true, ...state?.settings },
  });
  return renderApp({ services, isTablet });
}

/** Launches the app with a package installed; `zip` and `msn` are those of seedHandbook. */
export async function renderAppWithHandbook({
  services = createFakeServices(),
  zip,
  msn,
  ...options
} = {}) {
  await seedHandbook(services, { zip, msn });
  return renderAppWithoutData({ services, ...options });
}

/** Closes `app` and launches it again, `downtimeMs` later, on the same storage. */
export async function restartApp(app, downtimeMs = 0) {
  await waitUntilSettled();
  app.unmount();
  jest.setSystemTime(Date.now() + downtimeMs);
  return renderApp({ services: app.services, isTablet: app.isTablet });
}

/** `appState` is "active" or "background". */
export async function setAppState(appState) {
  act(() => [...appStateListeners].forEach((listener) => listener(appState)));
  await waitUntilSettled();
}

function isIgnoringTaps(element) {
  if (!element) return false;
  const isHost = typeof element.type === 'string';
  if (isHost && StyleSheet.flatten(element.props.style)?.pointerEvents === 'none') return true;
  return isIgnoringTaps(element.parent);
}

/** Like a user, waits before pressing an element that has just appeared or moved. */
export async function fireAndSettle(element, eventName, ...eventArguments) {
  if (isIgnoringTaps(element)) act(() => jest.advanceTimersByTime(TAP_GUARD_DURATION_MS));
  // The handler's promise is not returned to act: it may wait for a fake timer.
  await act(async () => {
    fireEvent(element, eventName, ...eventArguments);
  });
  await waitUntilSettled();
}

export const pressText = async (text, app = screen) =>
  fireAndSettle(await app.findByText(text), 'press');

export const pressRole = async (role, name, app = screen) =>
  fireAndSettle(await app.findByRole(role, { name }), 'press');

export const pressButton = (name, app) => pressRole('button', name, app);

export async function pressKeys(text, app = screen) {
  for (const key of text) {
    await fireAndSettle(await app.findByLabelText(KEY_LABELS[key] ?? key), 'press');
  }
}

export const typeText = async (label, text, app = screen) =>
  fireAndSettle(await app.findByLabelText(label), 'changeText', text);

/** Opens a tab from the bar, or from the long-press menu when it is not in the bar. */
export async function openTab(tabId, app = screen) {
  const label = new RegExp(`^${tabId},`);
  if (!app.queryByLabelText(label)) await fireAndSettle(app.getByLabelText(/^SET,/), 'longPress');
  await fireAndSettle(app.getByLabelText(label), 'press');
}
