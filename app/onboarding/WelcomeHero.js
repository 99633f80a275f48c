import Ionicons from '@expo/vector-icons/Ionicons';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText.js';
import { BRAND_COLORS } from '../../constants/colors.js';
import { SPACING } from '../../constants/layout.js';

const GRADIENT_COLORS = [BRAND_COLORS.navy, '#2B6CB0'];
const RANGE_RING_RADII = [70, 130, 190, 250, 310, 370];
const ARTWORK_SIZE = 1200;

export function WelcomeHero({ style }) {
  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.hero, style]}
    >
      {useIsFocused() && <StatusBar style="light" />}
      <View aria-hidden style={styles.artwork}>
        <Svg
          width={ARTWORK_SIZE}
          height={ARTWORK_SIZE}
          viewBox="-600 -600 1200 1200"
          fill="none"
          style={StyleSheet.absoluteFill}
        >
          {RANGE_RING_RADII.map((radius) => (
            <Circle key={radius} r={radius} stroke={BRAND_COLORS.white} strokeOpacity={0.12} />
          ))}
          <Path
            d="M-26 18 Q-220 150 -600 130"
            stroke={BRAND_COLORS.white}
            strokeOpacity={0.65}
            strokeWidth={2}
            strokeDasharray="3 8"
            strokeLinecap="round"
          />
        </Svg>
        <Ionicons name="airplane" size={40} color={BRAND_COLORS.white} style={styles.aircraft} />
      </View>
      <AppText role="heading" variant="readout" weight="semibold" style={styles.text}>
        Crosscheck
      </AppText>
      <AppText style={styles.text}>
        {'Procedures, checklists and duty limits.\nAll of it works offline.'}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    padding: SPACING.xl,
    paddingTop: 150,
    overflow: 'hidden',
  },
  artwork: {
    position: 'absolute',
    top: '32%',
    right: 90,
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    margin: -ARTWORK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  aircraft: { transform: [{ rotate: '-34deg' }] },
  text: { color: BRAND_COLORS.white },
});
