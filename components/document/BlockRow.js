import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useTheme, DimmedTheme } from '../../context/ThemeProvider.js';
import { selectProgress } from '../../store/checklist/progressSelectors.js';
import { ErrorBoundary } from '../ErrorBoundary.js';
import { ActionBlockHeading } from './blocks/ActionBlockHeading.js';
import { ActionRow } from './blocks/ActionRow.js';
import { CalloutBlock } from './blocks/CalloutBlock.js';
import { ConditionHeading } from './blocks/ConditionHeading.js';
import { DeferredGroupHeading, DeferredHeading } from './blocks/DeferredHeadings.js';
import { EcamBlock } from './blocks/EcamBlock.js';
import { ImageBlock } from './blocks/ImageBlock.js';
import { ListLine } from './blocks/ListLine.js';
import { SectionHeading } from './blocks/SectionHeading.js';
import { TableBlock } from './blocks/TableBlock.js';
import { TextBlock } from './blocks/TextBlock.js';
import { UnreadableBlock } from './blocks/UnreadableBlock.js';
import { TrimCalculator } from './checklist/TrimCalculator.js';

const BLOCK_COMPONENTS = {
  text: TextBlock,
  warning: CalloutBlock,
  caution: CalloutBlock,
  note: CalloutBlock,
  ecamRef: EcamBlock,
  section: SectionHeading,
  actionBlock: ActionBlockHeading,
  condition: ConditionHeading,
  deferred: DeferredHeading,
  deferredGroup: DeferredGroupHeading,
  action: ActionRow,
  listLine: ListLine,
  tablePage: TableBlock,
  image: ImageBlock,
  trimCalculator: TrimCalculator,
  unreadable: UnreadableBlock,
};

const EXCLUDING_STATUSES = ['no', 'notApplicable'];

// Draws this row's part of each enclosing condition rail, and box of memory or deferred items.
function Frames({ frames: [frame, ...innerFrames], isExcluded, children }) {
  const { colors } = useTheme();
  if (!frame) return children;

  const isActiveDeferral =
    frame.type === 'deferred' &&
    (!isExcluded || innerFrames.some(({ type }) => type === 'condition'));
  const frameStyle =
    frame.type === 'condition'
      ? [styles.condition, { borderColor: colors.dotLeader }]
      : [
          styles.box,
          frame.isFirst && styles.boxTop,
          frame.isLast && styles.boxBottom,
          { borderColor: isActiveDeferral ? colors.caution : colors.textSecondary },
        ];
  return (
    <View style={frameStyle}>
      <Frames frames={innerFrames} isExcluded={isExcluded}>
        {children}
      </Frames>
    </View>
  );
}

/** Renders one row of flattenDocument. */
export const BlockRow = memo(function BlockRowContent({ row, onToggleSection }) {
  const { key, document, block, frames, conditionId, isExpanded } = row;
  const isExcluded = useSelector(
    (state) =>
      Boolean(conditionId) &&
      EXCLUDING_STATUSES.includes(selectProgress(state, document).statusByItemId.get(conditionId)),
  );
  const Block = BLOCK_COMPONENTS[block.type];

  return (
    <Frames frames={frames} isExcluded={isExcluded}>
      {/* The key keeps a recycled cell from inheriting another block's scroll offset or state. */}
      <ErrorBoundary key={key} fallback={<UnreadableBlock />}>
        <DimmedTheme isDimmed={isExcluded}>
          <Block
            document={document}
            block={block}
            isExpanded={isExpanded}
            onToggle={() => onToggleSection(key)}
          />
        </DimmedTheme>
      </ErrorBoundary>
    </Frames>
  );
});

const styles = StyleSheet.create({
  condition: { marginLeft: SPACING.xs, paddingLeft: SPACING.md + 2, borderLeftWidth: 2 },
  box: {
    marginHorizontal: -SPACING.md,
    paddingHorizontal: SPACING.md - 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  boxTop: {
    marginTop: 6,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
  },
  boxBottom: {
    marginBottom: 6,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
  },
});
