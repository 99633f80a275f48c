import { createDraft } from '../../domain/conversion/createDraft.js';
import { checkDraft } from '../../domain/conversion/package/writePackage.js';
import { readSource } from '../../domain/conversion/readSource.js';
import { loadReview } from '../../store/conversion/savedReview.js';

// Hands a file's content from the import button to the review screen. It holds picture bytes, which
// belong neither in the store nor in navigation parameters.
let pickedSource = null;

export const getPickedSource = () => pickedSource;

export function clearPickedSource() {
  pickedSource = null;
}

/** Reads `file`, `{ name, bytes }`. */
export const readPickedSource =
  (file, options) =>
  async (dispatch, _getState, { crypto }) => {
    const { signal } = options;
    const source = await readSource(file, options);
    const savedReview = await dispatch(loadReview(crypto.computeSha256(file.bytes)));
    const draft = await createDraft(source, savedReview.mappings, { signal });
    // A cell's defect is corrected in the file, so it is shown before the user spends time on a review.
    // In a saved review it can come from a mapping, which the user must be able to reach.
    if (!savedReview.aircraftValues) await checkDraft(draft, { signal });
    pickedSource = { fileName: file.name, source, draft, savedReview };
  };
