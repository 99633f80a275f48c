import { useState } from 'react';
import { useSelector } from 'react-redux';
import { NO_ANSWERS, selectImportReview } from '../../../store/roster/reviewSelectors.js';

// Without these answers a duty could be saved with only some of its sectors.
const ZONE_FAILURE_CODES = ['timeZoneMissing', 'airportUnknown'];

/** The result of selectImportReview for `source`, with the functions that answer its questions. */
export function useReview(source) {
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const review = useSelector((state) => selectImportReview(state, source, answers));
  const changeAnswers = (changes) => setAnswers({ ...answers, ...changes });
  const { codeMeanings, dismissedChecksums, dutyAnswers } = answers;
  const { unreadEvents = [], dismissedEvents = [], daysOff = [] } = review;

  return {
    ...review,
    unreadEvents,
    dismissedEvents,
    daysOff,
    needsZone: unreadEvents.some(({ failure }) => ZONE_FAILURE_CODES.includes(failure.code)),
    hasAnswers: answers !== NO_ANSWERS,
    assumeZone: (assumedZone) => changeAnswers({ assumedZone }),
    setReportLead: (reportLeadMinutes) => changeAnswers({ reportLeadMinutes }),
    defineCode: (code, type, hours = null) =>
      changeAnswers({ codeMeanings: [...codeMeanings, { code, type, hours }] }),
    dismissEvents: (events) =>
      changeAnswers({
        dismissedChecksums: [...dismissedChecksums, ...events.map(({ checksum }) => checksum)],
      }),
    includeDuty: ({ id }, isIncluded) =>
      changeAnswers({ dutyAnswers: { ...dutyAnswers, [id]: { ...dutyAnswers[id], isIncluded } } }),
    markPositioning({ id }, sector, isPositioning) {
      const positioningBySectorId = {
        ...dutyAnswers[id]?.positioningBySectorId,
        [sector.id]: isPositioning,
      };
      changeAnswers({
        dutyAnswers: { ...dutyAnswers, [id]: { ...dutyAnswers[id], positioningBySectorId } },
      });
    },
  };
}
