import { useState } from 'react';
import { NO_ANSWERS, reviewImport } from '../../../store/roster/reviewImport.js';
import { useSourceCheck } from '../useSourceCheck.js';

// Without these answers a duty could be saved with only some of its sectors.
const ZONE_FAILURE_CODES = ['timeZoneMissing', 'airportUnknown'];

/**
 * The result of reviewImport for `source`, once it `isReady`, with the functions that answer its
 * questions. `failure` and `isOutdated` are those of useSourceCheck.
 */
export function useReview(source) {
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const { result: review, failure, isOutdated } = useSourceCheck(reviewImport, source, answers);
  const changeAnswers = (changes) => setAnswers({ ...answers, ...changes });
  const { carrierMeanings, codeMeanings, dismissedChecksums, dutyAnswers } = answers;
  const { unreadEvents = [], dismissedEvents = [], daysOff = [], carriers = [] } = review ?? {};

  return {
    ...review,
    isReady: Boolean(review),
    failure,
    isOutdated,
    unreadEvents,
    dismissedEvents,
    daysOff,
    carriers,
    needsZone: unreadEvents.some((event) => ZONE_FAILURE_CODES.includes(event.failure.code)),
    hasAnswers: answers !== NO_ANSWERS,
    removesAbsentTotals: answers.removesAbsentTotals,
    setRemovesAbsentTotals: (removesAbsentTotals) => changeAnswers({ removesAbsentTotals }),
    assumeZone: (assumedZone) => changeAnswers({ assumedZone }),
    setReportLead: (reportLeadMinutes) => changeAnswers({ reportLeadMinutes }),
    defineCode: (code, type, hours = null) =>
      changeAnswers({ codeMeanings: [...codeMeanings, { code, type, hours }] }),
    defineCarriers(positioningCarriers) {
      const meanings = carriers.map(({ carrier }) => ({
        carrier,
        isPositioning: positioningCarriers.includes(carrier),
      }));
      changeAnswers({ carrierMeanings: [...carrierMeanings, ...meanings] });
    },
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
