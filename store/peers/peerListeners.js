export function addPeerListeners() {}
