// Word stores no list numbers, yet a procedure can say "go to step 5".
import { findChild, listChildren } from '../office/xmlTree.js';
import { getChildValue } from './wordStyles.js';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const MAX_LETTERED_NUMBER = 39;

const formatLetter = (number) =>
  ALPHABET[(number - 1) % ALPHABET.length].repeat(Math.ceil(number / ALPHABET.length));

const formatRoman = (number) => 'x'.repeat(number / 10) + ROMAN_UNITS[number % 10];

function formatListNumber(number, format = '') {
  if (format === 'decimalZero') return String(number).padStart(2, '0');
  const [, letterCase, system] = /^(lower|upper)(Letter|Roman)$/.exec(format) ?? [];
  if (!system || !(number >= 1 && number <= MAX_LETTERED_NUMBER)) return String(number);
  const text = system === 'Letter' ? formatLetter(number) : formatRoman(number);
  return letterCase === 'upper' ? text.toUpperCase() : text;
}

const indexChildren = (element, name, attributeName) =>
  new Map(listChildren(element, name).map((child) => [child.attributes[attributeName], child]));

/**
 * Returns `countListItem({ listId, listLevel })`, to be called for each paragraph in order. That
 * returns `{ isBullet: true }`, `{ label }` such as "3.", or `{}` outside a list.
 */
export function createListCounter(numberingRoot) {
  const definitions = indexChildren(numberingRoot, 'abstractNum', 'w:abstractNumId');
  const lists = indexChildren(numberingRoot, 'num', 'w:numId');
  // The lists of one definition continue each other's numbers, unless they override the start.
  const numbersByDefinition = new Map([...definitions.values()].map((element) => [element, []]));
  const appliedOverrides = new Set();

  return function countListItem({ listId, listLevel }) {
    const list = lists.get(listId);
    const definition = definitions.get(getChildValue(list, 'abstractNumId'));
    if (!definition) return {};
    const levels = indexChildren(definition, 'lvl', 'w:ilvl');
    const overrides = indexChildren(list, 'lvlOverride', 'w:ilvl');
    const getLevelValue = (level, name) =>
      getChildValue(findChild(overrides.get(`${level}`), 'lvl') ?? levels.get(`${level}`), name);
    const getStartNumber = (level) => Number(getLevelValue(level, 'start') ?? 1);
    if (getLevelValue(listLevel, 'numFmt') === 'bullet') return { isBullet: true };

    const numbers = numbersByDefinition.get(definition);
    const override = overrides.get(`${listLevel}`);
    const restartValue =
      !appliedOverrides.has(override) && getChildValue(override, 'startOverride');
    appliedOverrides.add(override);
    numbers.splice(listLevel + 1);
    numbers[listLevel] = restartValue
      ? Number(restartValue)
      : (numbers[listLevel] ?? getStartNumber(listLevel) - 1) + 1;

    const formatLevel = (level) =>
      formatListNumber(numbers[level] ?? getStartNumber(level), getLevelValue(level, 'numFmt'));
    const template = getLevelValue(listLevel, 'lvlText') ?? '';
    return { label: template.replace(/%(\d)/g, (_, levelNumber) => formatLevel(levelNumber - 1)) };
  };
}
