import { useDispatch, useSelector } from 'react-redux';
import { ActionCard } from '../../components/ActionCard.js';
import { Banner } from '../../components/Banner.js';
import { describeFailure } from '../../components/failureTexts.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { TwoColumnBody } from '../../components/ScreenBody.js';
import { SectionLabel } from '../../components/SectionLabel.js';
import { useRequest } from '../../hooks/useRequest.js';
import { selectNeedsDutySetup } from '../../store/ftl/dutySettingsSlice.js';
import { noticeShown } from '../../store/notices/noticeSlice.js';
import {
  importSettingsChanged,
  selectRosterCalendar,
} from '../../store/roster/importSettingsSlice.js';
import { shareDutyExport } from '../../store/roster/importThunks.js';

function BackupRows({ onRestore }) {
  const dispatch = useDispatch();
  const exportRequest = useRequest('roster/export');
  const needsSetup = useSelector(selectNeedsDutySetup);

  return (
    <>
      <RowGroup label="Your duties">
        {!needsSetup && (
          <ListRow
            icon="share-outline"
            title="Export all duties"
            subtitle="One CSV file, for a spreadsheet or a new device"
            disabled={exportRequest.status === 'pending'}
            onPress={() => exportRequest.runTask(({ signal }) => dispatch(shareDutyExport(signal)))}
          />
        )}
        <ListRow
          icon="refresh-outline"
          title="Restore an export"
          subtitle="With its totals and settings"
          onPress={onRestore}
        />
      </RowGroup>
      {exportRequest.failure && <Banner {...describeFailure(exportRequest.failure)} />}
    </>
  );
}

/** `request` is from useImportRequest. */
export function ImportSources({ request }) {
  const dispatch = useDispatch();
  const calendar = useSelector(selectRosterCalendar);

  function disconnectCalendar() {
    dispatch(importSettingsChanged({ calendar: null }));
    dispatch(
      noticeShown({
        code: 'calendarDisconnected',
        undoAction: importSettingsChanged({ calendar }),
      }),
    );
  }

  const sources = (
    <>
      <SectionLabel>Import</SectionLabel>
      <ActionCard
        icon="calendar-outline"
        title={calendar ? `Read “${calendar.title}” now` : 'Roster from a calendar'}
        subtitle={
          calendar
            ? 'Also read whenever you return to Crosscheck'
            : 'The one that your crew app writes to'
        }
        onPress={
          calendar ? () => request.openCalendar({ ...calendar, savedAt: 0 }) : request.listCalendars
        }
      />
      <ActionCard
        icon="document-text-outline"
        title="Roster from a file"
        subtitle="An .ics export of your crew system"
        onPress={request.pickFile}
      />
      <ActionCard
        icon="book-outline"
        title="Flight hours from a logbook"
        subtitle="PILOTLOG, ForeFlight, LogTen, MyFlightbook or AIMS"
        onPress={request.pickFile}
      />
    </>
  );
  const management = (
    <>
      {calendar && (
        <RowGroup label="Roster calendar">
          <ListRow
            icon="swap-horizontal"
            title="Choose another calendar"
            onPress={request.listCalendars}
          />
          <ListRow
            icon="close-circle-outline"
            title="Stop reading it"
            trailing={null}
            onPress={disconnectCalendar}
          />
        </RowGroup>
      )}
      <BackupRows onRestore={request.pickFile} />
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        message="Crosscheck never writes to your calendar, and keeps no notes, personal events or colleagues’ names."
      />
    </>
  );

  return <TwoColumnBody primary={sources} secondary={management} />;
}
