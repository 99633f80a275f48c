import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon } from '../../components/Icon.js';
import { IconTile } from '../../components/IconTile.js';
import { TONES } from '../../constants/colors.js';
import { SPACING } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { useIsPortraitTablet, useIsTablet } from '../../hooks/useIsTablet.js';

const ITEM_INDEXES = [0, 1, 2, 3];
const CHECKED_ITEM_COUNT = 2;
const LINE_WIDTH = 4;

/** A device that shows a checklist. Its dimensions are multiples of `unit`, in dp. */
function Device({ unit, checkedCount }) {
  const { colors } = useTheme();
  const frameStyle = {
    width: 16 * unit,
    height: 22 * unit,
    padding: 1.5 * unit,
    borderWidth: unit / 2,
    borderRadius: 2 * unit,
    borderColor: colors.dotLeader,
    backgroundColor: colors.background,
  };
  const textStyle = { flex: 1, height: unit, borderRadius: unit, backgroundColor: colors.border };

  return (
    <View style={[styles.device, frameStyle]}>
      {ITEM_INDEXES.map((index) => (
        <View key={index} style={[styles.item, { gap: unit }]}>
          <Icon
            name={index < checkedCount ? 'checkmark-circle' : 'ellipse-outline'}
            color={index < checkedCount ? 'success' : 'dotLeader'}
            size={3 * unit}
          />
          <View style={textStyle} />
        </View>
      ))}
    </View>
  );
}

function LinkLine({ tone, isDashed }) {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Svg width="100%" height={LINE_WIDTH}>
        <Line
          x2="100%"
          y1="50%"
          y2="50%"
          stroke={colors[TONES[tone].color]}
          strokeWidth={LINE_WIDTH / 2}
          strokeDasharray={isDashed ? [LINE_WIDTH, LINE_WIDTH] : undefined}
        />
      </Svg>
    </View>
  );
}

/** Two devices and their link. The second repeats the checks of the first while `isSynced`. */
export function LinkDiagram({ tone, isConnected, isSynced }) {
  const tabletUnit = useIsPortraitTablet() ? 9 : 7;
  const unit = useIsTablet() ? tabletUnit : 4;

  return (
    <View aria-hidden style={styles.diagram}>
      <Device unit={unit} checkedCount={CHECKED_ITEM_COUNT} />
      <LinkLine tone={tone} isDashed={!isConnected} />
      <IconTile icon="bluetooth" tone={tone} />
      <LinkLine tone={tone} isDashed={!isConnected} />
      <Device unit={unit} checkedCount={isSynced ? CHECKED_ITEM_COUNT : 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  device: { justifyContent: 'space-evenly' },
  item: { flexDirection: 'row', alignItems: 'center' },
  line: { width: '10%' },
});
