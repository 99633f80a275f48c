import { boolean, string } from 'yup';
import { formatSchedule, readRevisions, updateRevisions } from './publishedRevisions.js';
import { airlineIdOption, readAirline, runAdminCommand } from './runAdminCommand.js';

const formatRevisionNames = (revisions) =>
  [...new Set(revisions.map((entry) => `${entry.aircraftType} QRH ${entry.qrhVersion}`))]
    .sort()
    .join(', ');

await runAdminCommand({
  usage:
    'npm run admin:withdraw-package -- --project ID --airline ID --aircraft-type TYPE (--qrh-version VERSION | --all)',
  options: {
    airline: airlineIdOption,
    'aircraft-type': string().trim().required(),
    'qrh-version': string().trim(),
    all: boolean(),
  },

  async run(values, { firestore }) {
    const { airline: airlineId, 'aircraft-type': aircraftType, 'qrh-version': qrhVersion } = values;
    if (Boolean(qrhVersion) === Boolean(values.all)) {
      throw new Error('Give either --qrh-version or --all.');
    }
    await readAirline(firestore, airlineId);
    const isWithdrawn = (revision) =>
      revision.aircraftType === aircraftType && (values.all || revision.qrhVersion === qrhVersion);

    const { revisions, warnings } = await readRevisions(firestore, airlineId);
    if (!revisions.some(isWithdrawn)) {
      const message = `No such revision. Published: ${formatRevisionNames(revisions) || 'none'}.`;
      throw new Error([message, ...warnings].join('\n'));
    }
    const schedule = await updateRevisions(firestore, { airlineId, aircraftType }, (entries) =>
      entries.filter((revision) => !isWithdrawn(revision)),
    );
    return [
      `Withdrew ${formatRevisionNames(revisions.filter(isWithdrawn))} for ${airlineId}`,
      formatSchedule(schedule),
      ...warnings,
    ].join('\n');
  },
});
