import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Sheet } from '../../../components/Sheet.js';
import { Touchable } from '../../../components/Touchable.js';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { getMonthOfDate, listDatesOfMonth } from '../../../domain/ftl/calendarDates.js';
import { formatWeekday } from '../../../domain/time/formatTime.js';
import { formatCalendarDate } from '../dutyText.js';
import { MonthStepper } from './MonthStepper.js';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
// Six weeks hold any month, so the sheet keeps its height.
const CELL_COUNT = 42;
const MAX_TEXT_SCALE = 1.3;

/** Selects a "YYYY-MM-DD" date from a month's grid, and closes. */
export function DateSheet({ title, message, date: selectedDate, onSelect, onClose }) {
  const { colors } = useTheme();
  const [month, setMonth] = useState(getMonthOfDate(selectedDate));
  const dates = listDatesOfMonth(month);
  const leadingCount = WEEKDAY_NAMES.indexOf(formatWeekday(Date.parse(month)));

  function renderCell(_, index) {
    const date = dates[index - leadingCount];
    if (!date) return <View key={index} style={styles.day} />;
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={index}
        aria-label={formatCalendarDate(date)}
        aria-selected={isSelected}
        onPress={() => {
          onClose();
          onSelect(date);
        }}
        style={[styles.day, isSelected && { backgroundColor: colors.primary }]}
      >
        <AppText color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {index - leadingCount + 1}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {message && <AppText color="textSecondary">{message}</AppText>}
      <MonthStepper month={month} onChange={setMonth} />
      <View style={styles.grid}>
        {WEEKDAY_NAMES.map((name) => (
          <AppText
            key={name}
            variant="small"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.weekday}
          >
            {name}
          </AppText>
        ))}
        {Array.from({ length: CELL_COUNT }, renderCell)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: '14.28%', textAlign: 'center' },
  day: {
    width: '14.28%',
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
