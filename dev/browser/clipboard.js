export const createBrowserClipboard = () => ({ readText: () => navigator.clipboard.readText() });
