/** Tests assign `text`. */
export function createFakeClipboard() {
  const clipboard = { text: '', readText: async () => clipboard.text };
  return clipboard;
}
