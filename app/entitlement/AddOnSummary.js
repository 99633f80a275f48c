import Ionicons from '@expo/vector-icons/Ionicons';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { BRAND_COLORS, BRAND_GRADIENT_COLORS } from '../../constants/colors.js';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';

const FEATURES = [
  { icon: 'grid-outline', text: 'FAA and Transport Canada tables' },
  { icon: 'water-outline', text: 'Types I to IV, generic and by brand' },
  { icon: 'clipboard-outline', text: 'Weather from a pasted METAR' },
  { icon: 'timer-outline', text: 'Lock-screen timer, alarm and log' },
  { icon: 'cloud-offline-outline', text: 'Works offline once unlocked' },
];

export function AddOnSummary() {
  const isTablet = useIsTablet();

  return (
    <LinearGradient
      colors={BRAND_GRADIENT_COLORS}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.card, isTablet && styles.tabletCard]}
    >
      <Ionicons
        aria-hidden
        name="snow-outline"
        size={isTablet ? 280 : 150}
        color={BRAND_COLORS.white}
        style={styles.artwork}
      />
      <AppText
        role="heading"
        variant={isTablet ? 'readout' : 'title'}
        weight="semibold"
        style={styles.title}
      >
        {'Your holdover time,\ncounted down'}
      </AppText>
      {FEATURES.map(({ icon, text }) => (
        <View key={icon} style={styles.feature}>
          <Ionicons aria-hidden name={icon} size={20} color={BRAND_COLORS.white} />
          <AppText style={styles.featureText}>{text}</AppText>
        </View>
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card, overflow: 'hidden' },
  tabletCard: { gap: SPACING.lg, padding: SPACING.xl, paddingTop: 112 },
  artwork: { position: 'absolute', top: -SPACING.xl, right: -SPACING.xl, opacity: 0.12 },
  title: { color: BRAND_COLORS.white, marginBottom: SPACING.xs },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  featureText: { flex: 1, color: BRAND_COLORS.white },
});
