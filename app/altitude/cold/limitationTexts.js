import { formatAltitude } from '../../../domain/altitude/altitudeUnits.js';
import { METHOD_LIMITS_FEET } from '../../../domain/altitude/calculateColdCorrection.js';

/** The row label and the explanation of each `limitation` of calculateColdCorrection. */
export const LIMITATION_TEXTS = {
  belowAerodrome: {
    label: 'Below the aerodrome',
    message: 'Enter published altitudes, not heights, and check the elevation.',
  },
  elevationAboveLimit: {
    label: 'Outside the method’s limits',
    message: `At an aerodrome above ${formatAltitude(METHOD_LIMITS_FEET.elevation)} ft, this method can add too little.`,
  },
  heightAboveLimit: {
    label: 'Outside the method’s limits',
    message: `More than ${formatAltitude(METHOD_LIMITS_FEET.height)} ft above the aerodrome, this method can add too little.`,
  },
};
