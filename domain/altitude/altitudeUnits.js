const METRES_PER_FOOT = 0.3048;
export const HPA_PER_INHG = 33.8639;

export const convertMetresToFeet = (metres) => metres / METRES_PER_FOOT;

export const convertFeetToMetres = (feet) => feet * METRES_PER_FOOT;

/** "35,530" or "−1,240", in every locale. */
export function formatAltitude(altitude) {
  const roundedAltitude = Math.round(altitude);
  const digits = String(Math.abs(roundedAltitude)).replace(/\B(?=(\d{3})+$)/g, ',');
  return roundedAltitude < 0 ? `−${digits}` : digits;
}

/** "FL090" */
export const formatFlightLevel = (flightLevel) => `FL${String(flightLevel).padStart(3, '0')}`;
