const SAMPLE_PACKAGE_URL = '/sample-package.zip';

function showPickerDialog() {
  const dialog = document.createElement('dialog');
  dialog.innerHTML = `
    <button name="sample">Use the sample package</button>
    <input type="file" aria-label="Package file" />
    <button name="cancel">Cancel</button>`;
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.querySelector('[name=sample]').onclick = () =>
      resolve(fetch(SAMPLE_PACKAGE_URL).then((response) => response.blob()));
    dialog.querySelector('input').onchange = (event) => resolve(event.target.files[0]);
    dialog.querySelector('[name=cancel]').onclick = () => resolve(null);
    dialog.onclose = () => resolve(null);
  }).finally(() => dialog.remove());
}

/** Offers the sample package or a file on disk. */
export function createBrowserFilePicker() {
  return {
    async pickFile() {
      const blob = await showPickerDialog();
      return (
        blob && {
          sizeBytes: blob.size,
          readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
        }
      );
    },
  };
}
