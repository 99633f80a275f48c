export function addHoldoverListeners() {}
