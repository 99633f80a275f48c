import {
  createSearchEntry,
  createSearchIndex,
  searchDocuments,
} from '../../../domain/qrh/search.js';

const DOCUMENTS = [
  ['Preflight', 'Walk-around', 'Inspect the entire wing.'],
  [
    'Preflight',
    'Wheels',
    'Check each tire. After a left engine fire, apply the engine fire procedure.',
  ],
  ['Fires', 'ENGINE FIRE', 'Discharge the agent.'],
  ['Fires', 'Cabin fire in flight', 'Use the extinguisher.'],
  ['Forced landings', 'Ditching', 'Face the wind.'],
  ['Landing with a flat main tire', 'Procedure', 'Touch down on the good wheel.'],
  ['Performance', 'Landing distance', 'Add 1,570 m on a wet RWY.'],
  ['Navigation', 'UNRELIABLE AIRSPEED', 'Set the amplifier.'],
  ['Limitations', 'Speed and wind limits', 'Gusts count.'],
  ['Systems', 'GEAR GRAVITY EXTENSION', 'Pull the handle.'],
  ['Systems', 'LOW GENERATOR OUTPUT', 'Shed load.'],
  ['Systems', 'ONE ENGINE INOPERATIVE', 'Trim the rudder.'],
  ['Systems', 'CABIN ALTITUDE HIGH', 'Use the masks.'],
  ['Systems', 'HYD LO PR', 'Switch the pump off.'],
];

const searchIndex = createSearchIndex(
  DOCUMENTS.map(([category, title, text]) =>
    createSearchEntry({
      id: title,
      category,
      title,
      blocks: [{ type: 'text', content: [{ text }] }],
    }),
  ),
);

const listTitles = (query) => searchDocuments(searchIndex, query).map(({ id }) => id);

test.each([
  ['flat main tire', 'Procedure'],
  ['forced landing', 'Ditching'],
])('finds the category %j', (query, id) => {
  expect(searchDocuments(searchIndex, query)[0]).toEqual({ id, matchType: 'category' });
});

test.each([
  ['ldg dist', 'Landing distance'],
  ['unreliable spd', 'UNRELIABLE AIRSPEED'],
  ['l/g', 'GEAR GRAVITY EXTENSION'],
  ['hydraulic low pressure', 'HYD LO PR'],
  ['wet runway', 'Landing distance'],
])('reads the abbreviations for %j', (query, expectedTitle) => {
  expect(listTitles(query)).toEqual([expectedTitle]);
});

test.each([
  ['engine failure', 'ONE ENGINE INOPERATIVE'],
  ['eng out', 'ONE ENGINE INOPERATIVE'],
  ['decompression', 'CABIN ALTITUDE HIGH'],
])('finds a procedure by its other name %j', (query, expectedTitle) => {
  expect(listTitles(query)).toEqual([expectedTitle]);
});

test('finds a figure that is typed without its comma', () => {
  expect(listTitles('1570')).toEqual(['Landing distance']);
});

test('ranks the typed word above its equivalent', () => {
  expect(listTitles('speed')).toEqual(['Speed and wind limits', 'UNRELIABLE AIRSPEED']);
});

test.each(['engine fire procedure', 'left engine fire'])(
  'ranks the title in %j above a text with the whole phrase',
  (query) => {
    expect(listTitles(query)).toEqual(['ENGINE FIRE', 'Wheels']);
  },
);

test('names the spare word that a heading lacks', () => {
  expect(searchDocuments(searchIndex, 'cabin fire galley')).toEqual([
    { id: 'Cabin fire in flight', matchType: 'title', missingTerm: 'galley' },
  ]);
});

test('ignores a filler word beside a word of the text', () => {
  expect(listTitles('extinguisher checklist')).toEqual(['Cabin fire in flight']);
});

test('corrects a typo beside a filler word', () => {
  expect(listTitles('engne fire checklist')).toEqual(['ENGINE FIRE']);
});

test('lists no fire procedure for "tire", and "entire" last', () => {
  expect(listTitles('tire')).toEqual(['Procedure', 'Wheels', 'Walk-around']);
});

test('ranks an exact match in the text above a title with a typo', () => {
  expect(listTitles('fier').slice(0, 2)).toEqual(['UNRELIABLE AIRSPEED', 'ENGINE FIRE']);
});
