import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { RADIUS } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { HOUR_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useTabs } from '../../hooks/useTabs.js';
import { selectOutdatedCount } from '../../store/versions/versionSelectors.js';

/** The number of outdated records, shown on VER, and on SET while VER is outside the bar. */
export function TabBadge({ tabId, style }) {
  const { colors } = useTheme();
  const { overflowTabs } = useTabs();
  // A revision becomes effective at midnight UTC.
  const now = useCurrentTime(HOUR_MS);
  const leadsToVersions =
    tabId === 'VER' || (tabId === 'SET' && overflowTabs.some(({ id }) => id === 'VER'));
  const outdatedCount = useSelector((state) =>
    leadsToVersions ? selectOutdatedCount(state, now) : 0,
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
