import { useEffect, useState } from 'react';
import { createDraft } from '../../domain/conversion/createDraft.js';
import { markEditedRows, prepareRows } from '../../domain/conversion/editRows.js';
import { useRequest } from '../../hooks/useRequest.js';
import { clearPickedSource, getPickedSource } from './pickedSource.js';

const MAX_UNDO_COUNT = 50;

const createVersion = (mappings, draft, editedRows) => ({
  mappings,
  draft: { ...draft, rows: prepareRows(draft.rows, editedRows) },
});

/** One Undo takes back all the corrections of a saved review. */
function createHistory(draft, { mappings, editedRows }) {
  const history = [createVersion(mappings, draft)];
  return editedRows.length > 0 ? [...history, createVersion(mappings, draft, editedRows)] : history;
}

/** Holds the picked file's draft and the user's corrections, which can be undone. */
export function useReview() {
  const [{ fileName, source, draft: firstDraft, savedReview }] = useState(getPickedSource);
  const [history, setHistory] = useState(() => createHistory(firstDraft, savedReview));
  const mappingRequest = useRequest('conversion/mapColumns');
  const { mappings, draft } = history.at(-1);
  useEffect(clearPickedSource, []);

  const pushVersion = (version) => setHistory([...history.slice(-MAX_UNDO_COUNT), version]);

  function mapColumns(range, keys) {
    // The sheets of one workbook usually share a layout, which is asked for once.
    const isAlike = (other) =>
      other.id === range.id || (!other.isDecided && String(other.keys) === String(range.keys));
    const alikeEntries = draft.ranges.filter(isAlike).map(({ id }) => [id, keys]);
    const newMappings = { ...mappings, ...Object.fromEntries(alikeEntries) };
    return mappingRequest.runTask(async ({ signal }) => {
      const newDraft = await createDraft(source, newMappings, { signal });
      pushVersion(createVersion(newMappings, newDraft, draft.rows));
    });
  }

  return {
    fileName,
    suggestedAircraftType: source.suggestedAircraftType,
    savedReview,
    mappings,
    draft,
    canUndo: history.length > 1,
    undoChange: () => setHistory(history.slice(0, -1)),
    changeRows: (rows) =>
      pushVersion({ mappings, draft: { ...draft, rows: markEditedRows(rows, draft.rows) } }),
    isMapping: mappingRequest.status === 'pending',
    mapColumns,
  };
}
