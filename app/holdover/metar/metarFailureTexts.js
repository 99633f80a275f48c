const CURRENT_REPORT_MESSAGE = 'Paste the current report, or enter the weather that you see.';

export const METAR_FAILURE_TEXTS = {
  notMetar: {
    title: 'No METAR found',
    message:
      'Copy a report or type it here. It starts with the airport and the time, as in LOWW 090550Z.',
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
  metarTooOld: { title: 'This report is too old to use', message: CURRENT_REPORT_MESSAGE },
  metarSuperseded: { title: 'A newer report is already in use', message: CURRENT_REPORT_MESSAGE },
};
