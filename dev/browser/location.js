import { SECOND_MS } from '../../domain/time/units.js';
import { createFakeLocation } from '../../test/fakes/location.js';

/** Reports `fix` every second once permission is given. Set `fix` to null to lose the signal. */
export function createBrowserLocation() {
  const location = {
    ...createFakeLocation(),
    access: 'requestable',
    fix: { altitudeMetres: 11_140, accuracyMetres: 8 },
  };
  setInterval(() => {
    if (location.fix) location.emitFix(location.fix);
  }, SECOND_MS);
  return location;
}
