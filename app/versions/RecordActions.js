import { ListRow } from '../../components/ListRow.js';
import { Prompt } from '../../components/Prompt.js';
import { RowGroup } from '../../components/RowGroup.js';
import { createDiscardPrompt } from '../../components/Sheet.js';
import { useSheet } from '../../hooks/useSheet.js';

const DELETION_SCOPES = { local: 'this device', server: 'the server and all your devices' };

export function RecordActions({ record, hasChanges, onToggleArchived, onDelete }) {
  const discardPrompt = useSheet();
  const deletePrompt = useSheet();

  return (
    <>
      <RowGroup>
        <ListRow
          icon={record.archived ? 'arrow-undo-outline' : 'archive-outline'}
          title={record.archived ? 'Restore' : 'Archive'}
          trailing={null}
          onPress={hasChanges ? discardPrompt.open : onToggleArchived}
        />
        {!record.isPublished && (
          <ListRow
            icon="trash-outline"
            title="Delete"
            titleColor="warning"
            trailing={null}
            onPress={deletePrompt.open}
          />
        )}
      </RowGroup>
      {discardPrompt.isOpen && (
        <Prompt
          {...createDiscardPrompt({ onDiscard: onToggleArchived, onClose: discardPrompt.close })}
        />
      )}
      {deletePrompt.isOpen && (
        <Prompt
          title="Delete this record?"
          message={`${record.name} will be removed from ${DELETION_SCOPES[record.syncMode]}.`}
          actions={[{ label: 'Delete record', variant: 'destructive', onPress: onDelete }]}
          onClose={deletePrompt.close}
        />
      )}
    </>
  );
}
