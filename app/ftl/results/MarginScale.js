import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeProvider.js';
import { GREEN_MARGIN_MINUTES } from '../../../domain/ftl/calculateFdp.js';

const MARKER_SIZE = 18;
const SEGMENTS = [
  { status: 'red', color: 'warningGauge', fromMinutes: -45, toMinutes: 0 },
  { status: 'amber', color: 'cautionGauge', fromMinutes: 0, toMinutes: GREEN_MARGIN_MINUTES },
  { status: 'green', color: 'successGauge', fromMinutes: GREEN_MARGIN_MINUTES, toMinutes: 180 },
];

function getMarkerPercent({ fromMinutes, toMinutes }, marginMinutes) {
  // Another exceeded limit makes the status red whatever the margin is.
  if (toMinutes === 0 && (marginMinutes === null || marginMinutes >= 0)) return 50;
  const fraction = (marginMinutes - fromMinutes) / (toMinutes - fromMinutes);
  return Math.min(95, Math.max(5, 100 * fraction));
}

/** `status` is "red", "amber", "green", or null before the last on-blocks is known. */
export function MarginScale({ status, marginMinutes }) {
  const { colors } = useTheme();
  const markerColorStyle = { backgroundColor: colors.text, borderColor: colors.surface };

  return (
    <View
      accessible
      role="img"
      aria-label={`Margin scale: ${status ?? 'no margin yet'}`}
      style={styles.scale}
    >
      {SEGMENTS.map((segment) => {
        const isActive = segment.status === status;
        const flex = segment.toMinutes - segment.fromMinutes;
        const left = `${getMarkerPercent(segment, marginMinutes)}%`;
        return (
          <View key={segment.status} style={[styles.segment, isActive && styles.active, { flex }]}>
            <View
              style={[
                styles.bar,
                !isActive && styles.dimmed,
                { backgroundColor: colors[segment.color] },
              ]}
            />
            {isActive && <View style={[styles.marker, markerColorStyle, { left }]} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: 3 },
  segment: { height: MARKER_SIZE, justifyContent: 'center' },
  active: { zIndex: 1 },
  bar: { height: 6, borderRadius: 3 },
  dimmed: { opacity: 0.4 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
  },
});
