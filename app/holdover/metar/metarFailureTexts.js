export const METAR_FAILURE_TEXTS = {
  notMetar: {
    title: 'No METAR found',
    message:
      'Copy a report, or type at least its airport, time, visibility, weather and temperature: LOWW 090550Z 1200 -SN M04/M05',
  },
  tafNotMetar: {
    title: 'This is a TAF, not a METAR',
    message: 'Holdover times need the observed weather. Copy the METAR, or type it here.',
  },
  unreadableMetar: {
    title: 'This METAR has no usable values',
    message: 'It needs its visibility, weather and temperature groups.',
  },
  textTooLong: {
    title: 'The copied text is too long',
    message: 'Copy only the METAR, or type it here.',
  },
  metarTooOld: {
    title: 'This report is out of date',
    message:
      'Enter the current weather, or check that its temperature, visibility and weather still apply.',
  },
  metarSuperseded: {
    title: 'A newer report is already in use',
    message: 'Close this to keep it, or enter the weather that you see.',
  },
};
