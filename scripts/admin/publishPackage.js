import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { boolean, string } from 'yup';
import { readPackage } from '../../domain/qrh/readPackage.js';
import { getRevisionOrder } from '../../domain/revisions/assessRevision.js';
import { getSchedule, isEffective } from '../../domain/revisions/revisionSchedule.js';
import { signUrl } from '../../functions/packages/signUrl.js';
import { resolvePath } from '../commandLine.js';
import { readPackageFile } from '../inputFiles.js';
import { computeChecksum } from '../revisions/createRevision.js';
import { formatComparison } from '../revisions/formatComparison.js';
import { formatSchedule, readRevisions, updateRevisions } from './publishedRevisions.js';
import { airlineIdOption, readAirline, runAdminCommand } from './runAdminCommand.js';

/** Downloads the file of `revision` as a device does. */
async function downloadRevision({ url, checksum }, signingKey) {
  const response = await fetch(signUrl(url, signingKey, Date.now())).catch((cause) => {
    throw new Error(`${url} is unreachable (${cause.cause?.code ?? cause.message})`, { cause });
  });
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (!response.ok) throw new Error(`${url} returned HTTP ${response.status}`);
  if (computeChecksum(bytes) !== checksum) throw new Error(`${url} returned different content`);
  return bytes;
}

/** A lost or invalid previous file must not block the publication that repairs it. */
async function compareWithPublished(previousRevision, qrhPackage, signingKey) {
  try {
    const previousPackage = await readPackage(await downloadRevision(previousRevision, signingKey));
    return await formatComparison(previousPackage, qrhPackage);
  } catch (error) {
    const reason = error.code === 'invalidPackage' ? 'its package is invalid' : error.message;
    return `Not compared with QRH ${previousRevision.qrhVersion}: ${reason}.`;
  }
}

async function serveFile(revision, zipBytes, { outputDirectory, signingKey }) {
  const outputPath = path.join(resolvePath(outputDirectory), path.basename(revision.url));
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, zipBytes);
  await downloadRevision(revision, signingKey).catch((cause) => {
    const advice = `Serve ${outputPath} at that URL and repeat the command.`;
    throw new Error(`Not published: ${cause.message}.\n${advice}`, { cause });
  });
}

function describeEffect(revision, previousRevision, revisions) {
  if (!previousRevision) {
    const isNewType = revisions.every(({ aircraftType }) => aircraftType !== revision.aircraftType);
    return isNewType ? 'as a new aircraft type' : 'as its earliest revision';
  }
  if (previousRevision.checksum === revision.checksum) return 'again';
  const dateText = isEffective(revision, Date.now()) ? '' : ` from ${revision.effectiveDate}`;
  const effect = `in place of QRH ${previousRevision.qrhVersion}${dateText}`;
  return getRevisionOrder(revision, previousRevision) === 'later'
    ? effect
    : `${effect}\nIts version and date do not show that it is later, so devices ask before installing it.`;
}

await runAdminCommand({
  usage:
    'npm run admin:publish-package -- --project ID --airline ID --file FILE.zip (--output-directory PATH | --dry-run)',
  options: {
    airline: airlineIdOption,
    file: string().required(),
    'output-directory': string().when('dry-run', {
      is: true,
      otherwise: (schema) => schema.required(),
    }),
    'dry-run': boolean(),
  },

  async run(values, { firestore }) {
    const { airline: airlineId, 'output-directory': outputDirectory, 'dry-run': isDryRun } = values;
    const { zipBytes, qrhPackage } = await readPackageFile(values.file);
    const { aircraftType, qrhVersion, effectiveDate } = qrhPackage;
    const { baseUrl, signingKey } = await readAirline(firestore, airlineId);
    const { revisions, warnings } = await readRevisions(firestore, airlineId);

    // Names derived from the content never replace a revision that a device is downloading.
    const checksum = computeChecksum(zipBytes);
    const now = Date.now();
    const revision = {
      id: `${airlineId}_${checksum}`,
      airlineId,
      aircraftType,
      qrhVersion,
      effectiveDate,
      checksum,
      sizeBytes: zipBytes.length,
      url: new URL(`${checksum}.zip`, baseUrl).href,
      publishedAt: now,
    };
    const addRevision = (entries) => [
      ...entries.filter((entry) => entry.checksum !== checksum),
      revision,
    ];
    const appliesAt = isEffective(revision, now) ? now : Date.parse(effectiveDate);
    const previousRevision = getSchedule(revisions, aircraftType, appliesAt).current;
    const comparison =
      previousRevision && (await compareWithPublished(previousRevision, qrhPackage, signingKey));

    if (!isDryRun) await serveFile(revision, zipBytes, { outputDirectory, signingKey });
    const schedule = isDryRun
      ? getSchedule(addRevision(revisions), aircraftType, now)
      : await updateRevisions(firestore, revision, addRevision);
    const effect = describeEffect(revision, previousRevision, revisions);
    return [
      ...(comparison ? [comparison, ''] : []),
      `${isDryRun ? 'Would publish' : 'Published'} ${aircraftType} QRH ${qrhVersion} for ${airlineId} ${effect}`,
      formatSchedule(schedule),
      ...warnings,
    ].join('\n');
  },
});
