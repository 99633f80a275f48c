import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Icon } from '../../../components/Icon.js';
import { SectionLabel } from '../../../components/SectionLabel.js';
import { Sheet } from '../../../components/Sheet.js';
import { Touchable } from '../../../components/Touchable.js';
import { RADIUS, SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { addDays } from '../../../domain/ftl/calendarDates.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { getZonedDate } from '../../../domain/time/timeZones.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { selectIsUtcEntry } from '../../../store/ftl/dutySettingsSlice.js';
import { createClock } from '../createClock.js';
import { formatDay } from '../dutyText.js';
import { useToday } from '../useToday.js';
import { RULE_TEXTS } from './findingTexts.js';

const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const DAYS_PER_WEEK = 7;

/** "Today’s", "Tuesday’s" in the coming week, otherwise "Tue 19 Jan’s". */
function formatOwner(date, today) {
  if (date === today) return 'Today’s';
  const isInComingWeek = date > today && date < addDays(today, DAYS_PER_WEEK);
  return `${isInComingWeek ? WEEKDAY_NAMES[new Date(date).getUTCDay()] : formatDay(Date.parse(date))}’s`;
}

function FindingSheet({ finding, title, summary, actions, onClose }) {
  const { rule, reading } = RULE_TEXTS[finding.rule];
  const { restMinutes, requiredMinutes } = finding;
  const buttons = actions.map(({ label, onPress }) => (
    <Button
      key={label}
      label={label}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  ));

  return (
    <Sheet title={finding.reference} onClose={onClose} footer={buttons.length > 0 && buttons}>
      <Banner
        tone="warning"
        title={title}
        message={
          joinTexts([
            requiredMinutes &&
              `${formatDuration(restMinutes)} of ${formatDuration(requiredMinutes)}`,
            summary,
          ]) || undefined
        }
      />
      <SectionLabel>The rule</SectionLabel>
      <AppText>{rule}</AppText>
      {reading && <SectionLabel>How Crosscheck reads it</SectionLabel>}
      {reading && <AppText color="textSecondary">{reading}</AppText>}
    </Sheet>
  );
}

/**
 * One finding, which opens its rule and reading. `result` is that of checkRoster for its duty, if it
 * has one; the title names its day unless it `isShownDuty`. `actions` is `[{ label, onPress }]`.
 */
export function FindingBanner({ finding, result, isShownDuty = false, note, actions = [] }) {
  const { colors } = useTheme();
  const sheet = useSheet();
  const clock = createClock(result?.origin ?? { timeZone: 'UTC' }, useSelector(selectIsUtcEntry));
  const today = useToday(clock.zone);
  const owner =
    result && !isShownDuty ? formatOwner(getZonedDate(result.startAt, clock.zone), today) : 'Your';
  const title = RULE_TEXTS[finding.rule].getTitle(finding, owner);
  const formatReportTime = (instant) =>
    clock.formatDay(instant) === clock.formatDay(result.startAt)
      ? clock.formatTime(instant)
      : clock.formatWeekdayTime(instant);
  const summary = joinTexts([
    note,
    finding.earliestStartAt && `Earliest report ${formatReportTime(finding.earliestStartAt)}`,
    finding.dueAt && `Due ${clock.formatWeekdayTime(finding.dueAt)}`,
  ]);

  return (
    <>
      <Touchable
        accessibilityHint="Shows the rule"
        onPress={sheet.open}
        style={[styles.banner, { backgroundColor: colors.warningSurface }]}
      >
        <Icon name="warning" color="warning" />
        <View style={styles.texts}>
          <AppText weight="medium" color="warning">
            {title}
          </AppText>
          <AppText variant="caption">{joinTexts([summary, finding.reference])}</AppText>
        </View>
        <Icon name="chevron-forward" />
      </Touchable>
      {sheet.isOpen && (
        <FindingSheet
          finding={finding}
          title={title}
          summary={summary}
          actions={actions}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
});
