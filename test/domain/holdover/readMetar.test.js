import * as fc from 'fast-check';
import { FailureError } from '../../../domain/failure.js';
import { findMetars, parseMetar } from '../../../domain/holdover/metar/findMetars.js';
import { readMetar } from '../../../domain/holdover/readMetar.js';
import metarCases from '../../fixtures/metarCases.json' with { type: 'json' };
import { SNOW_METAR } from './fixtures.js';

const NIGHT = { period: 'night' };
const SNOW_READING = {
  oatC: -4,
  visibilityM: 1200,
  qnhHpa: 1009,
  weatherCondition: 'moderateSnow',
};
const EARLIER_METAR = 'LOWW 120520Z 32012KT 9000 -SN OVC020 M02/M05 Q1010';
const TAF = 'LOWW 120530Z 1206/1312 32012KT 0400 +SN BKN010 TEMPO 1206/1209 FZRA';

const readCondition = (groups, options = NIGHT) =>
  readMetar(`LOWW 120550Z 32012KT ${groups} OVC008 M04/M05 Q1009`, options).weatherCondition;

test.each(metarCases.cases)('reads $text', ({ text, period, expected }) => {
  expect(readMetar(text, { period })).toEqual(expected);
});

test.each([
  ['lower case', (text) => text.toLowerCase()],
  ['line breaks', (text) => text.replaceAll(' ', '\r\n')],
  ['typographic spaces and dashes', (text) => text.replaceAll(' ', '\u00A0').replaceAll('-', '–')],
])('every case reads the same with %s', (_title, reformatText) => {
  const readings = metarCases.cases.map(({ text, period }) =>
    readMetar(reformatText(text), { period }),
  );

  expect(readings).toEqual(metarCases.cases.map(({ expected }) => expected));
});

test.each([
  ['1200 -SN', 'night', 'moderateSnow', 'heavySnow'],
  ['2800 -SN', 'day', 'veryLightSnow', 'lightSnow'],
  ['3/4SM -SN FZFG', 'night', 'snowWithFreezingFog', 'heavySnow'],
])(
  '%s by %s is %s for the FAA and %s for Transport Canada',
  (groups, period, faaCondition, tcCondition) => {
    expect(readCondition(groups, { period, authority: 'FAA' })).toBe(faaCondition);
    expect(readCondition(groups, { period, authority: 'TC' })).toBe(tcCondition);
  },
);

test.each([
  ['5000 FZRAPL', 'moderateFreezingRain'],
  ['5000 +FZRA -SN', 'heavyFreezingRain'],
  ['5000 FZDZRA', 'moderateFreezingRain'],
  ['5000 -TSGRRA', 'hail'],
  ['9999 +RASN', 'heavySnow'],
  ['3000 -SN +BLSN', 'lightSnow'],
  ['3000 -RA -SN', 'lightSnowWithRain'],
  ['1200 -SNRA', 'moderateSnowWithRain'],
  ['1200 -SNDZ', null],
  ['1200 -PLSN', null],
  ['3000 -SN -PL', '-PLSN'],
  ['3000 -SN PL', null],
  ['3000 +PL', null],
  ['3000 -SN BCFG', null],
  ['3000 -TSSN', null],
  ['3000 -VCTSSN', 'lightSnow'],
  ['11/2SM -SN', 'moderateSnow'],
  ['1 1/2 SM - SN', 'moderateSnow'],
  ['1/16SM -SN', 'heavySnow'],
  ['3500E -SN', null],
])('%s gives %s', (groups, expectedCondition) => {
  expect(readCondition(groups)).toBe(expectedCondition);
});

test.each(['5000 -SN -FZRZ', '5000 -SN //', '12OO -SN 9999', '1,200 -SN'])(
  'the unreadable group in "%s" leaves the weather to the pilot',
  (groups) => {
    expect(readCondition(groups)).toBeNull();
  },
);

test('weather after the pressure leaves the weather to the pilot', () => {
  expect(readMetar(`${SNOW_METAR} -FZRA`, NIGHT).weatherCondition).toBeNull();
});

test.each([
  ['a date line', `2027/01/12 05:50\n${SNOW_METAR}`],
  ['a bulletin heading', `SAOS31 LOWM 120550\nMETAR ${SNOW_METAR}=`],
  ['a message around it', `METAR/TAF: "${SNOW_METAR}". Slot 0624, 14/15 pax`],
  ['a TAF after it', `${SNOW_METAR}\nTAF AMD ${TAF}`],
  ['an unlabelled TAF before it', `${TAF}\n${SNOW_METAR}`],
  ['an earlier report before it', `${EARLIER_METAR}=\n${SNOW_METAR}=`],
  ['an earlier report after it', `${SNOW_METAR} ${EARLIER_METAR}`],
  ['a report from the end of last month', `${SNOW_METAR}\n${EARLIER_METAR.replace('12', '31')}`],
  [
    'the report that it corrects',
    `${EARLIER_METAR.replace('0520', '0550')}\nMETAR COR ${SNOW_METAR}`,
  ],
  [
    'a next observation time in its remarks',
    `${SNOW_METAR} RMK SN8 LAST STFD OBS/NEXT 121100Z SLP100`,
  ],
  [
    'the prefixes of a flight plan',
    `LOWW/VIE VIENNA\n SA 120550 ${SNOW_METAR.slice(13)}\n FT 120530 ${TAF.slice(13)}`,
  ],
])('a METAR reads the same with %s', (_title, text) => {
  expect(readMetar(text, NIGHT)).toEqual(SNOW_READING);
});

test.each([
  ['tafNotMetar', `TAF ${TAF}`],
  ['tafNotMetar', TAF],
  ['tafNotMetar', 'TAF LOWW 1206/1312 32012KT 3000 -SN'],
  ['notMetar', ''],
  ['notMetar', 'Light snow, 1200 m, -4 degrees'],
  ['unreadableMetar', 'METAR LOWW 120550Z NIL='],
  ['severalStations', `${SNOW_METAR}\n${EARLIER_METAR.replace('LOWW', 'LOWI')}`],
  ['textTooLong', SNOW_METAR.repeat(1000)],
])('refuses text %# as %s', (expectedCode, text) => {
  expect(() => readMetar(text, NIGHT)).toThrow(FailureError);
  expect(() => readMetar(text, NIGHT)).toThrow(`"${expectedCode}"`);
});

test('the stored text of a damaged report reads like the report', () => {
  const damageArbitrary = fc.tuple(
    fc.constantFrom(...metarCases.cases),
    fc.nat(90),
    fc.oneof(
      fc.string({ maxLength: 3 }),
      fc.constantFrom(' - ', ' + ', ' SM ', ' FC ', ' 1 ', ' 120550 '),
    ),
  );
  const property = fc.property(damageArbitrary, ([{ text }, index, insertedText]) => {
    const { reports = [] } = findMetars(text.slice(0, index) + insertedText + text.slice(index));
    for (const report of reports) expect(parseMetar(report.text).groups).toEqual(report.groups);
  });

  fc.assert(property, { seed: 57, numRuns: 3000 });
});

test.each([{ period: 'dusk' }, { period: null }, { authority: 'TCA' }])(
  'refuses the options %j',
  (options) => {
    expect(() => readMetar(SNOW_METAR, options)).toThrow('"invalidOptions"');
  },
);
