import compareSemver from 'semver/functions/compare.js';
import validateSemver from 'semver/functions/valid.js';

// For example "9.4.1.2" or "v3.1 (456)".
const NUMERIC_VERSION_PATTERN = /^(?:version|v\.?)?\s*(\d+(?:\.\d+)*)\s*(?:\((\d+)\))?$/;
const YEAR_FIRST_DATE_PATTERN = /^(20\d\d)[-/](0?[1-9]|1[0-2])[-/](0?[1-9]|[12]\d|3[01])$/;

// Each pattern captures a day and a month in either order, or a month alone, and then the year.
const YEAR_LAST_DATE_PATTERNS = [
  /^(0?[1-9]|[12]\d|3[01])\.(0?[1-9]|[12]\d|3[01])\.20(\d\d)$/,
  /^(0[1-9]|[12]\d|3[01])\.(0[1-9]|[12]\d|3[01])\.([23]\d)$/,
  /^()(0?[1-9]|1[0-2])\.20(\d\d)$/,
];
// These also match ordinary version numbers, such as "5.2.26".
const POSSIBLE_DATE_PATTERNS = [
  /^(0?[1-9]|[12]\d|3[01])\.(0?[1-9]|[12]\d|3[01])\.(?:20)?([23]\d)$/,
  /^(0[1-9]|[12]\d|3[01])(0[1-9]|[12]\d|3[01])(?:20)?([23]\d)$/,
  /^()(0?[1-9]|1[0-2])\.(?:20)?([23]\d)$/,
];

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

/** Returns the order of `texts` as day-first and as month-first dates, if both match `patterns`. */
function listDateOrders(texts, patterns) {
  const matches = texts.map((text) => patterns.map((pattern) => pattern.exec(text)).find(Boolean));
  if (matches.includes(undefined)) return [];
  return [
    matches.map(([, day, month, year]) => `${year}.${month}.${day}`),
    matches.map(([, month, day, year]) => `${year}.${month}.${day}`),
  ].map((dates) => compareComponents(...dates));
}

/** The App Store reports no build, so a build counts only when `otherBuild` is given. */
function compareBuilds(build, otherBuild) {
  if (!otherBuild || build === otherBuild) return 0;
  const areNumbers = [build, otherBuild].every((text) => /^\d+(\.\d+)*$/.test(text));
  return areNumbers ? compareComponents(build, otherBuild) : null;
}

/** Returns −1, 0 or 1 as `version` is older, equal or newer, and null when they have no order. */
export function compareVersions(version, otherVersion) {
  const texts = [version, otherVersion].map(normalizeVersion);
  if (texts.includes('')) return null;
  if (texts[0] === texts[1]) return 0;
  if (texts.every((text) => YEAR_FIRST_DATE_PATTERN.test(text))) {
    return compareComponents(...texts.map((text) => text.replace(/[-/]/g, '.')));
  }
  const dateOrders = listDateOrders(texts, YEAR_LAST_DATE_PATTERNS);
  if (dateOrders.some((order) => order !== compareComponents(...texts))) return null;
  if (texts.every((text) => validateSemver(text))) {
    return compareSemver(...texts) || compareBuilds(...texts.map((text) => text.split('+')[1]));
  }

  const matches = texts.map((text) => NUMERIC_VERSION_PATTERN.exec(text));
  if (matches.includes(null)) return null;
  const [[, release, build], [, otherRelease, otherBuild]] = matches;
  return compareComponents(release, otherRelease) || compareBuilds(build, otherBuild);
}

/** Whether `version` is the earlier one when both are read as dates, as "9.12.26" and "5.1.27". */
export const canBeEarlierDate = (version, otherVersion) =>
  listDateOrders([version, otherVersion].map(normalizeVersion), POSSIBLE_DATE_PATTERNS).includes(
    -1,
  );
