import { assessDeviceReport } from '../../domain/server/deviceReport.js';
import { escapeCellText, formatCsvRows } from '../../domain/text/csv.js';

// In the order of the report.
const STATUSES = ['outdated', 'never seen', 'current'];

const COLUMN_TITLES = {
  status: 'Status',
  member: 'Member',
  device: 'Device',
  installed: 'Installed',
  required: 'Required',
  app: 'App',
  lastReport: 'Last report',
  deviceId: 'Device ID',
};

/** Shortens the UUID to its first group, which admin:retire-device takes. */
export const formatDeviceId = (deviceId) => deviceId.slice(0, 8);

// Devices write these texts, and a control character could rewrite the terminal's lines.
const replaceControlCharacters = (text) => text.replace(/[\p{Cc}\p{Cf}]/gu, ' ');

const formatRevision = ({ aircraftType, qrhVersion }) => `${aircraftType} QRH ${qrhVersion}`;

function formatRequirement({ aircraftType, qrhVersion, currentListing }) {
  if (!currentListing) return `no ${aircraftType} revision is in effect`;
  const suffix = currentListing.qrhVersion === qrhVersion ? ' as published' : '';
  return `${formatRevision(currentListing)}${suffix}`;
}

function describeDevice(report, revisions, now) {
  const { isCurrent, packages } = assessDeviceReport(report, revisions, now);
  return {
    status: isCurrent ? 'current' : 'outdated',
    device: report.deviceName,
    installed: packages.map(formatRevision).join('; ') || 'no handbook',
    required: packages
      .filter((entry) => !entry.isCurrent)
      .map(formatRequirement)
      .join('; '),
    app: `v${report.appVersion}`,
    lastReport: `${new Date(report.reportedAt).toISOString().slice(0, 16).replace('T', ' ')} UTC`,
    deviceId: formatDeviceId(report.deviceId),
  };
}

/**
 * Returns one row for each device of each of the Auth users `members`, and one if it has none.
 * A device that members share has the state of its latest report.
 */
export function buildReportRows({ members, reports, revisions }, now) {
  const emailsByUserId = new Map(members.map(({ uid, email }) => [uid, email]));
  const devicesByUserId = new Map(members.map(({ uid }) => [uid, []]));
  const memberReports = reports
    .filter(({ ownerId }) => devicesByUserId.has(ownerId))
    .sort((report, other) => report.reportedAt - other.reportedAt);
  const latestByDeviceId = new Map(memberReports.map((report) => [report.deviceId, report]));
  for (const { ownerId, deviceId } of memberReports) {
    const report = latestByDeviceId.get(deviceId);
    const device = describeDevice(report, revisions, now);
    if (report.ownerId !== ownerId) {
      device.lastReport += ` by ${emailsByUserId.get(report.ownerId)}`;
    }
    devicesByUserId.get(ownerId).push(device);
  }

  return members
    .flatMap(({ uid, email = uid }) => {
      const devices = devicesByUserId.get(uid);
      const rows = devices.length > 0 ? devices : [{ status: 'never seen' }];
      return rows.map((row) => ({ ...row, member: email }));
    })
    .sort(
      (row, other) =>
        STATUSES.indexOf(row.status) - STATUSES.indexOf(other.status) ||
        row.member.localeCompare(other.member),
    );
}

const listCells = (rows) =>
  [COLUMN_TITLES, ...rows].map((row) =>
    Object.keys(COLUMN_TITLES).map((key) => replaceControlCharacters(row[key] ?? '')),
  );

export function formatTable(rows) {
  const cellRows = listCells(rows);
  const widths = cellRows[0].map((_, index) =>
    cellRows.reduce((width, cells) => Math.max(width, cells[index].length), 0),
  );
  return cellRows
    .map((cells) => cells.map((cell, index) => cell.padEnd(widths[index])).join('  '))
    .map((line) => line.trimEnd())
    .join('\n');
}

export const formatCsv = (rows) =>
  formatCsvRows(listCells(rows).map((cells) => cells.map(escapeCellText)));

export const formatSummary = (rows) =>
  STATUSES.map((status) => `${rows.filter((row) => row.status === status).length} ${status}`).join(
    ', ',
  );
