import { useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';

const DELETION_SCOPES = { local: 'this device', server: 'the server and all your devices' };

export function RecordActions({ record, onToggleArchived, onDelete }) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          icon={record.archived ? 'arrow-undo-outline' : 'archive-outline'}
          title={record.archived ? 'Restore' : 'Archive'}
          trailing={null}
          onPress={onToggleArchived}
        />
        {!record.isPublished && (
          <ListRow
            icon="trash-outline"
            title="Delete"
            titleColor="warning"
            trailing={null}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title="Delete this record?"
          message={`${record.name} will be removed from ${DELETION_SCOPES[record.syncMode]}.`}
          confirmLabel="Delete record"
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
