import { configureStore } from '@reduxjs/toolkit';
import {
  altitudeInputChanged,
  altitudeSlice,
  selectAltitudeInputChanges,
  selectAltitudeInputs,
} from '../../../store/altitude/altitudeSlice.js';
import { setAltitudeInput } from '../../../store/altitude/altitudeThunks.js';
import { peersSlice } from '../../../store/peers/peersSlice.js';

function reduceActions(...actions) {
  const store = configureStore({
    reducer: {
      altitude: altitudeSlice.reducer,
      peers: peersSlice.reducer,
      settings: () => ({ deviceId: 'captain' }),
    },
  });
  actions.forEach((action) => store.dispatch(action));
  return store.getState();
}

const receiveQnh = (value, updatedAt) =>
  altitudeInputChanged({ name: 'qnhHpa', value, updatedAt, updatedBy: 'first-officer' });

test('lists only edited inputs as changes', () => {
  const state = reduceActions(setAltitudeInput('scale', 'metric'));

  expect(selectAltitudeInputChanges(state)).toEqual([
    { name: 'scale', value: 'metric', updatedAt: expect.any(Number), updatedBy: 'captain' },
  ]);
});

test('ignores a change that is older than the stored one', () => {
  const state = reduceActions(receiveQnh(1003, 20), receiveQnh(990, 10));

  expect(selectAltitudeInputs(state).qnhHpa).toBe(1003);
});

test('applies a local edit after a change from a device whose clock is ahead', () => {
  const state = reduceActions(
    receiveQnh(990, Date.now() + 60_000),
    setAltitudeInput('qnhHpa', 1003),
  );

  expect(selectAltitudeInputs(state).qnhHpa).toBe(1003);
});
