import { FailureError } from '../../failure.js';
import { getDeclaredSize, inflateEntry, loadZipEntries } from '../../qrh/archive/zipEntries.js';
import { assertTextSize, rethrowAsSourceFailure } from '../limits.js';
import { listChildren, parseXmlTree } from './xmlTree.js';

function resolveTarget(partPath, target) {
  const segments = target.startsWith('/') ? [] : partPath.split('/').slice(0, -1);
  for (const segment of target.split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

/** Opens a Word or Excel file within the size limits of a package. Inflates parts on demand. */
export async function openOfficeFile(fileBytes, timeSlicer) {
  const entries = await loadZipEntries(fileBytes).catch(rethrowAsSourceFailure);
  const entriesByPath = new Map(entries.map((entry) => [entry.name.toLowerCase(), entry]));
  const findEntry = (path) => entriesByPath.get(path?.toLowerCase());

  async function readBytes(path) {
    const bytes = findEntry(path) && (await inflateEntry(findEntry(path), timeSlicer));
    if (!bytes) throw new FailureError('sourceDamaged');
    return bytes;
  }

  async function readXml(path, streamOptions) {
    if (findEntry(path)) assertTextSize(getDeclaredSize(findEntry(path)));
    return parseXmlTree(await readBytes(path), timeSlicer, streamOptions);
  }

  /** Resolves to `{ id, type, path }` for each part that the part at `partPath` refers to. */
  async function readRelationships(partPath) {
    const path = partPath.replace(/[^/]*$/, '_rels/$&.rels');
    if (!findEntry(path)) return [];
    return listChildren(await readXml(path), 'Relationship').map(
      ({ attributes: { Id, Type = '', Target = '' } }) => ({
        id: Id,
        type: Type.split('/').at(-1),
        path: resolveTarget(partPath, Target),
      }),
    );
  }

  /** Resolves to the root of the related part of `type`, or to undefined when there is none. */
  async function readRelatedXml(relationships, type) {
    const relationship = relationships.find((candidate) => candidate.type === type);
    return relationship && readXml(relationship.path);
  }

  const rootRelationships = await readRelationships('');
  return {
    mainPath: rootRelationships.find(({ type }) => type === 'officeDocument')?.path ?? '',
    hasPart: (path) => Boolean(findEntry(path)),
    readBytes,
    readXml,
    readRelationships,
    readRelatedXml,
  };
}
