export function createFakeHaptics() {
  const playedEffects = [];
  return {
    playedEffects,
    playTick: () => playedEffects.push('tick'),
    playAlert: () => playedEffects.push('alert'),
  };
}
