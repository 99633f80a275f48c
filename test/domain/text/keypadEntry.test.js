import * as fc from 'fast-check';
import {
  applyKeypadKey,
  createNumberEntry,
  getIntegerDigitCount,
  parseNumberEntry,
} from '../../../domain/text/keypadEntry.js';

const TEMPERATURE = { min: -60, max: 50, requiresSign: true };
const ELEVATION = { min: -1500, max: 9999 };
const QNH = { min: 870, max: 1090 };
const CG = { min: 16.5, max: 40, maxDigitCount: 4 };

function pressKeys(shownValue, keys, range) {
  const maxDigitCount = range.maxDigitCount ?? getIntegerDigitCount(range);
  return [...keys].reduce(
    (entry, key) => applyKeypadKey(entry, key, maxDigitCount),
    createNumberEntry(shownValue, range),
  );
}

const parseKeys = (shownValue, keys, range) =>
  parseNumberEntry(pressKeys(shownValue, keys, range), range);

test.each([
  [-3, ['backspace', '4'], { value: -4 }],
  [3, ['backspace', '4'], { value: 4 }],
  [-3, ['sign'], { value: 3 }],
  [3, ['sign'], { value: -3 }],
  [3, ['sign', '4'], { value: -4 }],
  [null, ['sign', '4'], { value: -4 }],
  [null, ['4', 'sign'], { value: -4 }],
  [null, ['4', 'sign', 'sign'], { value: 4 }],
  [null, ['0'], { value: 0 }],
  [0, ['sign'], { value: 0 }],
  [null, ['4'], { code: 'signMissing' }],
  [null, ['5', '5'], { code: 'signMissing' }],
  [3, ['4'], { code: 'signMissing' }],
  [-3, ['sign', '4'], { code: 'signMissing' }],
  [-3, ['clear'], { code: 'unfinished' }],
  [null, ['9', '9'], { code: 'outOfRange' }],
])('on a temperature of %p, the keys %j give %j', (shownValue, keys, expectedResult) => {
  expect(parseKeys(shownValue, keys, TEMPERATURE)).toEqual(expectedResult);
});

test.each([
  [27.5, ['3', '1'], { value: 31 }],
  [27.5, ['backspace', '8'], { value: 27.8 }],
  [27, ['decimal', '5'], { value: 27.5 }],
  [null, ['2', '7', 'decimal', '5', '3'], { value: 27.53 }],
  [null, ['2'], { code: 'unfinished' }],
  [null, ['1', '6'], { code: 'unfinished' }],
  [null, ['1', '6', 'decimal', '4'], { code: 'outOfRange' }],
  [null, ['4', '5'], { code: 'outOfRange' }],
  [2, [], { code: 'outOfRange' }],
])('on a CG of %p, the keys %j give %j', (shownValue, keys, expectedResult) => {
  expect(parseKeys(shownValue, keys, CG)).toEqual(expectedResult);
});

test('a number that requires no sign is positive without one', () => {
  expect(parseKeys(-11, '500', ELEVATION)).toEqual({ value: 500 });
});

describe('for any keys', () => {
  const UNSIGNED_KEYS = [...'0123456789', 'backspace', 'clear'];
  const anyKeys = fc.array(fc.constantFrom(...UNSIGNED_KEYS, 'sign', 'decimal'));
  const createShownValues = ({ min, max }) => fc.option(fc.integer({ min, max }));
  const assertProperty = (...parameters) => fc.assert(fc.property(...parameters), { seed: 1 });

  test('the text is the start of a number within the digit limit', () => {
    assertProperty(createShownValues(ELEVATION), anyKeys, (shownValue, keys) => {
      const { text } = pressKeys(shownValue, keys, ELEVATION);
      expect(text).toMatch(/^[+-]?(\d+\.?\d*)?$/);
      expect(text.replace(/\D/g, '').length).toBeLessThanOrEqual(4);
    });
  });

  test('nothing before Clear affects what follows it', () => {
    assertProperty(createShownValues(ELEVATION), anyKeys, anyKeys, (shownValue, before, after) => {
      expect(pressKeys(shownValue, [...before, 'clear', ...after], ELEVATION).text).toBe(
        pressKeys(null, after, ELEVATION).text,
      );
    });
  });

  test('a temperature never rises above zero without the sign key', () => {
    const unsignedKeys = fc.array(fc.constantFrom(...UNSIGNED_KEYS));
    assertProperty(createShownValues({ min: -60, max: 0 }), unsignedKeys, (shownValue, keys) => {
      expect(parseKeys(shownValue, keys, TEMPERATURE).value ?? 0).toBeLessThanOrEqual(0);
    });
  });

  test('the digits of a valid number replace any shown value', () => {
    assertProperty(createShownValues(QNH), fc.integer(QNH), (shownValue, value) => {
      expect(parseKeys(shownValue, String(value), QNH)).toEqual({ value });
    });
  });

  test('the start of a valid number is never out of range', () => {
    const cgHundredths = fc.integer({ min: 1650, max: 4000 });
    assertProperty(cgHundredths, fc.nat(5), (hundredthCount, keyCount) => {
      const keys = [...String(hundredthCount / 100)].map((key) => (key === '.' ? 'decimal' : key));
      expect(parseKeys(null, keys.slice(0, keyCount), CG).code).not.toBe('outOfRange');
    });
  });
});
