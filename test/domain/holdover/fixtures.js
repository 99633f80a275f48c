import * as fc from 'fast-check';
import { conditionsSchema } from '../../../domain/holdover/conditions.js';
import { loadGuidelines } from '../../../domain/holdover/guidelines.js';
import {
  DEFAULT_INPUTS,
  DILUTIONS,
  FLUID_TYPES,
  OAT_RANGE_C,
} from '../../../domain/holdover/inputs.js';
import { parseMetar } from '../../../domain/holdover/metar/findMetars.js';
import {
  HOLDOVER_CONDITIONS,
  WEATHER_CONDITIONS,
} from '../../../domain/holdover/weatherConditions.js';

export const FAA = loadGuidelines('FAA');
export const TC = loadGuidelines('TC');

export const LAUNCH = { fluidType: 4, fluidId: 'clariant-safewing-mp-iv-launch' };
export const AEROCLEAR = { fluidType: 3, fluidId: 'allclear-aeroclear-max' };

/** FAA Table 20 gives 15–30 min. */
export const FREEZING_RAIN_INPUTS = {
  ...DEFAULT_INPUTS,
  fluidType: 4,
  weatherCondition: 'lightFreezingRain',
  oatC: -3,
};

export const createConditions = (inputs) =>
  conditionsSchema.cast({ inputs: { ...FREEZING_RAIN_INPUTS, ...inputs } });

/** Moderate snow by night and by day, observed 10 minutes before the tests' clock. */
export const SNOW_METAR = 'LOWW 120550Z 32012KT 1200 -SN BR OVC008 M04/M05 Q1009';

/** The change of applyChange for a pasted `text`. */
export const createMetarChange = (text, period = 'night') => ({
  metar: { report: parseMetar(text), period },
});

const createIdArbitrary = (conditions) => fc.constantFrom(...conditions.map(({ id }) => id));

/** Favours `common`, so that most generated inputs have a holdover time. */
const createBiasedArbitrary = (common, rare) => fc.oneof({ arbitrary: common, weight: 4 }, rare);

const fluidArbitrary = fc.oneof(
  fc.constantFrom(...FLUID_TYPES.map((fluidType) => ({ fluidType, fluidId: null }))),
  fc.constantFrom(...FAA.fluids.map(({ id, fluidType }) => ({ fluidType, fluidId: id }))),
);

const FIELD_ARBITRARIES = {
  authority: fc.constantFrom('FAA', 'TC'),
  dilution: createBiasedArbitrary(fc.constant(100), fc.constantFrom(...DILUTIONS)),
  surface: fc.constantFrom('aluminum', 'composite'),
  rampTestSpeed: fc.constantFrom('low', 'middle', 'high'),
  weatherCondition: createBiasedArbitrary(
    createIdArbitrary(HOLDOVER_CONDITIONS),
    createIdArbitrary(WEATHER_CONDITIONS),
  ),
  oatC: createBiasedArbitrary(fc.integer({ min: -12, max: 3 }), fc.integer(OAT_RANGE_C)),
  flapsDeployed: fc.boolean(),
};

export const inputsArbitrary = fc
  .tuple(fluidArbitrary, fc.record(FIELD_ARBITRARIES))
  .map(([fluid, fields]) => ({ ...fluid, ...fields }));

export const inputChangeArbitrary = fc.oneof(
  fluidArbitrary,
  ...Object.entries(FIELD_ARBITRARIES).map(([name, arbitrary]) => fc.record({ [name]: arbitrary })),
);
