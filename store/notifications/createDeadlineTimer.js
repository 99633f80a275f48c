import { MINUTE_MS } from '../../domain/time/units.js';

/**
 * Runs one callback at an instant. It reads the clock every minute, because a single long timeout
 * would miss a correction of the device's clock.
 */
export function createDeadlineTimer() {
  let timeoutId;

  const clearDeadline = () => clearTimeout(timeoutId);

  function setDeadline(deadlineAt, callback) {
    clearDeadline();
    timeoutId = setTimeout(
      () => (Date.now() >= deadlineAt ? callback() : setDeadline(deadlineAt, callback)),
      Math.min(deadlineAt - Date.now(), MINUTE_MS),
    );
  }

  return { setDeadline, clearDeadline };
}
