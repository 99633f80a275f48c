import { StackActions, useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { StatusStrip } from '../../../components/StatusStrip.js';
import { TOOL_TAB_IDS } from '../../../constants/tabs.js';
import { selectStartedIds } from '../../../store/checklist/checklistSelectors.js';
import {
  selectProgress,
  selectStartedDocuments,
  selectTimers,
  selectUnfinishedProcedures,
} from '../../../store/checklist/progressSelectors.js';
import { selectCatalog } from '../../../store/handbook/handbookApi.js';
import { selectPeerName } from '../../../store/pairing/pairingSlice.js';
import {
  selectOpenProcedureId,
  selectPeerProcedureId,
} from '../../../store/procedures/openProcedureSlice.js';
import { selectIsExchanging } from '../../../store/sync/syncSlice.js';
import { AlertPermissionStrip } from './AlertPermissionStrip.js';
import { TimerStrip } from './TimerStrip.js';
import { UnfinishedStrip } from './UnfinishedStrip.js';

function selectPeerProcedure(state) {
  const procedureId = selectIsExchanging(state) && selectPeerProcedureId(state);
  if (!procedureId || procedureId === selectOpenProcedureId(state)) return undefined;
  return selectCatalog(state)?.documents.find(({ id }) => id === procedureId);
}

function selectFirstOpenItemId(state, documentId) {
  const document = selectStartedDocuments(state).find(({ id }) => id === documentId);
  if (!document) return undefined;
  const { skippedItemIds, nextItemId } = selectProgress(state, document);
  return [...skippedItemIds][0] ?? nextItemId;
}

/** Step timers on every tab; on handbook tabs also the procedures that are open elsewhere. */
export function ProcedureStrips({ activeTabId }) {
  const navigation = useNavigation();
  const store = useStore();
  const timers = useSelector(selectTimers);
  const openProcedureId = useSelector(selectOpenProcedureId);
  const peerProcedure = useSelector(selectPeerProcedure);
  const peerName = useSelector(selectPeerName);
  const unfinishedProcedures = useSelector(selectUnfinishedProcedures, shallowEqual);
  const unattendedProcedures = unfinishedProcedures.filter(
    ({ id }) => id !== openProcedureId && id !== peerProcedure?.id,
  );
  const isPeerProcedureInProgress =
    useSelector(selectStartedIds).includes(peerProcedure?.id) &&
    unfinishedProcedures.some(({ id }) => id === peerProcedure.id);
  const isHandbookTab = !TOOL_TAB_IDS.includes(activeTabId);

  function openDocument(documentId, itemId) {
    const initialItemId = itemId ?? selectFirstOpenItemId(store.getState(), documentId);
    navigation.dispatch(
      StackActions.push('Document', { documentIds: [documentId], initialItemId }),
    );
  }

  return (
    <>
      {timers.map((timer) => (
        <TimerStrip
          key={timer.itemId}
          timer={timer}
          isInView={timer.documentId === openProcedureId}
          onOpen={() => openDocument(timer.documentId, timer.itemId)}
        />
      ))}
      {isHandbookTab && peerProcedure && (
        <StatusStrip
          key={peerProcedure.id}
          icon="people"
          message={`${peerName} has ${peerProcedure.title} open`}
          actionLabel={isPeerProcedureInProgress ? 'Resume' : 'Open'}
          onPress={() => openDocument(peerProcedure.id)}
        />
      )}
      {isHandbookTab && unattendedProcedures.length > 0 && (
        <UnfinishedStrip procedures={unattendedProcedures} onResume={openDocument} />
      )}
      {activeTabId === 'CKL' && unfinishedProcedures.length === 0 && <AlertPermissionStrip />}
    </>
  );
}
