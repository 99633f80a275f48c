import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { CardSegment } from '../../components/CardSegment.js';
import { Prompt } from '../../components/Prompt.js';
import { ScreenFooter } from '../../components/ScreenFooter.js';
import { SectionLabel } from '../../components/SectionLabel.js';
import { TapGuard } from '../../components/TapGuard.js';
import { VirtualList } from '../../components/VirtualList.js';
import { SPACING } from '../../constants/layout.js';
import { editLine, listStepChoices, resolveFlag } from '../../domain/conversion/editRows.js';
import { useSheet } from '../../hooks/useSheet.js';
import { DocumentHeader } from './DocumentHeader.js';
import { DocumentSheet } from './DocumentSheet.js';
import { FlagQuestion } from './FlagQuestion.js';
import { FLAGS } from './flagTexts.js';
import { LineSheet } from './LineSheet.js';
import { ReviewLine } from './ReviewLine.js';
import { ReviewSummary } from './ReviewSummary.js';
import { SplitSheet } from './SplitSheet.js';
import { useReviewItems } from './useReviewItems.js';

export function ReviewView({
  draft: { rows, ranges, tabs },
  isResumed,
  onChangeRows,
  onMapColumns,
  onInstall,
}) {
  const {
    listRef,
    items,
    documents,
    scrollRequest,
    flaggedCount,
    countFlags,
    toggleDocument,
    showNextFlag,
  } = useReviewItems(rows);
  const documentSheet = useSheet();
  const lineSheet = useSheet();
  const splitSheet = useSheet();
  const settlePrompt = useSheet();
  const tapGuardKey = useMemo(() => [rows, scrollRequest], [rows, scrollRequest]);

  function answerFlag(row, code, { resolution, type }) {
    if (resolution === 'edit') lineSheet.open({ row, type });
    else if (resolution === 'columns') onMapColumns(ranges.find(({ id }) => id === row.rangeId));
    else if (resolution === 'step' && listStepChoices(row).length > 1) splitSheet.open(row);
    else onChangeRows(resolveFlag(rows, { code, resolution, rowId: row.id }));
  }

  const listBulkActions = (code) =>
    FLAGS[code].answers
      .filter(({ bulkLabel }) => bulkLabel)
      .map(({ bulkLabel, resolution }) => ({
        label: bulkLabel,
        onPress: () => onChangeRows(resolveFlag(rows, { code, resolution })),
      }));

  function renderCardContent({ type, document, isExpanded, row }) {
    if (type === 'header') {
      return (
        <DocumentHeader
          document={document}
          flaggedCount={document.flaggedRows.length}
          isExpanded={isExpanded}
          onToggle={() => toggleDocument(document.titleRow.id)}
          onOpenOptions={() => documentSheet.open(document.titleRow.id)}
        />
      );
    }
    const code = row.flags[0]?.code;
    return (
      <ReviewLine row={row} onEdit={() => lineSheet.open({ row })}>
        {code && (
          <FlagQuestion
            row={row}
            code={code}
            alikeCount={countFlags(code)}
            onAnswer={answerFlag}
            onSettleAll={settlePrompt.open}
          />
        )}
      </ReviewLine>
    );
  }

  const renderItem = ({ item, index }) =>
    item.type === 'category' ? (
      <SectionLabel style={styles.category}>{item.category}</SectionLabel>
    ) : (
      <CardSegment
        isFirst={item.type === 'header'}
        isLast={item.isLast}
        style={item.isLast && styles.lastSegment}
      >
        <TapGuard changeKey={index}>{renderCardContent(item)}</TapGuard>
      </CardSegment>
    );

  return (
    <>
      <TapGuard changeKey={tapGuardKey}>
        <VirtualList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          keyExtractor={({ key }) => key}
          getItemType={({ type, row }) => row?.type ?? type}
          ListHeaderComponent={
            <ReviewSummary rows={rows} flaggedCount={flaggedCount} isResumed={isResumed} />
          }
          contentContainerStyle={styles.list}
        />
      </TapGuard>
      <ScreenFooter>
        {flaggedCount > 0 ? (
          <Button label="Next line to check" onPress={showNextFlag} />
        ) : (
          <Button label="Install handbook" onPress={onInstall} />
        )}
      </ScreenFooter>
      {documentSheet.isOpen && (
        <DocumentSheet
          titleId={documentSheet.value}
          documents={documents}
          rows={rows}
          ranges={ranges}
          customTabs={tabs}
          onChangeRows={onChangeRows}
          onMapColumns={onMapColumns}
          onClose={documentSheet.close}
        />
      )}
      {lineSheet.isOpen && (
        <LineSheet
          {...lineSheet.value}
          rows={rows}
          onChangeRows={onChangeRows}
          onClose={lineSheet.close}
        />
      )}
      {splitSheet.isOpen && (
        <SplitSheet
          row={splitSheet.value}
          onSelect={(step) =>
            onChangeRows(editLine(rows, splitSheet.value.id, { ...step, type: 'step' }))
          }
          onClose={splitSheet.close}
        />
      )}
      {settlePrompt.isOpen && (
        <Prompt
          title={`Settle ${countFlags(settlePrompt.value)} lines at once?`}
          message={`${FLAGS[settlePrompt.value].message}.`}
          actions={listBulkActions(settlePrompt.value)}
          onClose={settlePrompt.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg },
  category: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  lastSegment: { marginBottom: SPACING.md },
});
