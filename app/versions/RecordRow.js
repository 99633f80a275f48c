import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { CardSegment } from '../../components/CardSegment.js';
import { Divider } from '../../components/Divider.js';
import { Icon } from '../../components/Icon.js';
import { IconTile } from '../../components/IconTile.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/layout.js';
import { getStatusLabel, RecordStatus } from './RecordStatus.js';

function getIcon({ icon, syncMode, isPublished, isPending }) {
  if (icon) return icon;
  if (syncMode === 'local') return 'apps-outline';
  if (isPublished) return 'business-outline';
  return isPending ? 'cloud-upload-outline' : 'cloud-done-outline';
}

function listDetails({ installed, latestVersion, status, isMissingFromStore, isPending }) {
  return [
    installed && `Installed ${installed}`,
    latestVersion && latestVersion !== installed && `Latest ${latestVersion}`,
    isMissingFromStore && status !== 'notFound' && getStatusLabel('notFound'),
    isPending && 'Waiting to upload',
  ].filter(Boolean);
}

/** Returns the arguments of `navigate`, or null for a row that opens nothing. */
function getDestination({ id, syncMode, screenName }) {
  if (syncMode !== 'builtIn') return ['VersionRecord', { recordId: id }];
  return screenName ? [screenName] : null;
}

// Assessed records are new objects after any change, so `memo` compares their fields as props.
export const RecordRow = memo(function RecordRow({ isFirst, isLast, ...record }) {
  const navigation = useNavigation();
  const details = listDetails(record);
  const isCurrent = record.status === 'current';
  const statusLabel = record.status && getStatusLabel(record.status);
  const destination = getDestination(record);
  const Container = destination ? Touchable : View;

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Container
        accessible
        aria-label={[record.name, ...details, statusLabel].filter(Boolean).join(', ')}
        onPress={destination && (() => navigation.navigate(...destination))}
        style={styles.row}
      >
        <IconTile icon={getIcon(record)} size={40} />
        <View style={styles.content}>
          <View style={styles.titles}>
            <AppText weight="medium">{record.name}</AppText>
            {details.map((detail) => (
              <AppText key={detail} variant="caption" color="textSecondary">
                {detail}
              </AppText>
            ))}
          </View>
          {statusLabel && !isCurrent && <RecordStatus status={record.status} />}
        </View>
        {isCurrent && <Icon name="checkmark-circle" size={22} color="success" />}
      </Container>
      {!isLast && <Divider />}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  titles: { maxWidth: '100%' },
});
