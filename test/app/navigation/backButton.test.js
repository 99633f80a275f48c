import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { advanceTime, openTab, pressText, renderAppWithHandbook } from '../../support/renderApp.js';

const backListeners = new Set();

/** Resolves to whether the app handled the press; Android otherwise leaves the app. */
async function pressSystemBack() {
  let isHandled;
  act(() => {
    isHandled = [...backListeners].some((listener) => listener());
  });
  await advanceTime(100);
  return isHandled;
}

const getActiveTab = () => screen.getByRole('tab', { selected: true });

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  await renderAppWithHandbook();
});

test('Back closes a pushed screen and stays in its tab', async () => {
  await openTab('ABN');
  await pressText('Engines');

  await pressSystemBack();

  expect(screen.getByRole('heading', { name: 'Abnormal procedures' })).toBeOnTheScreen();
});

test('Back on the first screen of a tab returns to the previous tab', async () => {
  await openTab('CKL');
  await openTab('ABN');

  await pressSystemBack();

  expect(getActiveTab()).toHaveAccessibleName(/^CKL,/);
});

test('Back on the start screen is left to the system', async () => {
  expect(await pressSystemBack()).toBe(false);
});
