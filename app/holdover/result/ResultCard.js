import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { formatHoldoverRange } from '../../../domain/holdover/formatHoldover.js';
import { CardHeading } from './CardHeading.js';
import { NoTimeSummary } from './NoTimeSummary.js';

/** The lookup result before the timer starts. */
export function ResultCard({ inputs, result }) {
  return (
    <Card>
      <CardHeading label="Holdover time" />
      <View aria-live="polite" style={styles.content}>
        {result.reason ? (
          <NoTimeSummary inputs={inputs} result={result} />
        ) : (
          <>
            <AppText variant={result.maxMinutes < 100 ? 'result' : 'readout'}>
              {formatHoldoverRange(result)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              From the start of the final application
            </AppText>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The inputs below stay in position when the result changes.
  content: { minHeight: 84, justifyContent: 'center' },
});
