import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { RADIUS } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { HOUR_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { selectOutdatedCount } from '../../store/versions/versionSelectors.js';

/** The number of outdated records, on a control whose `tabIds` include VER. */
export function TabBadge({ tabIds, style }) {
  const { colors } = useTheme();
  // A revision becomes effective at midnight UTC.
  const now = useCurrentTime(HOUR_MS);
  const outdatedCount = useSelector((state) =>
    tabIds.includes('VER') ? selectOutdatedCount(state, now) : 0,
  );
  if (outdatedCount === 0) return null;

  return (
    <View
      aria-label={`${outdatedCount} outdated`}
      style={[styles.badge, { backgroundColor: colors.caution }, style]}
    >
      <AppText variant="small" weight="semibold" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {outdatedCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADIUS.sheet,
  },
});
