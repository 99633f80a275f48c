import { StyleSheet, View } from 'react-native';
import { TONES } from '../constants/colors.js';
import { SPACING } from '../constants/layout.js';
import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { StatusPill } from './StatusPill.js';

/** A large `count` with its `caption`, and a `pill` of `{ tone, label }`. */
export function CountCard({ count, caption, pill, style }) {
  return (
    <Card style={[styles.card, style]}>
      <View accessible style={styles.counts}>
        <AppText variant="readout" weight="semibold">
          {count}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {caption}
        </AppText>
      </View>
      <StatusPill icon={TONES[pill.tone].icon} {...pill} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  counts: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  caption: { flexShrink: 1 },
});
