import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { selectProgress } from '../../../store/checklist/progressSelectors.js';

/** The status of an item and the style of its row. The row renders only when these change. */
export function useItemProgress(document, itemId) {
  const { colors } = useTheme();
  const status = useSelector((state) => selectProgress(state, document).statusByItemId.get(itemId));
  const isNext = useSelector((state) => selectProgress(state, document).nextItemId === itemId);
  const nextStyle = { borderColor: colors.primary, backgroundColor: colors.primarySurface };

  return {
    status,
    isNext,
    isDisabled: status === 'notApplicable' || status === 'deferred',
    rowStyle: [styles.row, isNext && nextStyle],
  };
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -10,
    paddingHorizontal: SPACING.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
});
