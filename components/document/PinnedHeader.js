import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { isRunnable } from '../../domain/checklist/documentItems.js';
import { AppText } from '../AppText.js';
import { CardSegment } from '../CardSegment.js';
import { Divider } from '../Divider.js';
import { DocumentProgressBar } from './checklist/DocumentProgressBar.js';
import { ProgressStatus } from './checklist/ProgressStatus.js';
import { SeverityIcon } from './SeverityIcon.js';

/** Overlays the top of the list while the header of `document` is scrolled out of view. */
export function PinnedHeader({ document }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.overlay, { backgroundColor: colors.background }]}>
      <CardSegment isFirst>
        <View accessible role="heading" style={styles.row}>
          <SeverityIcon severity={document.severity} />
          <AppText
            weight="medium"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {document.title}
          </AppText>
          {isRunnable(document) && <ProgressStatus document={document} />}
        </View>
        {isRunnable(document) ? <DocumentProgressBar document={document} /> : <Divider />}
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
