import { readNumber, rejectValue } from '../xml/attributes.js';
import { reportDefect } from '../xml/elements.js';

const FORMAT_VERSIONS = [1, 2];
const FORMAT_2_NAMES = ['deferred', 'msns', 'operator', 'timerSeconds', 'timerRepeats'];

export function readFormatVersion(manifestElement) {
  const formatVersion = readNumber(manifestElement, 'formatVersion');
  if (formatVersion === null || FORMAT_VERSIONS.includes(formatVersion)) return formatVersion;
  const code = formatVersion > FORMAT_VERSIONS.at(-1) ? 'newerFormat' : 'unknownChoice';
  return rejectValue(manifestElement, 'formatVersion', code, { choices: FORMAT_VERSIONS });
}

/**
 * Reports format 2 syntax on a manifest or block `element` of a package that declares format 1.
 * An app that reads only format 1 would call it unknown, instead of asking for an update.
 */
export function checkDeclaredFormat(element, formatVersion) {
  if (formatVersion >= 2) return;
  for (const name of [element.name, ...Object.keys(element.attributes)]) {
    if (FORMAT_2_NAMES.includes(name)) reportDefect(element, 'needsFormat2', { name });
  }
}
