import {
  checkAttributeNames,
  checkUniqueValues,
  readNumber,
  readOptionalText,
} from '../xml/attributes.js';
import { checkNoChildren, getChildElements, reportDefect } from '../xml/elements.js';

const simplifyVariant = (variant) => variant?.toUpperCase().replace(/[\s_‐-―-]/g, '');

// Variants are compared exactly, so another spelling would select the default table's trim.
function checkVariantSpelling(element, variant, aircraft) {
  const manifestVariant = aircraft
    .map((entry) => entry.variant)
    .find((other) => other !== variant && simplifyVariant(other) === simplifyVariant(variant));
  if (manifestVariant) reportDefect(element, 'variantSpelling', { variant, manifestVariant });
}

function parseRow(element) {
  checkAttributeNames(element, ['cgPercent', 'thsDeg']);
  checkNoChildren(element);
  return { cgPercent: readNumber(element, 'cgPercent'), thsDeg: readNumber(element, 'thsDeg') };
}

function parseTrimTable(element, aircraft) {
  checkAttributeNames(element, ['variant']);
  const variant = readOptionalText(element, 'variant');
  checkVariantSpelling(element, variant, aircraft);
  const rowElements = getChildElements(element, ['row']);
  if (rowElements.length < 2) reportDefect(element, 'tooFewTrimRows', { variant });
  checkUniqueValues(rowElements, 'cgPercent', (value) => (isNaN(value) ? value : Number(value)));
  const rows = rowElements.map(parseRow);
  return { variant, rows: rows.sort((first, second) => first.cgPercent - second.cgPercent) };
}

export function parseTrim(element, aircraft) {
  checkAttributeNames(element, []);
  const trimTablesByVariant = new Map();
  for (const child of getChildElements(element, ['trimTable'])) {
    const { variant, rows } = parseTrimTable(child, aircraft);
    if (trimTablesByVariant.has(variant)) reportDefect(child, 'duplicateTrimTable', { variant });
    trimTablesByVariant.set(variant, { variant, rows });
  }
  return [...trimTablesByVariant.values()];
}
