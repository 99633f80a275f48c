import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Touchable } from '../../../components/Touchable.js';
import { ROW_MIN_HEIGHT, SPACING } from '../../../constants/layout.js';
import { formatWeekday } from '../../../domain/time/formatTime.js';
import { useIsTablet } from '../../../hooks/useIsTablet.js';

const HOUR_LABELS = ['00', '06', '12', '18', '24'];
const DATE_TEXT_SCALE = 1.3;

/** A row of the roster. The `bar` lies below the texts on a phone, and beside them on a tablet. */
export function RosterRow({
  date,
  isToday = false,
  showsDate = true,
  title,
  titleColor,
  subtitle,
  bar,
  pill,
  ...touchableProps
}) {
  const isTablet = useIsTablet();
  const dateColor = isToday ? 'primary' : 'text';

  return (
    <Touchable style={styles.row} {...touchableProps}>
      <View style={[styles.date, !showsDate && styles.hidden]}>
        <AppText variant="small" color={dateColor} maxFontSizeMultiplier={DATE_TEXT_SCALE}>
          {formatWeekday(Date.parse(date))}
        </AppText>
        <AppText variant="heading" color={dateColor} maxFontSizeMultiplier={DATE_TEXT_SCALE}>
          {Number(date.slice(-2))}
        </AppText>
      </View>
      <View style={styles.content}>
        <View style={[styles.line, !isTablet && styles.wrapping]}>
          <View style={isTablet && bar ? styles.textColumn : styles.texts}>
            <AppText weight="medium" color={titleColor}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="caption" color="textSecondary">
                {subtitle}
              </AppText>
            )}
          </View>
          {isTablet && bar && <View style={styles.barColumn}>{bar}</View>}
          <View style={isTablet && styles.pillColumn}>{pill}</View>
        </View>
        {!isTablet && bar}
      </View>
    </Touchable>
  );
}

/** The heading of the bars and pills on a tablet. */
export function HourScale() {
  return (
    <View aria-hidden style={[styles.row, styles.scale]}>
      <View style={styles.date} />
      <View style={styles.textColumn} />
      <View style={[styles.barColumn, styles.hours]}>
        {HOUR_LABELS.map((label) => (
          <AppText key={label} variant="small" color="textSecondary">
            {label}
          </AppText>
        ))}
      </View>
      <View style={styles.pillColumn}>
        <AppText variant="label">Margin</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  scale: { minHeight: 0, paddingTop: 0 },
  date: { width: 40, alignItems: 'center' },
  hidden: { opacity: 0 },
  content: { flex: 1, gap: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  texts: { flexGrow: 1, flexShrink: 1 },
  textColumn: { width: 184 },
  barColumn: { flex: 1 },
  pillColumn: { width: 144, flexDirection: 'row', justifyContent: 'flex-end' },
  hours: { flexDirection: 'row', justifyContent: 'space-between' },
});
