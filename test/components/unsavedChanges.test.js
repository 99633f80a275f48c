import { screen } from '@testing-library/react-native';
import {
  fireAndSettle,
  openTab,
  pressButton,
  pressText,
  renderApp,
  renderAppWithoutData,
  typeText,
} from '../support/renderApp.js';

const pressAndroidBack = () => fireAndSettle(screen.getByLabelText('Close'), 'requestClose');
const pressBackdrop = () =>
  fireAndSettle(screen.getByTestId('backdrop', { includeHiddenElements: true }), 'press');

async function openNameSheet() {
  await renderAppWithoutData();
  await openTab('SET');
  await pressText('Paired device');
  await pressText('Name');
}

test('an unedited sheet closes without a question', async () => {
  await openNameSheet();

  await pressButton('Close');

  expect(screen.queryByLabelText('Close')).toBeNull();
});

describe('an edited sheet', () => {
  beforeEach(async () => {
    await openNameSheet();
    await typeText('Device name', 'Left seat');
  });

  test.each([
    ['Close', () => pressButton('Close')],
    ['the backdrop', pressBackdrop],
    ["Android's back button", pressAndroidBack],
  ])('asks on %s', async (_name, requestClose) => {
    await requestClose();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test.each([
    ['"Keep editing"', () => pressButton('Keep editing')],
    ['dismissing the question', pressBackdrop],
  ])('keeps its input after %s', async (_name, cancelPrompt) => {
    await pressButton('Close');

    await cancelPrompt();

    expect(screen.getByLabelText('Device name')).toHaveDisplayValue('Left seat');
  });

  test('closes without saving after "Discard changes"', async () => {
    await pressButton('Close');

    await pressButton('Discard changes');

    expect(screen.queryByLabelText('Close')).toBeNull();
    expect(screen.queryByText('Left seat')).toBeNull();
  });
});

test('leaving an edited sign-in form asks', async () => {
  await renderApp();
  await pressText('Connect airline server');
  await typeText('Password', 'secret');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
