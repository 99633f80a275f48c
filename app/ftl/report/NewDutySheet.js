import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createDuty } from '../../../domain/ftl/createDuty.js';
import { dutySettingsChanged, selectDutyPresets } from '../../../store/ftl/dutySlice.js';
import { startDuty } from '../../../store/ftl/dutyThunks.js';
import { useHomeBaseTimeZone } from '../entry/useHomeBaseSetting.js';
import { getDeviceOffsetMinutes } from '../getDeviceOffsetMinutes.js';
import { useCloseDutyPrompt } from '../history/useCloseDutyPrompt.js';
import { ReportSheet } from './ReportSheet.js';

/** Asks what to do with the current duty, if there is one, and then opens an empty report. */
export function NewDutySheet({ onClose }) {
  const dispatch = useDispatch();
  const presets = useSelector(selectDutyPresets);
  const homeBaseTimeZone = useHomeBaseTimeZone();
  const prompt = useCloseDutyPrompt();
  const [initialDuty] = useState(() =>
    createDuty({
      ...presets,
      id: nanoid(),
      reportAt: Date.now(),
      localOffsetMinutes: getDeviceOffsetMinutes(),
    }),
  );

  function handleSave(duty) {
    // Storing the preset keeps the home base from following the device into another zone.
    dispatch(dutySettingsChanged({ homeBaseTimeZone }));
    dispatch(startDuty(duty));
  }

  return (
    <ReportSheet
      isNew
      initialDuty={initialDuty}
      prompt={prompt && { ...prompt, onCancel: onClose }}
      onSave={handleSave}
      onClose={onClose}
    />
  );
}
