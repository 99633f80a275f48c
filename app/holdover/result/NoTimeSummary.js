import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { IconTile } from '../../../components/IconTile.js';
import { SPACING } from '../../../constants/layout.js';
import { describeReason } from './describeReason.js';

const INCOMPLETE = { icon: 'snow', tone: 'primary', titleColor: 'text', title: 'Entries needed' };
const NO_TIME = {
  icon: 'warning',
  tone: 'warning',
  titleColor: 'warning',
  title: 'No holdover time',
};

/** Says why no time is shown. A `result` without a reason means that an earlier one had no time. */
export function NoTimeSummary({ inputs, result }) {
  const { icon, tone, titleColor, title } = result.reason === 'missingInput' ? INCOMPLETE : NO_TIME;
  return (
    <View style={styles.summary}>
      <IconTile icon={icon} tone={tone} size={52} />
      <View style={styles.text}>
        <AppText variant="title" color={titleColor}>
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
