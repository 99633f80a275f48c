import { moveReport } from '../../../domain/ftl/reportTimes.js';
import { followSenderReport } from '../../../domain/ftl/senderReport.js';
import { formatClockTime } from '../../../domain/time/formatTime.js';
import { chooseCrewType } from '../../../store/ftl/dutyThunks.js';
import { acceptDutyOffer } from '../../../store/share/offerThunks.js';
import { createNightDuty, createPeriods, parseUtc } from '../../domain/crewRest/fixtures.js';
import { buildDuty, buildDutyState, parseTime } from '../../fixtures/ftlDuties.js';
import { launchReceiver } from './receiveDuty.js';

// Four sectors from 08:00 have a limit of 20:00.
const buildPilotDuty = (fields) => buildDuty({ sectorTimes: [[], [], [], []], ...fields });
const buildCabinDuty = (flightCrewReportDifferenceMinutes) =>
  buildPilotDuty({ crewType: 'CC', report: '07:15', flightCrewReportDifferenceMinutes });

let receiver;

async function acceptAs(crewType, sharedDuty, ownDuty) {
  receiver = await launchReceiver(buildDutyState(ownDuty, { crewType }));
  receiver.acceptShare(sharedDuty);
}

const enterDifference = (flightCrewReportDifferenceMinutes) =>
  receiver.confirmDuty(
    followSenderReport(receiver.getDuty(), { flightCrewReportDifferenceMinutes }),
  );

const enterReport = (time) =>
  receiver.confirmDuty(moveReport(receiver.getDuty(), parseTime(time), 0));

function formatReportAndLimit() {
  receiver.confirmDuty();
  const { duty, limitAt } = receiver.getEvaluation();
  return `${formatClockTime(duty.reportAt)} ${formatClockTime(limitAt)}`;
}

describe('on a device without a role', () => {
  const augmentedDuty = createNightDuty({ restPlan: { periods: createPeriods() } });

  beforeEach(() => acceptAs(null, augmentedDuty));

  test('a duty cannot be accepted', () => {
    expect(receiver.listDuties()).toEqual([]);
  });

  test('cabin crew do not get the limit of the pilots’ rest', () => {
    receiver.dispatch(chooseCrewType('CC'));
    receiver.dispatch(acceptDutyOffer());
    receiver.confirmDuty();

    expect(receiver.getEvaluation().limitAt).toBe(parseUtc('09:30'));
  });
});

describe('for cabin crew with a pilot’s 08:00 duty', () => {
  beforeEach(() => acceptAs('CC', buildPilotDuty()));

  test('a difference of 45 minutes moves the report and not the limit', () => {
    enterDifference(45);

    expect(formatReportAndLimit()).toBe('07:15 20:00');
  });

  test('removing the difference moves the report back', () => {
    enterDifference(45);
    enterDifference(0);

    expect(formatReportAndLimit()).toBe('08:00 20:00');
  });

  test('an earlier report gives the difference', () => {
    enterReport('07:15');

    expect(formatReportAndLimit()).toBe('07:15 20:00');
  });

  test('an earlier report after the confirmation earns no credit', () => {
    receiver.confirmDuty();
    enterReport('07:15');

    expect(formatReportAndLimit()).toBe('07:15 19:15');
  });

  test('a later report reduces the difference', () => {
    enterDifference(45);
    enterReport('07:30');

    expect(formatReportAndLimit()).toBe('07:30 20:00');
  });

  test('the report follows that of the pilots in the next share', () => {
    enterDifference(45);
    receiver.acceptShare(buildPilotDuty({ report: '07:30' }));

    expect(formatReportAndLimit()).toBe('06:45 19:30');
  });
});

test('a difference moves a delayed report too', async () => {
  await acceptAs('CC', buildPilotDuty({ delay: { delayedReportAt: parseTime('09:00') } }));
  enterDifference(45);

  expect(formatReportAndLimit()).toBe('07:15 21:00');
});

describe('for a pilot with the cabin’s 07:15 duty', () => {
  test('the sender’s difference of 45 minutes gives the pilots’ report', async () => {
    await acceptAs('FC', buildCabinDuty(45));

    expect(formatReportAndLimit()).toBe('08:00 20:00');
  });

  test('a typed difference of 45 minutes gives the pilots’ report', async () => {
    await acceptAs('FC', buildCabinDuty(0));
    enterDifference(45);

    expect(formatReportAndLimit()).toBe('08:00 20:00');
  });

  test('a correction of the role restores the cabin’s report', async () => {
    await acceptAs('FC', buildCabinDuty(45));
    receiver.dispatch(chooseCrewType('CC'));

    expect(formatReportAndLimit()).toBe('07:15 20:00');
  });
});

test('a difference does not move a report that cabin crew have from cabin crew', async () => {
  await acceptAs('CC', buildCabinDuty(0));
  enterDifference(45);

  expect(formatReportAndLimit()).toBe('07:15 20:00');
});

test('an earlier report of the pilots reduces the credit of a typed cabin report', async () => {
  await acceptAs('CC', buildPilotDuty({ report: '07:30' }), buildCabinDuty(45));

  expect(formatReportAndLimit()).toBe('07:15 19:30');
});

test('a corrected report stays when the duty is shared again', async () => {
  await acceptAs('FC', buildPilotDuty());
  enterReport('07:30');
  receiver.acceptShare(buildPilotDuty({ report: '08:15' }));

  expect(formatReportAndLimit()).toBe('07:30 19:30');
});

test('an own report after the first shared off-blocks gives way to the sender’s', async () => {
  const sharedDuty = buildPilotDuty({ sectorTimes: [['09:00'], [], [], []] });
  await acceptAs('FC', sharedDuty, buildPilotDuty({ report: '09:30' }));

  expect(formatReportAndLimit()).toBe('08:00 20:00');
});
