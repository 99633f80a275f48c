import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../constants/layout.js';
import { PROCEDURE_TEXT_SCALES, TABLET_TEXT_SCALE } from '../../constants/typography.js';
import { TextScaleContext } from '../../context/TextScaleContext.js';
import { buildListRows } from '../../domain/documentLayout/buildListRows.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { useToggleList } from '../../hooks/useToggleList.js';
import { selectSettings } from '../../store/settings/settingsSlice.js';
import { CardSegment } from '../CardSegment.js';
import { SectionLabel } from '../SectionLabel.js';
import { BlockRow } from './BlockRow.js';
import { SectionFooter } from './checklist/SectionFooter.js';
import { SectionHeader } from './checklist/SectionHeader.js';
import { EndMarker } from './EndMarker.js';
import { ProcedureHeader } from './ProcedureHeader.js';

const END_LABELS = { OPS: 'End of data', OEB: 'End of bulletin' };
const DRAW_DISTANCE = 800;
const SCROLL_ANCHORING = { disabled: true };

const getRowKey = (row) => row.key;
const getRowType = (row) => row.block?.type ?? row.type;

/**
 * The document renderer: one card per document, virtualised by block. Cards collapse when
 * `onToggleDocument` is given. Each new `scrollRequest`, `{ documentId }`, scrolls to that card.
 */
export function DocumentList({
  documents,
  expandedIds,
  onToggleDocument,
  onContinue,
  scrollRequest,
}) {
  const listRef = useRef(null);
  const textSize = useSelector((state) => selectSettings(state).procedureTextSize);
  const textScale = PROCEDURE_TEXT_SCALES[textSize] * (useIsTablet() ? TABLET_TEXT_SCALE : 1);
  const [collapsedSectionKeys, toggleSection] = useToggleList();
  const rows = useMemo(
    () => buildListRows(documents, expandedIds, collapsedSectionKeys),
    [documents, expandedIds, collapsedSectionKeys],
  );

  const scrollToDocument = useEffectEvent((documentId) => {
    listRef.current.scrollToIndex({
      index: rows.findIndex((row) => row.document.id === documentId),
      animated: false,
    });
  });
  useEffect(() => {
    if (scrollRequest) scrollToDocument(scrollRequest.documentId);
  }, [scrollRequest]);

  function renderRow({ item: row }) {
    const { document } = row;
    const isChecklist = document.tab === 'CKL';
    const Header = isChecklist ? SectionHeader : ProcedureHeader;

    switch (row.type) {
      case 'category':
        return <SectionLabel style={styles.category}>{document.category}</SectionLabel>;
      case 'header':
        return (
          <Header
            key={row.key}
            document={document}
            isExpanded={row.isExpanded}
            onToggle={onToggleDocument && (() => onToggleDocument(document.id))}
          />
        );
      case 'footer':
        return (
          <CardSegment key={row.key} isLast style={[styles.body, styles.footer]}>
            {isChecklist ? (
              <SectionFooter
                document={document}
                nextDocument={row.nextDocument}
                onContinue={onContinue}
              />
            ) : (
              <EndMarker label={END_LABELS[document.tab] ?? 'End of procedure'} />
            )}
          </CardSegment>
        );
      default:
        return (
          <CardSegment style={styles.body}>
            <BlockRow row={row} onToggleSection={toggleSection} />
          </CardSegment>
        );
    }
  }

  return (
    <TextScaleContext value={textScale}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.list}
      />
    </TextScaleContext>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg },
  category: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  body: { paddingHorizontal: SPACING.lg },
  footer: { marginBottom: SPACING.md },
});
