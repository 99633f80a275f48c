import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { AppText } from '../../AppText.js';
import { CardSegment } from '../../CardSegment.js';
import { SectionProgressBar } from './SectionProgressBar.js';
import { SectionStatus } from './SectionStatus.js';

/** Overlays the top of the list while the header of `section` is scrolled out of view. */
export function PinnedSectionHeader({ section }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.overlay, { backgroundColor: colors.background }]}>
      <CardSegment isFirst>
        <View accessible role="heading" style={styles.row}>
          <AppText
            weight="medium"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {section.title}
          </AppText>
          <SectionStatus section={section} />
        </View>
        <SectionProgressBar section={section} />
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: SPACING.lg, right: SPACING.lg },
  row: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
