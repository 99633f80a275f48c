import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { SPACING } from '../../constants/layout.js';
import { PROCEDURE_TEXT_SCALES, TABLET_TEXT_SCALE } from '../../constants/typography.js';
import { TextScaleContext } from '../../context/TextScaleContext.js';
import { addDeferralItems } from '../../domain/checklist/deferredItems.js';
import { isChecklist } from '../../domain/checklist/documentItems.js';
import { buildListRows, findLeadInIndex } from '../../domain/documentLayout/buildListRows.js';
import { useBulletinsById } from '../../hooks/useHandbook.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { useToggleList } from '../../hooks/useToggleList.js';
import {
  selectChecklistPosition,
  selectDeferredGroupsById,
} from '../../store/checklist/progressSelectors.js';
import { selectSettings } from '../../store/settings/settingsSlice.js';
import { TapGuard } from '../TapGuard.js';
import { VirtualList } from '../VirtualList.js';
import { ChecklistFollower } from './checklist/ChecklistFollower.js';
import { DocumentRow } from './DocumentRow.js';
import { PinnedHeader } from './PinnedHeader.js';
import { useDocumentScroll } from './useDocumentScroll.js';
import { useMatchRowIndex } from './useMatchRowIndex.js';
import { useOpenProcedure } from './useOpenProcedure.js';

const DRAW_DISTANCE = 400;

const getRowKey = (row) => row.key;
const getRowType = (row) => row.block?.type ?? row.type;

function useListRows(documents, expandedIds, collapsedSectionKeys) {
  const bulletinsById = useBulletinsById(documents);
  const deferredGroupsById = useSelector((state) =>
    isChecklist(documents[0]) ? selectDeferredGroupsById(state) : null,
  );
  const runnableDocuments = useMemo(() => documents.map(addDeferralItems), [documents]);
  return useMemo(
    () =>
      buildListRows(runnableDocuments, {
        expandedIds,
        collapsedSectionKeys,
        bulletinsById,
        deferredGroupsById,
      }),
    [runnableDocuments, expandedIds, collapsedSectionKeys, bulletinsById, deferredGroupsById],
  );
}

/**
 * The document renderer: one card per document, virtualised by block.
 *
 * - Cards collapse when `onToggleDocument` is given, and omit their title without `hasTitles`.
 * - With `isAnnounced`, the procedure being read counts as open, also for the paired device.
 * - Each new `scrollRequest`, `{ documentId }`, scrolls to that card.
 * - The list opens at `initialItemId`. With `followsChecklist` it opens at the checklist in
 *   progress, and keeps that in view.
 */
export function DocumentList({
  documents,
  expandedIds,
  hasTitles = true,
  isAnnounced = true,
  followsChecklist = false,
  footer,
  onToggleDocument,
  onContinue,
  scrollRequest,
  initialItemId,
}) {
  const store = useStore();
  const textSize = useSelector((state) => selectSettings(state).procedureTextSize);
  const textScale = PROCEDURE_TEXT_SCALES[textSize] * (useIsTablet() ? TABLET_TEXT_SCALE : 1);
  const [collapsedSectionKeys, toggleSection] = useToggleList();
  const rows = useListRows(documents, expandedIds, collapsedSectionKeys);
  const scroll = useDocumentScroll(rows, scrollRequest);
  useOpenProcedure(isAnnounced ? scroll.openDocument : null);

  const matchRowIndex = useMatchRowIndex(rows);
  const [initialPosition] = useState(() =>
    followsChecklist
      ? selectChecklistPosition(store.getState(), documents)
      : initialItemId && { documentId: documents[0].id, itemId: initialItemId },
  );

  function toggleDocument(documentId) {
    scroll.recordToggle(documentId);
    onToggleDocument(documentId);
  }

  const renderItem = ({ item: row }) => (
    <View onStartShouldSetResponderCapture={() => scroll.recordTouch(row.document.id)}>
      <TapGuard changeKey={scroll.moveCounts[row.key]}>
        <DocumentRow
          row={row}
          hasTitle={hasTitles}
          onToggleDocument={onToggleDocument && toggleDocument}
          onToggleSection={toggleSection}
          onContinue={onContinue}
        />
      </TapGuard>
    </View>
  );

  return (
    <View style={styles.container}>
      <TextScaleContext value={textScale}>
        <TapGuard changeKey={scroll.jumpKey}>
          <VirtualList
            {...scroll.listProps}
            data={rows}
            renderItem={renderItem}
            keyExtractor={getRowKey}
            getItemType={getRowType}
            initialScrollIndex={
              initialPosition ? findLeadInIndex(rows, initialPosition) : matchRowIndex
            }
            drawDistance={DRAW_DISTANCE}
            ListFooterComponent={footer}
            contentContainerStyle={{
              paddingHorizontal: SPACING.lg,
              paddingBottom: scroll.paddingBottom,
            }}
          />
        </TapGuard>
      </TextScaleContext>
      {hasTitles && scroll.pinnedDocument && <PinnedHeader document={scroll.pinnedDocument} />}
      {followsChecklist && <ChecklistFollower checklists={documents} rows={rows} scroll={scroll} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
