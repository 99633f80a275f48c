import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { RADIUS, SPACING } from '../constants/layout.js';
import { useTheme } from '../context/ThemeProvider.js';
import { formatDate } from '../domain/time/formatTime.js';
import { MINUTE_MS } from '../domain/time/units.js';
import { useCurrentTime } from '../hooks/useCurrentTime.js';
import { useRestartTapGuard } from '../hooks/useTapGuard.js';
import { selectRevisionAssessment } from '../store/server/serverSelectors.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

const STATUS_TEXTS = {
  superseded: ({ currentVersion }) => `is superseded by QRH ${currentVersion}`,
  withdrawn: ({ currentVersion }) =>
    currentVersion ? `is withdrawn. QRH ${currentVersion} applies` : 'is withdrawn',
  notPublished: ({ currentVersion }) => `differs from the published QRH ${currentVersion}`,
  notYetEffective: ({ effectiveDate }) =>
    `is not effective until ${formatDate(Date.parse(effectiveDate))}`,
};

/** Says when the installed `qrhPackage` is not the revision that applies. It takes no taps. */
export function RevisionCaution({ qrhPackage, style }) {
  const { colors } = useTheme();
  const restartTapGuard = useRestartTapGuard();
  const now = useCurrentTime(MINUTE_MS);
  const { status, currentListing } = useSelector(
    (state) => selectRevisionAssessment(state, qrhPackage, now),
    shallowEqual,
  );
  const text = STATUS_TEXTS[status]?.({
    ...qrhPackage,
    currentVersion: currentListing?.qrhVersion,
  });
  if (!text) return null;

  return (
    <View
      role="alert"
      onLayout={restartTapGuard}
      style={[styles.line, { backgroundColor: colors.cautionSurface }, style]}
    >
      <Icon name="alert-circle" size={16} color="caution" />
      <AppText
        variant="caption"
        weight="medium"
        color="caution"
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        QRH {qrhPackage.qrhVersion} {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
