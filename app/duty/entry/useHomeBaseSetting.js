import { useDispatch, useSelector } from 'react-redux';
import { dutySettingsChanged, selectHomeBaseOffsetMinutes } from '../../../store/duty/dutySlice.js';
import { getDeviceOffsetMinutes } from '../getDeviceOffsetMinutes.js';
import { UTC_OFFSET_OPTIONS } from './utcOffsetOptions.js';

/** The `title`, `options`, `value` and `onChange` of the home base zone, preset from the device. */
export function useHomeBaseSetting() {
  const dispatch = useDispatch();
  return {
    title: 'Home base zone',
    options: UTC_OFFSET_OPTIONS,
    value: useSelector(selectHomeBaseOffsetMinutes) ?? getDeviceOffsetMinutes(),
    onChange: (homeBaseOffsetMinutes) =>
      dispatch(dutySettingsChanged({ homeBaseOffsetMinutes, isHomeBaseConfirmed: true })),
  };
}
