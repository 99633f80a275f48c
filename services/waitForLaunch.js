const LAUNCH_DURATION_MS = 2000;
const launchStartedAt = performance.now();

/** Resolves once the first screen has had time to open. Await it before loading a large library. */
export function waitForLaunch() {
  const remainingMs = launchStartedAt + LAUNCH_DURATION_MS - performance.now();
  return new Promise((resolve) => setTimeout(resolve, Math.max(0, remainingMs)));
}
