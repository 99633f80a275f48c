import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { getShownText, LineResult } from './LineResult.js';
import { formatLocation } from './sourceDefectTexts.js';

/** A leader that crosses a printed page would fill several lines of a screen. */
export const formatSource = ({ source }) =>
  source.replace(/((?:[.…] ?){8})(?:[.…] ?)+(?=[.…] ?[.…])/g, '$1');

/** Shows a line's source above its result, or beside it on a tablet. `children` follow the result. */
export function ReviewLine({ row, onEdit, children }) {
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const isFlagged = row.flags.length > 0;
  const isUnchanged = !row.isOmitted && row.source === getShownText(row);
  const colorStyle = {
    borderColor: colors.border,
    backgroundColor: isFlagged ? colors.cautionSurface : undefined,
  };

  return (
    <View style={[styles.line, colorStyle]}>
      <Touchable
        accessibilityHint="Edits the line"
        onPress={onEdit}
        style={[styles.comparison, isTablet && styles.sideBySide]}
      >
        {(isTablet || !isUnchanged) && (
          <AppText
            variant={isTablet ? 'body' : 'small'}
            color="textSecondary"
            style={isTablet && styles.source}
          >
            {formatSource(row) || formatLocation(row.location)}
          </AppText>
        )}
        <View style={isTablet && styles.half}>
          <LineResult row={row} />
        </View>
      </Touchable>
      {isFlagged && <View style={isTablet && [styles.half, styles.right]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACING.lg, borderTopWidth: 1 },
  comparison: { minHeight: TOUCH_TARGET_SIZE, gap: SPACING.sm, paddingVertical: SPACING.md },
  sideBySide: { flexDirection: 'row', gap: 0 },
  source: { width: '50%', paddingRight: SPACING.xl },
  half: { width: '50%' },
  right: { alignSelf: 'flex-end' },
});
