import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { IconTile } from '../../components/IconTile.js';
import { StatusPill } from '../../components/StatusPill.js';
import { SPACING } from '../../constants/layout.js';
import { BYTES_PER_MB } from '../../domain/qrh/limits.js';
import { formatDate } from '../../domain/time/formatTime.js';
import { useStatusPill } from './useStatusPill.js';

const formatSize = (sizeBytes) => `${Math.max(0.1, sizeBytes / BYTES_PER_MB).toFixed(1)}\u00A0MB`;

export function ListingHeader({ listing, status, isEarly, installedVersion }) {
  const { aircraftType, qrhVersion, effectiveDate, sizeBytes } = listing;
  const pill = useStatusPill(status, aircraftType);
  const details = [
    `QRH ${qrhVersion} · ${formatSize(sizeBytes)}`,
    effectiveDate &&
      `${isEarly ? 'Not effective until' : 'Effective'} ${formatDate(Date.parse(effectiveDate))}`,
    installedVersion && !isEarly && `Replaces QRH ${installedVersion}`,
  ].filter(Boolean);

  return (
    <View style={styles.header}>
      <IconTile icon="airplane-outline" />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="subheading">
            {aircraftType}
          </AppText>
          {pill && <StatusPill {...pill} />}
        </View>
        {details.map((text) => (
          <AppText key={text} variant="caption" color="textSecondary">
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md },
  content: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
