import { useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { formatUtcDateTime } from '../../domain/time/formatTime.js';
import { selectDeviceName } from '../../store/pairing/pairingSlice.js';
import { selectReportedAt } from '../../store/server/serverSlice.js';

export function DeviceReportCard({ airlineName }) {
  const deviceName = useSelector(selectDeviceName);
  const reportedAt = useSelector(selectReportedAt);

  return (
    <RowGroup label="This device">
      {reportedAt ? (
        <ListRow
          icon="cloud-done-outline"
          title="Installed revisions reported"
          subtitle={formatUtcDateTime(reportedAt)}
        />
      ) : (
        <ListRow
          icon="cloud-upload-outline"
          title="Installed revisions not reported yet"
          subtitle="The report is sent with each check."
        />
      )}
      <ListRow
        icon="eye-outline"
        title={deviceName}
        subtitle={`${airlineName} sees this name, the app’s version and which revisions of its handbooks are installed.`}
      />
    </RowGroup>
  );
}
