import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { SPACING } from '../../constants/layout.js';
import { RecordStatus } from './RecordStatus.js';

const STATUS_ADVICE = {
  notFound:
    'Your country’s App Store has no public app with this ID. Check the ID, or enter the latest version.',
  notComparable: 'It is not certain which version is later, so compare them yourself.',
  unchecked: 'Pull down on the list to check the App Store.',
  latestUnknown: 'Enter the latest version, or an App Store ID to have it checked.',
  installedUnknown: 'Enter the version that is installed on this device.',
};

function getAdvice({ status, isPublished }) {
  const needsAirlineEdit = isPublished && ['notFound', 'latestUnknown'].includes(status);
  return needsAirlineEdit ? 'Ask your airline for the latest version.' : STATUS_ADVICE[status];
}

/** The saved state of `record` and what to do about it. */
export function RecordSummary({ record }) {
  const advice = getAdvice(record);

  return (
    <Card>
      <View style={styles.line}>
        <View style={styles.version}>
          <AppText variant="label">Latest</AppText>
          <AppText variant="title">{record.latestVersion || '–'}</AppText>
        </View>
        <RecordStatus status={record.status} />
      </View>
      {advice && (
        <AppText variant="caption" color="textSecondary">
          {advice}
        </AppText>
      )}
      {record.isPublished && record.notes !== '' && <AppText>{record.notes}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  version: { maxWidth: '100%' },
});
