import { shallowEqual } from 'react-redux';
import { MAX_ALTITUDE_COUNT } from '../../domain/altitude/approach.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { selectApproach, selectTemperatureEntry, setColdInput } from './coldCorrectionSlice.js';
import { approachDeleted, approachSaved, selectSavedApproach } from './savedApproachesSlice.js';

const RECENT_ENTRY_MAX_AGE_MS = 10 * MINUTE_MS;

export const setAerodromeTemperature = (temperatureC) => (dispatch, getState) => {
  const { elevationFeet } = selectApproach(getState());
  dispatch(setColdInput('temperature', { temperatureC, elevationFeet }));
};

const editApproach = (changedFields) => (dispatch, getState) => {
  dispatch(
    setColdInput('approach', { ...selectApproach(getState()), ...changedFields, isEdited: true }),
  );
};

/** A temperature that was entered just before the first elevation belongs to that aerodrome. */
export const setAerodromeElevation = (elevationFeet) => (dispatch, getState) => {
  const previousFeet = selectApproach(getState()).elevationFeet;
  if (elevationFeet === previousFeet) return;
  const entry = previousFeet === null ? selectTemperatureEntry(getState()) : null;
  dispatch(editApproach({ elevationFeet }));
  if (entry && Math.abs(Date.now() - entry.enteredAt) <= RECENT_ENTRY_MAX_AGE_MS) {
    dispatch(setAerodromeTemperature(entry.value.temperatureC));
  }
};

/**
 * Either altitude may be null. `oldAltitude` is found by value, since the paired device can reorder
 * the list while it is being edited.
 */
export const replaceAltitude = (oldAltitude, newAltitude) => (dispatch, getState) => {
  const currentAltitudes = selectApproach(getState()).altitudes;
  const oldIndex = currentAltitudes.findIndex((altitude) => shallowEqual(altitude, oldAltitude));
  const altitudes = currentAltitudes
    .filter((_altitude, index) => index !== oldIndex)
    .concat(newAltitude ?? [])
    .sort((first, second) => second.feet - first.feet);
  if (altitudes.length <= MAX_ALTITUDE_COUNT) dispatch(editApproach({ altitudes }));
};

export const removeAltitude = (altitude) => (dispatch) => {
  dispatch(replaceAltitude(altitude, null));
  dispatch(noticeShown({ code: 'altitudeRemoved', undoAction: replaceAltitude(null, altitude) }));
};

const replaceApproach = (approach) => setColdInput('approach', { isEdited: false, ...approach });

export const openApproach = (approach) => (dispatch, getState) => {
  const previousApproach = selectApproach(getState());
  dispatch(replaceApproach(approach));
  if (previousApproach.isEdited) {
    dispatch(
      noticeShown({ code: 'approachReplaced', undoAction: replaceApproach(previousApproach) }),
    );
  }
};

export const saveApproach = (name) => (dispatch, getState) => {
  const { elevationFeet, altitudes } = selectApproach(getState());
  const approach = { name, elevationFeet, altitudes };
  const overwrittenApproach = selectSavedApproach(getState(), name);
  dispatch(approachSaved(approach));
  dispatch(replaceApproach(approach));
  const undoAction = overwrittenApproach && approachSaved(overwrittenApproach);
  dispatch(noticeShown({ code: 'approachSaved', name, undoAction }));
};

export const deleteApproach = (approach) => (dispatch) => {
  dispatch(approachDeleted(approach));
  dispatch(
    noticeShown({
      code: 'approachDeleted',
      name: approach.name,
      undoAction: approachSaved(approach),
    }),
  );
};
