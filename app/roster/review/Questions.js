import { findAirportZone } from '../../../domain/ftl/rules/locations.js';
import { CarrierQuestion, listCarriers } from './carrierQuestions.js';
import {
  CodeQuestion,
  HoursQuestion,
  MissingSectorQuestion,
  OtherEventsQuestion,
  UnreadableQuestion,
} from './eventQuestions.js';
import { groupIntoSections } from './groupIntoSections.js';
import { AirportQuestion, ReportQuestion, ZoneQuestion } from './timeQuestions.js';

// The next ones appear as these are answered.
const MAX_SHOWN_QUESTION_COUNT = 5;

/** The open questions of `review`, the most urgent first, each as `{ key, Component, ...props }`. */
export function listQuestions(review) {
  const { unreadEvents, entries, airportTimeZones } = review;
  const listEvents = (code) => unreadEvents.filter(({ failure }) => failure.code === code);
  const askAbout = (code, Component, getGroup = () => '') =>
    groupIntoSections(listEvents(code), getGroup).map(({ key, data }) => ({
      key: `${code} ${key}`,
      Component,
      events: data,
    }));
  const getActivityCode = ({ failure }) => failure.activityCode;

  const duties = entries
    .filter(({ rostered, change }) => rostered && change !== 'leftOut')
    .map(({ duty }) => duty);
  const airportCodes = new Set([
    ...listEvents('airportUnknown').map(({ failure }) => failure.airportCode),
    ...duties.flatMap(({ sectors }) => sectors.flatMap(({ from, to }) => [from, to])),
  ]);
  const unknownAirportCodes = [...airportCodes].filter(
    (code) => code && !findAirportZone(code, airportTimeZones),
  );
  const dutyCount = duties.filter(({ reportAt }) => reportAt === null).length;

  return [
    ...askAbout('timeZoneMissing', ZoneQuestion),
    ...unknownAirportCodes.map((airportCode) => ({
      key: airportCode,
      Component: AirportQuestion,
      airportCode,
    })),
    ...(dutyCount > 0 ? [{ key: 'report', Component: ReportQuestion, dutyCount }] : []),
    ...(listCarriers(review, null).length > 0
      ? [{ key: 'carriers', Component: CarrierQuestion }]
      : []),
    ...askAbout('hoursMissing', HoursQuestion, getActivityCode),
    ...askAbout('eventUnreadable', UnreadableQuestion),
    ...askAbout('codeUnknown', CodeQuestion, getActivityCode),
    ...askAbout('sectorMissing', MissingSectorQuestion),
    ...askAbout('eventUnknown', OtherEventsQuestion),
  ];
}

export function Questions({ questions, review }) {
  return questions
    .slice(0, MAX_SHOWN_QUESTION_COUNT)
    .map(({ key, Component, ...props }) => <Component key={key} review={review} {...props} />);
}
