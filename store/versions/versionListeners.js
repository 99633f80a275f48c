export function addVersionListeners() {}
