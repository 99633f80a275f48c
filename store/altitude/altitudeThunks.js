import { createStamp } from '../../domain/sync/lastWriteWins.js';
import { getSharedTime } from '../peers/peersSlice.js';
import { selectDeviceId } from '../settings/settingsSlice.js';
import { altitudeInputChanged, selectAltitudeInputChanges } from './altitudeSlice.js';

export const setAltitudeInput = (name, value) => (dispatch, getState) => {
  const changes = selectAltitudeInputChanges(getState());
  const latestUpdatedAt = Math.max(0, ...changes.map((change) => change.updatedAt));
  const stamp = createStamp(selectDeviceId(getState()), getSharedTime(getState()), latestUpdatedAt);
  dispatch(altitudeInputChanged({ name, value, ...stamp }));
};
