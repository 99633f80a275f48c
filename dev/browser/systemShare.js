async function downloadFile({ fileName, mimeType, content }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** Downloads what a phone would hand to its share sheet. */
export const createBrowserSystemShare = () => ({
  shareFile: downloadFile,
  shareText: ({ title, text }) =>
    downloadFile({ fileName: `${title}.txt`, mimeType: 'text/plain', content: text }),
});
