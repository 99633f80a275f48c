import { useDispatch, useSelector } from 'react-redux';
import { ErrorBoundary } from '../../components/ErrorBoundary.js';
import { StatusStrip } from '../../components/StatusStrip.js';
import { selectHasWriteError } from '../../store/persistence/persistenceSlice.js';
import { flushState } from '../../store/persistence/persistenceThunks.js';
import { HoldoverStrip } from '../holdover/HoldoverStrip.js';
import { UpdateStrip } from '../server/UpdateStrip.js';
import { OfferStrips } from '../share/OfferStrips.js';
import { NoticeStrip } from './NoticeStrip.js';

/** The slim bars between the screen and the tab bar. An error in one must not affect the tabs. */
export function StatusStrips({ activeTabId }) {
  const dispatch = useDispatch();
  const hasWriteError = useSelector(selectHasWriteError);

  return (
    <ErrorBoundary fallback={null}>
      <NoticeStrip />
      {hasWriteError && (
        <StatusStrip
          tone="caution"
          message="Changes are not saved. Free some storage and keep the app open."
          actionLabel="Retry"
          onPress={() => dispatch(flushState())}
        />
      )}
      <UpdateStrip activeTabId={activeTabId} />
      <OfferStrips activeTabId={activeTabId} />
      <HoldoverStrip activeTabId={activeTabId} />
    </ErrorBoundary>
  );
}
