import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { isAnswer } from '../../domain/checklist/checklistEntries.js';
import { isEntryStale } from '../../domain/checklist/entryAge.js';
import { parseKey } from '../../domain/checklist/entryKeys.js';
import { formatUtcDateTime } from '../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectCrewWork, selectEntry } from '../../store/checklist/checklistSelectors.js';
import { confirmSameFlight } from '../../store/checklist/checklistThunks.js';
import { resetDocument } from '../../store/checklist/resetThunks.js';
import { selectHeldEntries } from '../../store/sync/syncSlice.js';
import { NextSectorPrompt } from './NextSectorPrompt.js';

function selectStaleEntry(state, procedureId, now) {
  const sameFlightAt = selectEntry(state, 'sameFlight')?.enteredAt;
  const staleEntries = selectCrewWork(state)
    .filter(({ enteredAt }) => isEntryStale(enteredAt, { sameFlightAt, now }))
    .filter(({ key }) => !procedureId || parseKey(key).documentId === procedureId)
    .sort((first, second) => first.enteredAt - second.enteredAt);
  return staleEntries.find(isAnswer) ?? staleEntries[0];
}

/** Asks about the old checks of `procedureId`, or else about all of them and the CG. */
export function StaleChecksBanner({ procedureId, style }) {
  const dispatch = useDispatch();
  const now = useCurrentTime(MINUTE_MS);
  const staleEntry = useSelector((state) => selectStaleEntry(state, procedureId, now));
  // HeldResetBanner asks about the same checks.
  const hasHeldReset = useSelector(selectHeldEntries).length > 0;
  const resetPrompt = useSheet();
  if (!staleEntry || hasHeldReset) return null;

  const timeText = formatUtcDateTime(staleEntry.enteredAt);
  const texts = isAnswer(staleEntry)
    ? {
        title: 'Checks from an earlier flight?',
        message: `The first is from ${timeText}.`,
      }
    : { title: 'CG from an earlier flight?', message: `It was entered on ${timeText}.` };
  const resetAction = procedureId
    ? { label: 'Reset procedure', onPress: () => dispatch(resetDocument(procedureId)) }
    : { label: 'Reset checklists', onPress: resetPrompt.open };

  return (
    <>
      <Banner
        {...texts}
        actions={[
          resetAction,
          { label: 'Same flight', onPress: () => dispatch(confirmSameFlight()) },
        ]}
        style={style}
      />
      {resetPrompt.isOpen && <NextSectorPrompt onClose={resetPrompt.close} />}
    </>
  );
}
