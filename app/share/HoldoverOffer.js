import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { evaluateInputs } from '../../domain/holdover/evaluateInputs.js';
import { loadGuidelines } from '../../domain/holdover/guidelines.js';
import {
  createSharedTimer,
  getLimitInstants,
  hasHoldoverTime,
  isTimerExpired,
  isTimerLonger,
} from '../../domain/holdover/timer.js';
import {
  isHoldoverOfferExpired,
  OFFER_MAX_AGE_MINUTES,
} from '../../domain/share/holdoverPayload.js';
import { formatUtcTime } from '../../domain/time/formatTime.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { selectHoldoverTimer } from '../../store/holdover/holdoverSlice.js';
import { formatTableName } from '../holdover/holdoverTexts.js';
import { listConditionRows, listTimerRows } from './holdoverRows.js';
import { SummaryList } from './SummaryList.js';

function describeOwnTimer(timer, now) {
  const startText = `Yours began at ${formatUtcTime(timer.startAt)}`;
  if (!hasHoldoverTime(timer)) return `${startText} and has no holdover time.`;
  const verb = isTimerExpired(timer, now) ? 'expired' : 'expires';
  return `${startText} and ${verb} at ${formatUtcTime(getLimitInstants(timer).expiresAt)}.`;
}

function ReplacedTimerBanner({ ownTimer, offeredTimer, now }) {
  const message = describeOwnTimer(ownTimer, now);
  if (!offeredTimer) return <Banner title="Stops your timer" message={message} />;

  const title = isTimerLonger(offeredTimer, ownTimer)
    ? 'Replaces your timer with a longer one'
    : 'Replaces your timer';
  return <Banner title={title} message={message} />;
}

/** A received timer and its conditions, below what accepting them replaces. */
export function HoldoverOffer({ offer }) {
  const now = useCurrentTime(SECOND_MS);
  const ownTimer = useSelector(selectHoldoverTimer);
  const guidelines = loadGuidelines(offer.inputs.authority);
  const offeredTimer =
    offer.timer && createSharedTimer(offer.timer, evaluateInputs(offer.inputs), now);

  if (isHoldoverOfferExpired(offer, now)) {
    return (
      <Banner
        title="Too old to use"
        message={`This arrived over ${OFFER_MAX_AGE_MINUTES} minutes ago and the weather may have changed. Dismiss it and ask for it again.`}
      />
    );
  }

  return (
    <>
      {ownTimer && (
        <ReplacedTimerBanner ownTimer={ownTimer} offeredTimer={offeredTimer} now={now} />
      )}
      {offeredTimer && <SummaryList title="Timer" rows={listTimerRows(offeredTimer, now)} />}
      <SummaryList
        title={`Conditions · ${formatTableName(guidelines)}`}
        rows={listConditionRows(offer, now)}
      />
    </>
  );
}
