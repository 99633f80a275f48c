export function addCrewRestListeners() {}
