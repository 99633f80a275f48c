import Ionicons from '@expo/vector-icons/Ionicons';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText.js';
import { BRAND_COLORS, BRAND_GRADIENT_COLORS } from '../../constants/colors.js';
import { SPACING } from '../../constants/layout.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';

const RANGE_RING_RADII = [70, 130, 190, 250, 310, 370];
const AIRCRAFT_SIZE = 40;
const MIN_TITLE_TOP = 180;

/** The flight path stays above `titleTop`, the y coordinate of the app's name. */
function FlightPathArtwork({ titleTop }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const x = width * 0.77;
  const y = titleTop * 0.5;
  const climbHeight = Math.min(x * 0.35, titleTop - y - SPACING.sm);
  const aircraftPosition = { left: x - AIRCRAFT_SIZE / 2, top: y - AIRCRAFT_SIZE / 2 };

  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <Svg width={width} height={height}>
        <G fill="none" stroke={BRAND_COLORS.white}>
          {RANGE_RING_RADII.map((radius) => (
            <Circle key={radius} cx={x} cy={y} r={radius} strokeOpacity={0.12} />
          ))}
          <Path
            d={`M${x - 26} ${y + 18} Q${x * 0.55} ${y + 0.9 * climbHeight} 0 ${y + climbHeight}`}
            strokeOpacity={0.65}
            strokeWidth={2}
            strokeDasharray="3 8"
            strokeLinecap="round"
          />
        </G>
      </Svg>
      {width > 0 && (
        <Ionicons
          name="airplane"
          size={AIRCRAFT_SIZE}
          color={BRAND_COLORS.white}
          style={[styles.aircraft, aircraftPosition]}
        />
      )}
    </View>
  );
}

export function WelcomeHero({ style }) {
  const isFocused = useIsFocused();
  const [titleTop, setTitleTop] = useState(MIN_TITLE_TOP);
  const titleVariant = useIsTablet() ? 'result' : 'readout';

  return (
    <LinearGradient
      colors={BRAND_GRADIENT_COLORS}
      start={[0.2, 0]}
      end={[0.8, 1]}
      style={[styles.hero, style]}
    >
      {isFocused && <StatusBar style="light" />}
      <FlightPathArtwork titleTop={titleTop} />
      <AppText
        role="heading"
        variant={titleVariant}
        weight="semibold"
        onLayout={(event) => setTitleTop(event.nativeEvent.layout.y)}
        style={styles.text}
      >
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
    paddingTop: MIN_TITLE_TOP,
  },
  aircraft: { position: 'absolute', transform: [{ rotate: '-34deg' }] },
  text: { color: BRAND_COLORS.white },
});
