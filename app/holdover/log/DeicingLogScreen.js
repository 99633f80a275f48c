import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { CardList } from '../../../components/CardList.js';
import { ListRow } from '../../../components/ListRow.js';
import { Screen } from '../../../components/Screen.js';
import { CentredColumn } from '../../../components/ScreenBody.js';
import { StatusView } from '../../../components/StatusView.js';
import { createLogEntry, getLogEntryKey } from '../../../domain/holdover/deicingLog.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { selectLogEntries } from '../../../store/holdover/deicingLogSlice.js';
import { selectHoldover } from '../../../store/holdover/holdoverSlice.js';
import { describeLoggedFluid, describeOutcome, formatLogStart } from './describeLogEntry.js';
import { LogEntrySheet } from './LogEntrySheet.js';

export function DeicingLogScreen() {
  const navigation = useNavigation();
  const holdover = useSelector(selectHoldover);
  const endedEntries = useSelector(selectLogEntries);
  const entrySheet = useSheet();
  const entries = holdover.timer ? [createLogEntry(holdover), ...endedEntries] : endedEntries;

  const renderEntry = (entry) => (
    <ListRow
      icon={entry.outcome ? 'snow-outline' : 'timer-outline'}
      title={formatLogStart(entry)}
      titleWeight="medium"
      subtitle={`${describeLoggedFluid(entry)}\n${describeOutcome(entry)}`}
      onPress={() => entrySheet.open(entry)}
    />
  );

  return (
    <Screen title="Deicing log" subtitle="Kept on this device">
      {entries.length === 0 ? (
        <StatusView
          icon="snow-outline"
          title="No treatments yet"
          message="Each treatment that you time is kept here for the technical log."
        >
          <Button label="Back to holdover" variant="secondary" onPress={navigation.goBack} />
        </StatusView>
      ) : (
        <CentredColumn>
          <CardList data={entries} keyExtractor={getLogEntryKey} renderRow={renderEntry} />
        </CentredColumn>
      )}
      {entrySheet.isOpen && <LogEntrySheet entry={entrySheet.value} onClose={entrySheet.close} />}
    </Screen>
  );
}
