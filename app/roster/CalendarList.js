import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { ScreenBody } from '../../components/ScreenBody.js';

export function CalendarList({ calendars, onSelect }) {
  return (
    <ScreenBody>
      <RowGroup label="Which calendar holds your roster?">
        {calendars.map((calendar) => (
          <ListRow
            key={calendar.id}
            leading={<View style={[styles.dot, { backgroundColor: calendar.color }]} />}
            title={calendar.title}
            subtitle={calendar.accountName}
            onPress={() => onSelect(calendar)}
          />
        ))}
      </RowGroup>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  dot: { width: 14, height: 14, borderRadius: 7 },
});
