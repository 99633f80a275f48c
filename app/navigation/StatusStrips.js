import { ErrorBoundary } from '../../components/ErrorBoundary.js';
import { HoldoverStrip } from '../holdover/HoldoverStrip.js';
import { HoldoverUndoPrompt } from '../holdover/HoldoverUndoPrompt.js';
import { ProcedureStrips } from '../procedures/strips/ProcedureStrips.js';
import { RosterStrip } from '../roster/RosterStrip.js';
import { UpdateStrip } from '../server/UpdateStrip.js';
import { OfferStrips } from '../share/OfferStrips.js';
import { StorageStrips } from '../shell/StorageStrips.js';
import { NoticeStrip } from './NoticeStrip.js';

/** The slim bars between the screen and the tab bar. An error in one must not affect the tabs. */
export function StatusStrips({ activeTabId }) {
  return (
    <ErrorBoundary fallback={null}>
      <NoticeStrip />
      <StorageStrips />
      <UpdateStrip activeTabId={activeTabId} />
      <RosterStrip activeTabId={activeTabId} />
      <OfferStrips activeTabId={activeTabId} />
      <HoldoverStrip activeTabId={activeTabId} />
      <HoldoverUndoPrompt />
      <ProcedureStrips activeTabId={activeTabId} />
    </ErrorBoundary>
  );
}
