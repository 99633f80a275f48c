import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { ErrorBoundary } from '../ErrorBoundary.js';
import { ActionBlockHeading } from './blocks/ActionBlockHeading.js';
import { ActionRow } from './blocks/ActionRow.js';
import { CalloutBlock } from './blocks/CalloutBlock.js';
import { ConditionHeading } from './blocks/ConditionHeading.js';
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
  action: ActionRow,
  listLine: ListLine,
  tablePage: TableBlock,
  image: ImageBlock,
  trimCalculator: TrimCalculator,
  unreadable: UnreadableBlock,
};

// Draws this row's part of each enclosing condition rail and memory item box.
function Frames({ frames: [frame, ...innerFrames], children }) {
  const { colors } = useTheme();
  if (!frame) return children;

  const frameStyle =
    frame.type === 'condition'
      ? [styles.condition, { borderColor: colors.dotLeader }]
      : [
          styles.memory,
          frame.isFirst && styles.memoryTop,
          frame.isLast && styles.memoryBottom,
          { borderColor: colors.textSecondary },
        ];
  return (
    <View style={frameStyle}>
      <Frames frames={innerFrames}>{children}</Frames>
    </View>
  );
}

/** Renders one row of flattenDocument. */
export const BlockRow = memo(function BlockRowContent({ row, onToggleSection }) {
  const { key, document, block, frames, isExpanded } = row;
  const Block = BLOCK_COMPONENTS[block.type];

  return (
    <Frames frames={frames}>
      {/* The key keeps a recycled cell from inheriting another block's scroll offset or state. */}
      <ErrorBoundary key={key} fallback={<UnreadableBlock />}>
        <Block
          document={document}
          block={block}
          isExpanded={isExpanded}
          onToggle={() => onToggleSection(key)}
        />
      </ErrorBoundary>
    </Frames>
  );
});

const styles = StyleSheet.create({
  condition: { marginLeft: SPACING.xs, paddingLeft: SPACING.md + 2, borderLeftWidth: 2 },
  memory: {
    marginHorizontal: -SPACING.md,
    paddingHorizontal: SPACING.md - 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  memoryTop: {
    marginTop: 6,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
  },
  memoryBottom: {
    marginBottom: 6,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
  },
});
