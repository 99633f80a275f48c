import { StyleSheet, View } from 'react-native';
import { BRAND_COLORS } from '../constants/colors.js';
import { TOUCH_TARGET_SIZE } from '../constants/layout.js';
import { useTheme } from '../context/ThemeProvider.js';
import { ListRow } from './ListRow.js';
import { Touchable } from './Touchable.js';

// The native switch moves before its value changes. This one only ever shows the stored value.
function ToggleTrack({ isOn }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, isOn ? styles.trackOn : { backgroundColor: colors.dotLeader }]}>
      <View style={styles.thumb} />
    </View>
  );
}

/** A switch on its own. `label` is the accessibility label. */
export function Toggle({ label, isOn, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.touchTarget}
    >
      <ToggleTrack isOn={isOn} />
    </Touchable>
  );
}

/** A ListRow that is a switch as a whole. */
export function ToggleRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<ToggleTrack isOn={isOn} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: { width: 50, height: 30, borderRadius: 15, padding: 3 },
  trackOn: { alignItems: 'flex-end', backgroundColor: BRAND_COLORS.blue },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: BRAND_COLORS.white },
});
