// Hands a file's content from the import button to the review screen. It holds picture bytes, which
// belong neither in the store nor in navigation parameters.
let pickedSource = null;

export const getPickedSource = () => pickedSource;

export function clearPickedSource() {
  pickedSource = null;
}

/** Reads `file`, `{ name, bytes }`. Only this loads the readers and their libraries. */
export async function readPickedSource(file, options) {
  const { readSource } = await import('../../domain/conversion/readSource.js');
  const { createDraft } = await import('../../domain/conversion/createDraft.js');
  const { checkDraft } = await import('../../domain/conversion/package/writePackage.js');
  const source = await readSource(file, options);
  const draft = createDraft(source);
  // A cell's defect is corrected in the file, so it is shown before the user spends time on a review.
  await checkDraft(draft, { signal: options.signal });
  pickedSource = { fileName: file.name, source, draft };
}
