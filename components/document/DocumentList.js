import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { TapGuard } from '../TapGuard.js';
import { BlockRow } from './BlockRow.js';
import { PinnedSectionHeader } from './checklist/PinnedSectionHeader.js';
import { SectionFooter } from './checklist/SectionFooter.js';
import { SectionHeader } from './checklist/SectionHeader.js';
import { EndMarker } from './EndMarker.js';
import { ProcedureHeader } from './ProcedureHeader.js';
import { RevisionBar } from './RevisionBar.js';
import { useDocumentScroll } from './useDocumentScroll.js';
import { useMatchRowIndex } from './useMatchRowIndex.js';

const END_LABELS = { OPS: 'End of data', OEB: 'End of bulletin' };
const DRAW_DISTANCE = 400;

const getRowKey = (row) => row.key;
const getRowType = (row) => row.block?.type ?? row.type;

// The row above an action often holds its condition or caution.
const findContextRowIndex = (rows, itemId) =>
  Math.max(0, rows.findIndex((row) => row.block?.itemId === itemId) - 1);

/**
 * The document renderer: one card per document, virtualised by block. Cards collapse when
 * `onToggleDocument` is given. Each new `scrollRequest`, `{ documentId }`, scrolls to that card.
 * With `initialItemId` the list opens at that action.
 */
export function DocumentList({
  documents,
  expandedIds,
  onToggleDocument,
  onContinue,
  scrollRequest,
  initialItemId,
}) {
  const textSize = useSelector((state) => selectSettings(state).procedureTextSize);
  const textScale = PROCEDURE_TEXT_SCALES[textSize] * (useIsTablet() ? TABLET_TEXT_SCALE : 1);
  const [collapsedSectionKeys, toggleSection] = useToggleList();
  const rows = useMemo(
    () => buildListRows(documents, expandedIds, collapsedSectionKeys),
    [documents, expandedIds, collapsedSectionKeys],
  );
  const { scrolledDocument, jumpCount, listProps } = useDocumentScroll(rows, scrollRequest);
  const matchRowIndex = useMatchRowIndex(rows);

  function renderRow(row) {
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
            {row.block.isRevised && <RevisionBar />}
            <BlockRow row={row} onToggleSection={toggleSection} />
          </CardSegment>
        );
    }
  }

  return (
    <View style={styles.container}>
      <TextScaleContext value={textScale}>
        <TapGuard changeKey={jumpCount}>
          <FlashList
            {...listProps}
            data={rows}
            renderItem={({ item, index }) => (
              <TapGuard changeKey={index}>{renderRow(item)}</TapGuard>
            )}
            keyExtractor={getRowKey}
            getItemType={getRowType}
            initialScrollIndex={
              initialItemId ? findContextRowIndex(rows, initialItemId) : matchRowIndex
            }
            drawDistance={DRAW_DISTANCE}
            contentContainerStyle={styles.list}
          />
        </TapGuard>
      </TextScaleContext>
      {scrolledDocument?.tab === 'CKL' && <PinnedSectionHeader section={scrolledDocument} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  list: { paddingHorizontal: SPACING.lg },
  category: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  body: { paddingHorizontal: SPACING.lg },
  footer: { marginBottom: SPACING.md },
});
