import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { string } from 'yup';
import { getSchedule, isEffective } from '../../domain/revisions/revisionSchedule.js';
import { signUrl } from '../../functions/packages/signUrl.js';
import { readPackageFile, resolvePath } from '../readInputFile.js';
import { formatSchedule, readRevisions, updateRevisions } from './publishedRevisions.js';
import { readAirline } from './readAirline.js';
import { airlineIdOption, runAdminCommand } from './runAdminCommand.js';

const computeChecksum = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Downloads `url` as a device does. Resolves to the reason of a failure, or null. */
async function findDownloadFailure(url, signingKey, expectedChecksum) {
  try {
    const response = await fetch(signUrl(url, signingKey, Date.now()));
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (!response.ok) return `returned HTTP ${response.status}`;
    return computeChecksum(bytes) === expectedChecksum ? null : 'returned different content';
  } catch (error) {
    return `is unreachable (${error.cause?.code ?? error.message})`;
  }
}

await runAdminCommand({
  usage:
    'npm run admin:publish-package -- --project ID --airline ID --file FILE.zip --output-directory PATH',
  options: {
    airline: airlineIdOption,
    file: string().required(),
    'output-directory': string().required(),
  },

  async run({ airline: airlineId, file, 'output-directory': outputDirectory }, { firestore }) {
    const { zipBytes, qrhPackage } = await readPackageFile(file);
    const { aircraftType, qrhVersion, effectiveDate } = qrhPackage;
    const { baseUrl, signingKey } = await readAirline(firestore, airlineId);

    // A name derived from the content never replaces a revision that a device is downloading.
    const checksum = computeChecksum(zipBytes);
    const fileName = `${checksum}.zip`;
    const outputPath = path.join(resolvePath(outputDirectory), fileName);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, zipBytes);

    const url = new URL(fileName, baseUrl).href;
    const failure = await findDownloadFailure(url, signingKey, checksum);
    if (failure) {
      throw new Error(
        `Not published: ${url} ${failure}.\nServe ${outputPath} at that URL and repeat the command.`,
      );
    }

    const now = Date.now();
    const revision = {
      id: `${airlineId}_${checksum}`,
      airlineId,
      aircraftType,
      qrhVersion,
      effectiveDate,
      checksum,
      sizeBytes: zipBytes.length,
      url,
      publishedAt: now,
    };
    const { revisions } = await readRevisions(firestore, airlineId);
    const previous = getSchedule(
      revisions,
      aircraftType,
      isEffective(revision, now) ? now : Date.parse(effectiveDate),
    ).current;
    const schedule = await updateRevisions(firestore, revision, (entries) => [
      ...entries.filter((entry) => entry.checksum !== checksum),
      revision,
    ]);
    const effect = previous ? `in place of QRH ${previous.qrhVersion}` : 'as a new aircraft type';
    return `Published ${aircraftType} QRH ${qrhVersion} for ${airlineId} ${effect}\n${formatSchedule(schedule)}`;
  },
});
