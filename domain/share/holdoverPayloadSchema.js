// The payload of the companion protocol, which ignores unknown keys.
import { array, boolean, number, object, string } from 'yup';
import { conditionsSchema } from '../holdover/conditions.js';
import { FLUID_TYPES, inputsSchema } from '../holdover/inputs.js';
import { MAX_START_AGE_HOURS } from '../holdover/timer.js';
import { WEATHER_CONDITIONS } from '../holdover/weatherConditions.js';
import { createEnumSchema, createIntegerSchema } from '../schemaFields.js';
import { DAY_MS, SECOND_MS } from '../time/units.js';
import { sharedInstantSchema, versionSchema } from './payloadFields.js';

export const PAYLOAD_TYPE = 'noice.share';

const secondsSchema = number()
  .required()
  .min(0)
  .max(DAY_MS / SECOND_MS);
const limitMinutesSchema = createIntegerSchema(0, MAX_START_AGE_HOURS * 60);

const fluidSchema = object({
  typeId: createEnumSchema(FLUID_TYPES),
  table: string().required(),
  entryTempC: object({ lower: number().required(), upper: number().required() }).required(),
  ratio: string().required(),
});

const timerSchema = object({
  state: createEnumSchema(['idle', 'running', 'paused']),
  // A default of 0 would give the longest possible time.
  startedSecAgo: secondsSchema.when('state', {
    is: 'idle',
    then: (schema) => schema.notRequired(),
  }),
  holdMarksSec: array(secondsSchema).nullable(),
});

// `dilution` and `surface` can be null when `fluidType` does not use them.
const exactInputsSchema = inputsSchema.pick(['dilution', 'surface', 'rampTestSpeed']).shape({
  fluidType: inputsSchema.fields.fluidType.required(),
  fluidId: inputsSchema.fields.fluidId.defined(),
  confirmedOatC: inputsSchema.fields.confirmedOatC.defined(),
  weatherCondition: createEnumSchema(WEATHER_CONDITIONS.map(({ id }) => id)),
});

const ageSchema = number().required().min(0);

const extensionSchema = object({
  inputs: exactInputsSchema.required().noUnknown(),
  ageMsByInput: object({ oatC: ageSchema, weatherCondition: ageSchema }).required(),
  snowVisibility: conditionsSchema.fields.snowVisibility.defined().noUnknown(),
  metar: conditionsSchema.fields.metar
    .shape({ observedAt: sharedInstantSchema })
    .defined()
    .noUnknown(),
  timer: object({
    startAt: sharedInstantSchema,
    minMinutes: limitMinutesSchema,
    maxMinutes: limitMinutesSchema,
    isAllowance: boolean().required(),
  })
    .defined()
    .nullable(),
});

export const holdoverHeaderSchema = object({
  type: createEnumSchema([PAYLOAD_TYPE]),
  v: versionSchema,
  crosscheck: object({ v: versionSchema }),
});

export const holdoverPayloadSchema = object({
  source: createEnumSchema(['FAA', 'TCA']),
  weather: object({ condition: string().nullable() }).required(),
  temperature: object({
    c: number().required(),
    value: number().required(),
    unit: createEnumSchema(['C', 'F']),
  }).required(),
  fluid: fluidSchema.nullable(),
  flapsExtended: boolean().required(),
  timer: timerSchema.required(),
  crosscheck: extensionSchema,
});
