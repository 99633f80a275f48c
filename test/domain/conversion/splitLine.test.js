import { splitLine } from '../../../domain/conversion/layout/splitLine.js';

test.each([
  ['Beacon.....ON', 'Beacon', 'ON'],
  ['Beacon . . . . .ON', 'Beacon', 'ON'],
  ['Beacon……..ON', 'Beacon', 'ON'],
  ['Beacon ----- ON', 'Beacon', 'ON'],
  ['Anti-ice – AS REQUIRED', 'Anti-ice', 'AS REQUIRED'],
  ['Flaps. . . . .0', 'Flaps', '0'],
  ['Minimum.....____', 'Minimum', '____'],
  ['Flaps T.O. ..... SET', 'Flaps T.O.', 'SET'],
  ['Cruise speed..... .78', 'Cruise speed', '.78'],
  ['Speed.....65 - 75 KT', 'Speed', '65 - 75 KT'],
  ['Flaps - SET (10 - 20)', 'Flaps', 'SET (10 - 20)'],
  ['Temperature.....-5 °C', 'Temperature', '-5 °C'],
])('splits "%s"', (line, text, response) => {
  expect(splitLine(line)).toEqual({ type: 'step', role: '', text, response });
});

test.each(['PF | Flaps.....UP', 'PF: Flaps.....UP', '(PF) Flaps - UP', 'Flaps.....UP.....PF'])(
  'reads the role of "%s"',
  (line) => {
    expect(splitLine(line)).toEqual({ type: 'step', role: 'PF', text: 'Flaps', response: 'UP' });
  },
);

test.each([
  ['Packs - APU bleed - OFF', 'severalDashes'],
  ['Left pump....ON   Right pump....OFF', 'severalLeaders'],
  ['Climb at 65 - 75 KT', 'possibleStep'],
  ['Wait... then try again', 'possibleStep'],
  ['Mach.......78', 'possibleStep'],
  ['Beacon\tON', 'possibleStep'],
  ['Beacon: ON', 'possibleStep'],
  ['Fuel on board........', 'possibleStep'],
])('leaves "%s" as text with the flag %s', (line, flagCode) => {
  expect(splitLine(line)).toEqual({ flagCode });
});

test('does not flag a dash in prose', () => {
  const line =
    'The crew may start either engine first on a dry apron - the left one is the usual choice.';

  expect(splitLine(line)).toEqual({});
});

test('reads a line that calls itself a caution', () => {
  expect(splitLine('CAUTION: Hot brakes')).toEqual({ type: 'caution', text: 'Hot brakes' });
});

test('reads a step whose challenge starts with "Warning"', () => {
  expect(splitLine('Warning lights.....TEST')).toMatchObject({ type: 'step' });
});

describe('with a dotted tab stop', () => {
  test.each([
    'Remark:\tGround crew only',
    'Cold weather\tThe oil can take several minutes to reach its temperature.',
  ])('flags the remark "%s"', (line) => {
    expect(splitLine(line, { hasLeaderTab: true })).toEqual({ flagCode: 'possibleStep' });
  });

  test.each(['Beacon:\tOn', 'Fuel selector\tFullest tank', 'Weight:\tBELOW MAXIMUM'])(
    'reads the step "%s"',
    (line) => {
      expect(splitLine(line, { hasLeaderTab: true })).toMatchObject({ type: 'step' });
    },
  );
});
