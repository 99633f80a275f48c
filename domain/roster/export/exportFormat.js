// One row per record. Its main fields have columns, and "Details" holds as JSON each other field
// that differs from its schema's default, so that a new field needs no change here.
import { number, object } from 'yup';
import { dutySchema, sectorSchema } from '../../ftl/dutySchema.js';
import { dayTotalSchema, dutySettingsSchema } from '../../ftl/rosterSchemas.js';
import { importSettingsSchema, rosteredDutySchema } from '../importSchemas.js';

export const EXPORT_VERSION = 1;

/** However a spreadsheet respells the dates, this one shows their order of day and month. */
export const REFERENCE_DATE = '2000-12-31';

export const EXPORT_LAYOUT = {
  requiredColumns: ['Record', 'Start UTC', 'Details'],
  columns: {
    record: 'Record',
    dutyNumber: 'Duty',
    sectorNumber: 'Sector',
    type: 'Type',
    name: 'Name',
    from: 'From',
    to: 'To',
    startUtc: 'Start UTC',
    endUtc: 'End UTC',
    dutyTime: 'Duty time',
    flightTime: 'Flight time',
    details: 'Details',
  },
};

const createRecordType = (schema, cells = {}) => ({
  schema,
  defaults: schema.getDefault(),
  cells: Object.entries(cells),
});

const DUTY_CELLS = {
  type: ['type', 'dutyType'],
  name: ['label', 'text'],
  startUtc: ['reportAt', 'instant'],
};

/** By the text in "Record". `cells` gives the field and the format of each column that is read. */
export const RECORD_TYPES = {
  'crosscheck export': createRecordType(
    object({
      version: number().required(),
      exportedAt: number().required(),
      rowCount: number().required(),
    }),
  ),
  settings: createRecordType(dutySettingsSchema.omit(['openingBalances'])),
  'import settings': createRecordType(
    importSettingsSchema.pick(['codeMeanings', 'carrierMeanings', 'reportLeadMinutes']),
  ),
  duty: createRecordType(dutySchema, DUTY_CELLS),
  activity: createRecordType(dutySchema, { ...DUTY_CELLS, endUtc: ['endAt', 'instant'] }),
  sector: createRecordType(sectorSchema, {
    name: ['flightNumber', 'text'],
    from: ['from', 'text'],
    to: ['to', 'text'],
    startUtc: ['offBlocksAt', 'instant'],
    endUtc: ['onBlocksAt', 'instant'],
  }),
  'as rostered': createRecordType(rosteredDutySchema),
  'day total': createRecordType(dayTotalSchema, {
    startUtc: ['date', 'date'],
    dutyTime: ['dutyMinutes', 'duration'],
    flightTime: ['flightMinutes', 'duration'],
  }),
  'opening balance': createRecordType(dutySettingsSchema.fields.openingBalances.innerType, {
    endUtc: ['lastDate', 'date'],
    flightTime: ['flightMinutes', 'duration'],
  }),
};
