export function addServerListeners() {}
