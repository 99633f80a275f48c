import { collapseWhitespace, reportDefect } from './elements.js';

const NAMESPACE_ATTRIBUTE_PATTERN = /^(xmlns$|(xmlns|xml|xsi):)/;
const DECIMAL_PATTERN = /^[+-]?(\d{1,9}(\.\d*)?|\.\d+)$/;

export function checkAttributeNames(element, allowedNames) {
  for (const attributeName in element.attributes) {
    if (!allowedNames.includes(attributeName) && !NAMESPACE_ATTRIBUTE_PATTERN.test(attributeName)) {
      reportDefect(element, 'unknownAttribute', { attributeName });
    }
  }
}

/** Returns the trimmed value, or null when the attribute is absent or blank. */
export function readOptionalText(element, name) {
  const value = element.attributes[name];
  return value === undefined ? null : collapseWhitespace(value).trim() || null;
}

/** Reports a defect of an attribute's value, and returns null as the substitute. */
export function rejectValue(element, attributeName, code, values) {
  const value = readOptionalText(element, attributeName);
  reportDefect(element, code, { attributeName, value, ...values });
  return null;
}

/** Like the other readers, returns null after a defect. */
export function readRequiredText(element, attributeName) {
  const value = readOptionalText(element, attributeName);
  if (value === null) reportDefect(element, 'missingAttribute', { attributeName });
  return value;
}

/** Reads a value that stored state uses as an object key. */
export function readIdentifier(element, name) {
  const value = readRequiredText(element, name);
  return value in Object.prototype ? rejectValue(element, name, 'reservedName') : value;
}

/** Returns the member of `choices` that the attribute names in any letter case, or null. */
export function readChoice(element, name, choices) {
  const value = readOptionalText(element, name);
  if (value === null) return null;
  const choice = choices.find((candidate) => candidate.toLowerCase() === value.toLowerCase());
  return choice ?? rejectValue(element, name, 'unknownChoice', { choices });
}

export const readBoolean = (element, name) =>
  readChoice(element, name, ['true', 'false']) === 'true';

export function readNumber(element, name) {
  const value = readRequiredText(element, name);
  if (value === null) return null;
  // Adding 0 converts -0 to 0.
  return DECIMAL_PATTERN.test(value) ? Number(value) + 0 : rejectValue(element, name, 'notNumber');
}

export function readOptionalCount(element, name) {
  const value = readOptionalText(element, name);
  if (value === null) return null;
  return /^0*[1-9]\d*$/.test(value) ? Number(value) : rejectValue(element, name, 'notCount');
}

export function readOptionalDate(element, name) {
  const value = readOptionalText(element, name);
  if (value === null) return null;
  const isDate = new Date(`${value}T00:00:00Z`).toJSON()?.slice(0, 10) === value;
  return isDate ? value : rejectValue(element, name, 'notDate');
}

/** Reports each of `elements` whose attribute has the same `getKey(value)` as an earlier one's. */
export function checkUniqueValues(elements, name, getKey) {
  const keys = new Set();
  for (const element of elements) {
    const value = readOptionalText(element, name);
    if (value === null) continue;
    const key = getKey(value);
    if (keys.has(key)) rejectValue(element, name, 'duplicateValue');
    keys.add(key);
  }
}
