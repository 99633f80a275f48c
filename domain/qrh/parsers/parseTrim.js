import { PackageError } from '../PackageError.js';
import { assertKnownAttributes, readNumber, readOptionalText } from '../xml/attributes.js';
import { assertNoChildren, getChildElements } from '../xml/elements.js';
import { assertUnique } from './assertUnique.js';

const describeTable = (variant) =>
  variant === null ? 'trim table without a variant' : `trim table for variant "${variant}"`;

const simplifyVariant = (variant) => variant?.toUpperCase().replace(/[\s_‐-―-]/g, '');

// Variants are compared exactly, so a near miss would give the aircraft the default table's trim.
function assertVariantSpelling(variant, aircraft) {
  const nearMiss = aircraft.find(
    (entry) =>
      entry.variant !== variant && simplifyVariant(entry.variant) === simplifyVariant(variant),
  );
  if (nearMiss) {
    throw new PackageError(`variant "${variant}" is spelled "${nearMiss.variant}" in the manifest`);
  }
}

function parseRow(element) {
  assertKnownAttributes(element, ['cgPercent', 'thsDeg']);
  assertNoChildren(element);
  return { cgPercent: readNumber(element, 'cgPercent'), thsDeg: readNumber(element, 'thsDeg') };
}

function parseTrimTable(element, aircraft) {
  assertKnownAttributes(element, ['variant']);
  const variant = readOptionalText(element, 'variant');
  assertVariantSpelling(variant, aircraft);
  const rows = getChildElements(element, ['row']).map(parseRow);
  if (rows.length < 2) {
    throw new PackageError(`the ${describeTable(variant)} needs at least two rows`);
  }
  assertUnique(
    rows,
    ({ cgPercent }) => cgPercent,
    ({ cgPercent }) => `duplicate cgPercent "${cgPercent}" in the ${describeTable(variant)}`,
  );
  return { variant, rows: rows.sort((first, second) => first.cgPercent - second.cgPercent) };
}

export function parseTrim(element, aircraft) {
  assertKnownAttributes(element, []);
  const trimTables = getChildElements(element, ['trimTable']).map((child) =>
    parseTrimTable(child, aircraft),
  );
  assertUnique(
    trimTables,
    ({ variant }) => variant,
    ({ variant }) => `duplicate ${describeTable(variant)}`,
  );
  return trimTables;
}
