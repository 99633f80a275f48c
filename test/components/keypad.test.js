import { configureStore } from '@reduxjs/toolkit';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Provider } from 'react-redux';
import { ClockTimeEntry } from '../../components/ClockTimeEntry.js';
import { NumberEntrySheet } from '../../components/NumberEntrySheet.js';
import { ThemeProvider } from '../../context/ThemeProvider.js';
import { settingsSlice } from '../../store/settings/settingsSlice.js';
import {
  advanceTime,
  openTab,
  pressButton,
  pressKeys,
  pressText,
  renderAppWithHandbook,
} from '../support/renderApp.js';
import { renderElement } from '../support/renderElement.js';

const PAUSE_MS = 3000;

function renderWithTheme(element) {
  const store = configureStore({ reducer: { settings: settingsSlice.reducer } });
  renderElement(
    <Provider store={store}>
      <ThemeProvider>{element}</ThemeProvider>
    </Provider>,
  );
}

describe('a temperature', () => {
  /** Returns the `onSubmit` mock. */
  function openSheet(value) {
    const onSubmit = jest.fn();
    const range = { unit: '°C', min: -60, max: 50 };
    renderWithTheme(
      <NumberEntrySheet {...range} value={value} onSubmit={onSubmit} onClose={jest.fn()} />,
    );
    return onSubmit;
  }

  test('of −3 becomes −4 after Backspace and 4', async () => {
    const onSubmit = openSheet(-3);

    await pressButton('Backspace');
    await pressKeys('4');
    await pressButton('Done');

    expect(onSubmit).toHaveBeenCalledWith(-4);
  });

  test.each([
    ['−4 °C', -4],
    ['+4 °C', 4],
  ])('without a sign offers %s in place of Done', async (label, expectedValue) => {
    const onSubmit = openSheet(null);

    await pressKeys('4');
    expect(screen.queryByText('Done')).toBeNull();
    await pressButton(label);

    expect(onSubmit).toHaveBeenCalledWith(expectedValue);
  });

  test('cannot take the sign that puts it out of range', async () => {
    openSheet(null);

    await pressKeys('55');

    expect(screen.getByLabelText('+55 °C')).toBeDisabled();
  });

  test('that was cleared is refused with the range', async () => {
    const onSubmit = openSheet(-3);

    await pressButton('Clear');
    await pressButton('Done');

    expect(screen.getByText('Enter −60 to +50 °C')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });
});

describe('a clock time of 17:15', () => {
  function TimeEditor() {
    const [digits, setDigits] = useState(null);
    return (
      <ClockTimeEntry digits={digits} onChangeDigits={setDigits} currentText="17:15" hint="UTC" />
    );
  }

  test.each([
    [['9'], '00:09'],
    [['Backspace', '0'], '17:10'],
    [['Clear'], '––:––'],
    [['1', '7', '1'], 'UTC'],
    [['8', '7', '5'], 'Enter a time from 00:00 to 23:59'],
  ])('after the keys %j shows "%s"', async (keys, expectedText) => {
    renderWithTheme(<TimeEditor />);

    await pressKeys(keys);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a CG', () => {
  beforeEach(async () => {
    await renderAppWithHandbook();
    await openTab('CKL');
    await pressText('Takeoff CG / trim');
  });

  test.each([
    ['no pause', () => {}],
    ['a pause', () => advanceTime(PAUSE_MS)],
    ['a check', () => pressText('Pitch trim')],
    ['another tab', () => openTab('EMR').then(() => openTab('CKL'))],
  ])('of 27.5 is replaced by 31 after %s', async (_name, endTyping) => {
    await pressKeys('27.5');
    await endTyping();

    await pressKeys('31');

    expect(screen.getByText('31 %')).toBeOnTheScreen();
  });

  test('that is unfinished shows no range error', async () => {
    await pressKeys('2');

    expect(screen.getByText('Enter the CG')).toBeOnTheScreen();
  });

  test('that is unfinished continues after a pause', async () => {
    await pressKeys('2');
    await advanceTime(PAUSE_MS);

    await pressKeys('7');

    expect(screen.getByText('27 %')).toBeOnTheScreen();
  });
});
