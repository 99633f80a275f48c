import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { LargeFigure } from '../../../components/LargeFigure.js';
import { formatLimitMinutes } from '../../../domain/holdover/formatHoldover.js';
import { isIcePelletCondition } from '../../../domain/holdover/weatherConditions.js';
import { formatHoldoverHours } from '../holdoverTexts.js';
import { CardHeading } from './CardHeading.js';
import { NoTimeSummary } from './NoTimeSummary.js';

/** The lookup result before the timer starts. */
export function ResultCard({ inputs, result }) {
  const exceedsOneHour = result.maxMinutes > 60;

  return (
    <Card>
      <CardHeading
        label={
          isIcePelletCondition(inputs.weatherCondition)
            ? 'Allowance time, not holdover'
            : 'Holdover time'
        }
      >
        {exceedsOneHour && <AppText weight="medium">{formatHoldoverHours(result)}</AppText>}
      </CardHeading>
      <View aria-live="polite" style={styles.content}>
        {result.reason ? (
          <NoTimeSummary inputs={inputs} result={result} />
        ) : (
          <>
            <LargeFigure>
              {formatLimitMinutes(result)}
              <AppText variant="title" color="textSecondary" style={styles.unit}>
                {' min'}
              </AppText>
            </LargeFigure>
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
  content: { minHeight: 96, justifyContent: 'center' },
  // Android applies the line height of a nested text to the whole line.
  unit: { lineHeight: undefined },
});
