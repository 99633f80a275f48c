import { shallowEqual } from 'react-redux';
import { MAX_ALTITUDE_COUNT } from '../../domain/altitude/approach.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { selectApproach, setColdInput } from './coldCorrectionSlice.js';
import { approachDeleted, approachSaved, selectSavedApproach } from './savedApproachesSlice.js';

export const editApproach = (changedFields) => (dispatch, getState) => {
  dispatch(
    setColdInput('approach', { ...selectApproach(getState()), ...changedFields, isEdited: true }),
  );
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

const replaceApproach = (approach) => (dispatch, getState) => {
  const isSameAerodrome = approach.elevationFeet === selectApproach(getState()).elevationFeet;
  if (!isSameAerodrome) dispatch(setColdInput('temperatureC', null));
  dispatch(setColdInput('approach', { isEdited: false, ...approach }));
};

/** The temperature stays only for another approach at the same elevation. */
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
