import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { Touchable } from '../../../components/Touchable.js';
import { TONES } from '../../../constants/colors.js';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/layout.js';
import { isFromMetar, METAR_MAX_AGE_MS } from '../../../domain/holdover/conditions.js';
import { listPhenomena } from '../../../domain/holdover/metar/classifyWeather.js';
import { parseMetar } from '../../../domain/holdover/metar/findMetars.js';
import { formatAge } from '../../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';
import { CONFIRMED_REPORT_TEXT } from '../conditionTexts.js';
import { explainMetar } from './explainMetar.js';

function getGroupColor({ text, kind }, conditions) {
  if (kind === 'unknown') return 'caution';
  if (kind === 'temperature') return isFromMetar(conditions, 'oatC') ? 'primary' : null;
  const isUsed =
    (kind === 'visibility' && conditions.snowVisibility) ||
    (kind === 'weather' && listPhenomena([text]).length > 0);
  return isUsed && isFromMetar(conditions, 'weatherCondition') ? 'primary' : null;
}

function AgeLabel({ observedAt }) {
  const ageMs = useCurrentTime(MINUTE_MS) - observedAt;
  return (
    <AppText
      variant="label"
      color={ageMs >= METAR_MAX_AGE_MS ? 'caution' : undefined}
      style={styles.fill}
    >
      METAR · {formatAge(ageMs)} old
    </AppText>
  );
}

/** The METAR of `conditions` with its age, the groups that were used and the reasoning. */
export function MetarReport({ conditions, actionLabel, onPressAction }) {
  const report = parseMetar(conditions.metar.text);
  const { tone, prefix, emphasis, suffix } = explainMetar(report, conditions);

  return (
    <View style={styles.report}>
      <View style={styles.row}>
        <AgeLabel observedAt={conditions.metar.observedAt} />
        {actionLabel && (
          <Touchable onPress={onPressAction} style={styles.action}>
            <AppText variant="caption" weight="medium" color="primary">
              {actionLabel}
            </AppText>
          </Touchable>
        )}
      </View>
      <AppText color="textSecondary">
        {report.groups.map((group, index) => {
          const color = getGroupColor(group, conditions);
          const text = `${group.text} `;
          return color ? (
            <AppText key={index} weight="medium" color={color}>
              {text}
            </AppText>
          ) : (
            text
          );
        })}
      </AppText>
      {conditions.metar.isConfirmedCurrent && (
        <AppText variant="caption" color="caution">
          {CONFIRMED_REPORT_TEXT}
        </AppText>
      )}
      <View style={styles.row}>
        <Icon name={TONES[tone].icon} color={tone} />
        <AppText variant="caption" style={styles.fill}>
          {prefix}
          <AppText variant="caption" weight="medium" color={tone}>
            {emphasis}
          </AppText>
          {suffix}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  report: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  // The touch target extends into the padding around the heading.
  action: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -SPACING.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
