import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { describeFailure } from '../../../components/failureTexts.js';
import { ListRow } from '../../../components/ListRow.js';
import { Sheet } from '../../../components/Sheet.js';
import { SPACING } from '../../../constants/layout.js';
import { useServices } from '../../../context/ServicesProvider.js';
import { useRequest } from '../../../hooks/useRequest.js';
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
  const { systemShare } = useServices();
  const { failure, runTask } = useRequest('holdover/shareLogEntry');
  const shareEntry = () => systemShare.shareText(formatLogEntry(entry));

  function handleDelete() {
    onClose();
    dispatch(logEntryDeleted(entry));
    dispatch(noticeShown({ code: 'logEntryDeleted', undoAction: logEntryAdded(entry) }));
  }

  const footer = (
    <>
      {failure && <Banner {...describeFailure(failure)} />}
      <Button label="Share as text" icon="share-outline" onPress={() => runTask(shareEntry)} />
    </>
  );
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
