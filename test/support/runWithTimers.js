const hasFakeTimers = () => 'clock' in setTimeout;

/** Awaits work that yields through timers, such as JSZip, under fake or real timers. */
export async function runWithTimers(promise) {
  let isSettled = false;
  const markSettled = () => {
    isSettled = true;
  };
  promise.then(markSettled, markSettled);
  while (hasFakeTimers() && !isSettled) await jest.advanceTimersByTimeAsync(1);
  return promise;
}
