import compareSemver from 'semver/functions/compare.js';
import validateSemver from 'semver/functions/valid.js';

// For example "9.4.1.2" or "v3.1 (456)".
const NUMERIC_VERSION_PATTERN = /^(?:version|v\.?)?\s*(\d+(?:\.\d+)*)\s*(?:\((\d+)\))?$/;
// For example "24.12.2026", or "12.24.2026" with the month first.
const YEAR_LAST_DATE_PATTERN = /^(0?[1-9]|[12]\d|3[01])\.(0?[1-9]|[12]\d|3[01])\.(20\d\d)$/;

const normalizeVersion = (version) =>
  typeof version === 'string' ? version.trim().toLowerCase() : '';

/** Compares dot-separated integers. A missing component counts as 0. */
function compareComponents(text, otherText) {
  const components = text.split('.');
  const otherComponents = otherText.split('.');
  for (let index = 0; index < Math.max(components.length, otherComponents.length); index += 1) {
    const difference = BigInt(components[index] ?? 0) - BigInt(otherComponents[index] ?? 0);
    if (difference) return difference < 0 ? -1 : 1;
  }
  return 0;
}

/** Whether both texts can be dates whose order differs from their order as version numbers. */
function hasAmbiguousDateOrder(texts) {
  if (!texts.every((text) => YEAR_LAST_DATE_PATTERN.test(text))) return false;
  return ['$3.$2.$1', '$3.$1.$2'].some((yearFirstTemplate) => {
    const dates = texts.map((text) => text.replace(YEAR_LAST_DATE_PATTERN, yearFirstTemplate));
    return compareComponents(...dates) !== compareComponents(...texts);
  });
}

/** Returns −1, 0 or 1 as `version` is older, equal or newer, and null when they have no order. */
export function compareVersions(version, otherVersion) {
  const texts = [version, otherVersion].map(normalizeVersion);
  if (texts.includes('')) return null;
  if (texts[0] === texts[1]) return 0;
  if (hasAmbiguousDateOrder(texts)) return null;
  if (texts.every((text) => validateSemver(text))) return compareSemver(...texts);

  const matches = texts.map((text) => NUMERIC_VERSION_PATTERN.exec(text));
  if (matches.includes(null)) return null;
  const [[, release, build], [, otherRelease, otherBuild]] = matches;
  const releaseOrder = compareComponents(release, otherRelease);
  return releaseOrder === 0 && build && otherBuild
    ? compareComponents(build, otherBuild)
    : releaseOrder;
}
