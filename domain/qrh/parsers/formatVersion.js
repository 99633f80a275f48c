import { PackageError } from '../PackageError.js';
import { createAttributeError, readNumber } from '../xml/attributes.js';

const FORMAT_VERSIONS = [1, 2];
const FORMAT_2_NAMES = ['deferred', 'msns', 'operator', 'timerSeconds', 'timerRepeats'];

export function readFormatVersion(manifestElement) {
  const formatVersion = readNumber(manifestElement, 'formatVersion');
  if (FORMAT_VERSIONS.includes(formatVersion)) return formatVersion;
  const problem =
    formatVersion > FORMAT_VERSIONS.at(-1)
      ? 'is newer than this app supports; update the app'
      : `must be ${FORMAT_VERSIONS.join(' or ')}`;
  throw createAttributeError(manifestElement, 'formatVersion', problem);
}

/**
 * Refuses format 2 syntax on a manifest or block `element` of a package that declares format 1.
 * An app that reads only format 1 would call it unknown, instead of asking for an update.
 */
export function assertDeclaredFormat(element, formatVersion) {
  if (formatVersion >= 2) return;
  const name = FORMAT_2_NAMES.find(
    (entry) => entry === element.name || entry in element.attributes,
  );
  if (name) throw new PackageError(`"${name}" needs formatVersion="2" in the manifest`);
}
