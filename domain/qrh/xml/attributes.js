import { PackageError } from '../PackageError.js';
import { collapseWhitespace } from './elements.js';

const NAMESPACE_ATTRIBUTE_PATTERN = /^(xmlns$|(xmlns|xml|xsi):)/;
const DECIMAL_PATTERN = /^[+-]?(\d{1,9}(\.\d*)?|\.\d+)$/;

export function assertKnownAttributes(element, allowedNames) {
  for (const name of Object.keys(element.attributes)) {
    if (!allowedNames.includes(name) && !NAMESPACE_ATTRIBUTE_PATTERN.test(name)) {
      throw new PackageError(`unknown attribute "${name}" on <${element.name}>`);
    }
  }
}

/** Returns the trimmed value, or null when the attribute is absent or blank. */
export function readOptionalText(element, name) {
  const value = element.attributes[name];
  return value === undefined ? null : collapseWhitespace(value).trim() || null;
}

export function readRequiredText(element, name) {
  const value = readOptionalText(element, name);
  if (value === null) {
    throw new PackageError(`<${element.name}> is missing the attribute "${name}"`);
  }
  return value;
}

/** `problem` completes a sentence whose subject is the quoted attribute. */
export const createAttributeError = (element, name, problem) =>
  new PackageError(`${name}="${readOptionalText(element, name)}" on <${element.name}> ${problem}`);

/** Reads a value that stored state uses as an object key. */
export function readIdentifier(element, name) {
  const value = readRequiredText(element, name);
  if (value in Object.prototype) throw createAttributeError(element, name, 'is a reserved name');
  return value;
}

/** Returns the member of `choices` that the attribute names in any letter case, or null. */
export function readChoice(element, name, choices) {
  const value = readOptionalText(element, name);
  if (value === null) return null;
  const choice = choices.find((candidate) => candidate.toLowerCase() === value.toLowerCase());
  if (!choice) throw createAttributeError(element, name, `must be ${choices.join(' or ')}`);
  return choice;
}

export const readBoolean = (element, name) =>
  readChoice(element, name, ['true', 'false']) === 'true';

export function readNumber(element, name) {
  const value = readRequiredText(element, name);
  if (!DECIMAL_PATTERN.test(value)) {
    throw createAttributeError(element, name, 'is not a number such as 2 or -1.5');
  }
  // Adding 0 converts -0 to 0.
  return Number(value) + 0;
}

export function readOptionalCount(element, name) {
  const value = readOptionalText(element, name);
  if (value === null) return null;
  if (!/^0*[1-9]\d*$/.test(value)) {
    throw createAttributeError(element, name, 'is not a whole number from 1 up');
  }
  return Number(value);
}

export function readOptionalDate(element, name) {
  const value = readOptionalText(element, name);
  if (value !== null && new Date(`${value}T00:00:00Z`).toJSON()?.slice(0, 10) !== value) {
    throw createAttributeError(element, name, 'is not a date in the form YYYY-MM-DD');
  }
  return value;
}
