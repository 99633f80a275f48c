import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { TextScaleContext } from '../../../context/TextScaleContext.js';
import { AppText } from '../../AppText.js';
import { Icon } from '../../Icon.js';

/** A status in the bottom padding of an item's row, so that the row keeps its height. */
export function ItemLabel({ label, icon, color, style }) {
  return (
    <View style={[styles.label, style]}>
      <Icon name={icon} size={14} color={color} />
      <TextScaleContext value={1}>
        <AppText variant="small" weight="medium" color={color} maxFontSizeMultiplier={1}>
          {label}
        </AppText>
      </TextScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
