import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { ListRow } from '../../../components/ListRow.js';
import { ShareTextButton } from '../../../components/ShareTextButton.js';
import { Sheet } from '../../../components/Sheet.js';
import { SPACING } from '../../../constants/layout.js';
import { logEntryAdded, logEntryDeleted } from '../../../store/holdover/deicingLogSlice.js';
import { noticeShown } from '../../../store/notices/noticeSlice.js';
import { OptionSection } from '../inputs/OptionSection.js';
import { formatLogEntry, formatLogStart, listLogSections } from './describeLogEntry.js';

function LogRow({ label, value, details }) {
  return (
    <View>
      <ListRow
        title={label}
        titleColor="textSecondary"
        value={value}
        valueColor="text"
        style={styles.row}
      />
      {details && (
        <AppText variant="caption" color="textSecondary" style={styles.details}>
          {details.join('\n')}
        </AppText>
      )}
    </View>
  );
}

export function LogEntrySheet({ entry, onClose }) {
  const dispatch = useDispatch();

  function handleDelete() {
    onClose();
    dispatch(logEntryDeleted(entry));
    dispatch(noticeShown({ code: 'logEntryDeleted', undoAction: logEntryAdded(entry) }));
  }

  const footer = <ShareTextButton buildContent={() => formatLogEntry(entry)} />;
  return (
    <Sheet title={formatLogStart(entry)} footer={footer} onClose={onClose}>
      {listLogSections(entry).map(({ title, rows }) => (
        <OptionSection key={title} label={title}>
          {rows.map((row, index) => (
            <LogRow key={index} {...row} />
          ))}
        </OptionSection>
      ))}
      {entry.outcome && (
        <Button label="Delete entry" variant="destructive" onPress={handleDelete} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingVertical: SPACING.sm },
  details: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
