import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { IconTile } from '../../../components/IconTile.js';
import { SPACING } from '../../../constants/layout.js';
import { isIcePelletCondition } from '../../../domain/holdover/weatherConditions.js';
import { describeReason } from './describeReason.js';

function getAppearance({ reason }, { weatherCondition }) {
  if (reason === 'missingInput') return { icon: 'snow', tone: 'primary', title: 'Entries needed' };
  if (reason === 'implausibleTemperature') {
    return { icon: 'thermometer', tone: 'caution', title: 'Check the sign' };
  }
  const title = isIcePelletCondition(weatherCondition) ? 'No allowance time' : 'No holdover time';
  return { icon: 'warning', tone: 'warning', title };
}

/** Says why no time is shown. A `result` without a reason means that an earlier one had no time. */
export function NoTimeSummary({ inputs, result }) {
  const { icon, tone, title } = getAppearance(result, inputs);
  return (
    <View style={styles.summary}>
      <IconTile icon={icon} tone={tone} size={52} />
      <View style={styles.text}>
        <AppText variant="title" color={tone === 'primary' ? 'text' : tone}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {result.reason
            ? describeReason(result, inputs)
            : 'An earlier entry for this treatment had none.'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: 2 },
});
