import { useEffect, useState } from 'react';
import { createDraft } from '../../domain/conversion/createDraft.js';
import { prepareRows } from '../../domain/conversion/editRows.js';
import { clearPickedSource, getPickedSource } from './pickedSource.js';

const MAX_UNDO_COUNT = 50;

const prepareDraft = (draft, editedRows) => ({
  ...draft,
  rows: prepareRows(draft.rows, editedRows),
});

/** Holds the picked file's draft and the user's corrections, which can be undone. */
export function useReview() {
  const [{ fileName, source, draft: firstDraft }] = useState(getPickedSource);
  const [history, setHistory] = useState(() => [{ mappings: {}, draft: prepareDraft(firstDraft) }]);
  const { mappings, draft } = history.at(-1);
  useEffect(clearPickedSource, []);

  const pushVersion = (version) => setHistory([...history.slice(-MAX_UNDO_COUNT), version]);

  function mapColumns(range, keys) {
    // The sheets of one workbook usually share a layout, which is asked for once.
    const isAlike = (other) =>
      other.id === range.id || (!other.isDecided && String(other.keys) === String(range.keys));
    const alikeEntries = draft.ranges.filter(isAlike).map(({ id }) => [id, keys]);
    const newMappings = { ...mappings, ...Object.fromEntries(alikeEntries) };
    const newDraft = prepareDraft(createDraft(source, newMappings), draft.rows);
    pushVersion({ mappings: newMappings, draft: newDraft });
  }

  return {
    fileName,
    suggestedAircraftType: source.suggestedAircraftType,
    draft,
    canUndo: history.length > 1,
    undoChange: () => setHistory(history.slice(0, -1)),
    changeRows: (rows) => pushVersion({ mappings, draft: { ...draft, rows } }),
    mapColumns,
  };
}
