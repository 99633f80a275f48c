import { writeFile } from 'node:fs/promises';
import { string } from 'yup';
import { resolvePath } from '../commandLine.js';
import { readRevisions } from './publishedRevisions.js';
import { buildReportRows, formatCsv, formatSummary, formatTable } from './reportRows.js';
import { airlineIdOption, readAirline, runAdminCommand } from './runAdminCommand.js';

async function listMembers(auth, airlineId) {
  const members = [];
  let pageToken;
  do {
    const page = await auth.listUsers(undefined, pageToken);
    members.push(...page.users.filter(({ customClaims }) => customClaims?.airlineId === airlineId));
    pageToken = page.pageToken;
  } while (pageToken);
  return members;
}

async function listReports(firestore, airlineId) {
  const query = firestore.collection('deviceReports').where('airlineId', '==', airlineId);
  const { docs } = await query.get();
  return docs.map((snapshot) => ({
    ...snapshot.data(),
    reportedAt: snapshot.get('reportedAt').toMillis(),
  }));
}

await runAdminCommand({
  usage: 'npm run admin:report -- --project ID --airline ID [--csv FILE.csv]',
  options: { airline: airlineIdOption, csv: string().min(1) },

  async run({ airline: airlineId, csv: csvPath }, { auth, firestore }) {
    await readAirline(firestore, airlineId);
    const [members, reports, { revisions, warnings }] = await Promise.all([
      listMembers(auth, airlineId),
      listReports(firestore, airlineId),
      readRevisions(firestore, airlineId),
    ]);
    const rows = buildReportRows({ members, reports, revisions }, Date.now());

    if (csvPath) await writeFile(resolvePath(csvPath), formatCsv(rows));
    const body = csvPath ? `Wrote ${resolvePath(csvPath)}` : formatTable(rows);
    return [body, '', formatSummary(rows), ...warnings].join('\n');
  },
});
