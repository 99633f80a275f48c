import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { SPACING } from '../../../constants/layout.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { listDayOptions } from '../dutyText.js';
import { DateSheet } from '../entry/DateSheet.js';
import { useToday } from '../useToday.js';

export function ReportDayControl({ date, zone, onChange }) {
  const options = listDayOptions(useToday(zone));
  const dateSheet = useSheet();
  const isOtherDate = options.every(({ value }) => value !== date);

  return (
    <View style={styles.row}>
      <View style={styles.days}>
        <SegmentedControl label="Report day" options={options} value={date} onChange={onChange} />
      </View>
      <IconButton
        icon={isOtherDate ? 'calendar' : 'calendar-outline'}
        label="Another date"
        onPress={dateSheet.open}
      />
      {dateSheet.isOpen && (
        <DateSheet title="Date" date={date} onSelect={onChange} onClose={dateSheet.close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  days: { flex: 1 },
});
