import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { TONES } from '../../../constants/colors.js';
import { SPACING } from '../../../constants/layout.js';
import { selectIsPaired } from '../../../store/pairing/pairingSlice.js';
import { AppText } from '../../AppText.js';
import { Icon } from '../../Icon.js';
import { useCgComparison } from './useCgComparison.js';

// The other pilot's figure is withheld, so that each takes it from the loadsheet.
const COMPARISON_TEXTS = {
  noOtherCg: { tone: 'neutral', label: 'No CG from the other pilot' },
  noOwnCg: { tone: 'primary', label: 'Enter your CG to compare' },
  typing: { tone: 'neutral', label: 'Comparing the two CGs' },
  agree: { tone: 'success', label: 'Both CGs agree' },
  differ: { tone: 'warning', label: 'The two CGs differ' },
};

/** Always one line, so that the keypad below it stays under the finger. */
export function CgCrossCheck() {
  const isPaired = useSelector(selectIsPaired);
  const comparison = useCgComparison();
  if (!isPaired && comparison === 'noOtherCg') return null;

  const { tone, label } = COMPARISON_TEXTS[comparison];
  const { color, icon } = TONES[tone];
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} />
      <AppText aria-live="polite" weight="medium" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
