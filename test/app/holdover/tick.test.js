import { AppText } from '../../../components/AppText.js';
import { SECOND_MS } from '../../../domain/time/units.js';
import { advanceTime } from '../../support/renderApp.js';
import { renderRunningTimer } from './renderHoldover.js';

jest.mock('../../../components/AppText.js', () => ({
  AppText: jest.fn(jest.requireActual('../../../components/AppText.js').AppText),
}));

test('a tick renders no text outside the readout', async () => {
  await renderRunningTimer();
  AppText.mockClear();

  await advanceTime(SECOND_MS);

  expect(AppText.mock.calls.map(([{ children }]) => [children].flat().join(''))).toEqual([
    'To the lower limit',
    'Within holdover',
    '14:59',
    '15–30 min',
    'Expires in 29:59 · tap to mark a time',
  ]);
});

test('ticks write no file', async () => {
  const { services } = await renderRunningTimer();
  const writeFile = jest.spyOn(services.fileStorage, 'writeFile');

  await advanceTime(90 * SECOND_MS);

  expect(writeFile).not.toHaveBeenCalled();
});
