import { useSelector } from 'react-redux';
import { formatProcedureProgress } from '../../../components/document/formatProcedureProgress.js';
import { SeverityIcon } from '../../../components/document/SeverityIcon.js';
import { ListRow } from '../../../components/ListRow.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { Sheet } from '../../../components/Sheet.js';
import { StatusStrip } from '../../../components/StatusStrip.js';
import { useProgress } from '../../../hooks/useProgress.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { selectStartedIds } from '../../../store/checklist/checklistSelectors.js';

function UnfinishedRow({ procedure, onPress }) {
  const progress = useProgress(procedure);
  return (
    <ListRow
      leading={<SeverityIcon severity={procedure.severity} />}
      title={procedure.title}
      titleWeight="medium"
      subtitle={progress.startedAt ? formatProcedureProgress(progress) : 'Not started'}
      onPress={onPress}
    />
  );
}

function SingleProcedureStrip({ procedure: { id, title }, onPress }) {
  const isStarted = useSelector((state) => selectStartedIds(state).includes(id));
  return (
    <StatusStrip
      tone="caution"
      message={isStarted ? `${title} is not complete` : `Continue with ${title}`}
      actionLabel={isStarted ? 'Resume' : 'Open'}
      onPress={onPress}
    />
  );
}

/** Resumes one unfinished procedure, or lists several. */
export function UnfinishedStrip({ procedures, onResume }) {
  const listSheet = useSheet();

  function resumeProcedure({ id }) {
    listSheet.close();
    onResume(id);
  }

  if (procedures.length === 1) {
    const [procedure] = procedures;
    return (
      <SingleProcedureStrip procedure={procedure} onPress={() => resumeProcedure(procedure)} />
    );
  }
  return (
    <>
      <StatusStrip
        tone="caution"
        message={`${procedures.length} procedures are not complete`}
        actionLabel="Resume"
        onPress={listSheet.open}
      />
      {listSheet.isOpen && (
        <Sheet title="Not complete" onClose={listSheet.close}>
          <SheetRows>
            {procedures.map((procedure) => (
              <UnfinishedRow
                key={procedure.id}
                procedure={procedure}
                onPress={() => resumeProcedure(procedure)}
              />
            ))}
          </SheetRows>
        </Sheet>
      )}
    </>
  );
}
