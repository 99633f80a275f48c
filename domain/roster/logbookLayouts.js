/**
 * - `totals`: the flight time is the first that is above zero; a plain number has `unitMinutes`.
 * - `startTimes` and `endTimes`: pairs of block or engine times, for a row without a total.
 * - `exclusions`: a row with one of these filled is a simulator session or earlier experience.
 * - `dayFirstPattern`: the app's own spelling of a date, where that has the day first.
 */
const createLayout = ({ markerColumn, columns, ...layout }) => ({
  ...layout,
  requiredColumns: [columns.date, markerColumn ?? columns.totals[0]],
  columns,
});

const createPilotlogLayout = (date) => ({
  name: 'CrewLounge PILOTLOG',
  unitMinutes: 1,
  dayFirstPattern: /^\d\d[-/.]\d\d[-/.]\d{4}$/,
  columns: {
    date,
    totals: ['TIME_TOTAL'],
    startTimes: ['TIME_DEP'],
    endTimes: ['TIME_ARR'],
    exclusions: ['AC_ISSIM', 'IS_PREVEXP'],
  },
});

const createMyFlightbookLayout = (markerColumn) => ({
  name: 'MyFlightbook',
  markerColumn,
  unitMinutes: 60,
  columns: {
    date: 'Date',
    totals: ['Total Flight Time', 'Total Flight Time (HH:MM)'],
    startTimes: ['Block Out Time', 'Engine Start'],
    endTimes: ['Block In Time', 'Engine End'],
    exclusions: ['Ground Simulator'],
  },
});

export const LOGBOOK_LAYOUTS = [
  ...['PILOTLOG_DATE', 'mcc_DATE'].map(createPilotlogLayout),
  ...['Total Flight Time', 'Total Flight Time (HH:MM)'].map(createMyFlightbookLayout),
  {
    // Column names are compared without their spaces, which leaves these two alike.
    name: 'ForeFlight and LogTen',
    unitMinutes: 60,
    columns: {
      date: 'Date',
      totals: ['Total Time'],
      startTimes: ['TimeOut', 'Out'],
      endTimes: ['TimeIn', 'In'],
      exclusions: ['SimulatedFlight', 'Simulator'],
    },
  },
  {
    name: 'LogTen with keys',
    unitMinutes: 60,
    columns: {
      date: 'flight_flightDate',
      totals: ['flight_totalTime'],
      startTimes: ['flight_actualDepartureTime'],
      endTimes: ['flight_actualArrivalTime'],
      exclusions: ['flight_simulator'],
    },
  },
  {
    name: 'AIMS logbook report',
    dayFirstPattern: /^\d\d\/\d\d\/\d\d$/,
    columns: {
      date: 'Date',
      totals: ['FltTime'],
      startTimes: ['DepTime'],
      endTimes: ['ArrTime'],
      exclusions: ['SimTime'],
    },
  },
].map(createLayout);
