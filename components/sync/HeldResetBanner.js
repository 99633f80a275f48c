import { useDispatch, useSelector } from 'react-redux';
import { countCrewWork } from '../../domain/checklist/checklistEntries.js';
import { formatUtcDateTime } from '../../domain/time/formatTime.js';
import { selectResetTitle } from '../../store/checklist/checklistSelectors.js';
import {
  acceptResets,
  declineResets,
  selectEntriesToClear,
} from '../../store/checklist/resetThunks.js';
import { selectPeerName } from '../../store/pairing/pairingSlice.js';
import { selectHeldEntries, selectIsPeerReviewing } from '../../store/sync/syncSlice.js';
import { Banner } from '../Banner.js';
import { formatCrewWork } from './syncTexts.js';

function ResetQuestion({ resets, peerName, style }) {
  const dispatch = useDispatch();
  const workText = useSelector((state) =>
    formatCrewWork(countCrewWork(selectEntriesToClear(state, resets))),
  );
  const title = useSelector((state) => selectResetTitle(state, resets)) ?? 'its checklists';

  return (
    <Banner
      title={`Clear ${workText}?`}
      message={`${peerName} reset ${title} without a link on ${formatUtcDateTime(resets.at(-1).enteredAt)}.`}
      actions={[
        { label: 'Keep mine', onPress: () => dispatch(declineResets(resets)) },
        { label: 'Reset here too', onPress: () => dispatch(acceptResets(resets)) },
      ]}
      style={style}
    />
  );
}

/** Asks about a reset that the paired device made without a link, or says that it is asking. */
export function HeldResetBanner({ style }) {
  const resets = useSelector(selectHeldEntries);
  const isPeerReviewing = useSelector(selectIsPeerReviewing);
  const peerName = useSelector(selectPeerName);

  if (resets.length > 0) return <ResetQuestion resets={resets} peerName={peerName} style={style} />;
  if (!isPeerReviewing) return null;
  return (
    <Banner
      title={`Waiting for ${peerName}`}
      message="Your reset would clear checks on that device. Answer the question there."
      style={style}
    />
  );
}
