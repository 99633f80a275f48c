import {
  createSearchEntry,
  createSearchIndex,
  searchDocuments,
} from '../../../domain/qrh/search.js';
import { buildDocumentXml, readBuiltPackage } from './fixtures.js';

const DOCUMENTS = [
  ['briefing', 'BRIEFING', '<text>Pressure of the oil. Report smoke.</text>'],
  ['avionics', 'AVIONICS', '<ecamRef>VENT SMOKE</ecamRef><text>Oil pressure, L/G</text>'],
  ['smoke', 'SMOKE REMOVAL'],
  ['fire', 'ENGINE FIRE', '<ecamRef>ENG 1(2) FIRE</ecamRef><text>Discharge the agent</text>'],
  ['thrust', 'A/THR OFF'],
  ['takeoff', 'REJECTED TAKEOFF'],
  ['evacuation', 'ÉVACUATION'],
  ['apu', 'APU 1500'],
  [
    'nested',
    'OTHER',
    `<section title="Alpha"><actionBlock title="Bravo"><condition text="Charlie">
      <action><challenge>Delta</challenge><response>Ec<b>ho</b></response></action>
      <list><item><list><item>Foxtrot</item></list></item></list>
      <table title="Golf"><row><cell>Hotel</cell></row></table>
    </condition></actionBlock></section>`,
  ],
];

let searchIndex;

const listMatches = (query) =>
  searchDocuments(searchIndex, query).map(({ id, matchType }) => `${matchType}:${id}`);

beforeAll(async () => {
  const { documents } = await readBuiltPackage({
    documents: DOCUMENTS.map(([id, title, body]) => buildDocumentXml(body, { id, title })),
  });
  searchIndex = createSearchIndex(documents.map(createSearchEntry));
});

test('ranks titles, then ECAM references, then body text', () => {
  expect(listMatches('smoke')).toEqual(['title:smoke', 'ecam:avionics', 'body:briefing']);
});

test.each(['eng fire', 'FIRE  eng', 'engine, fi'])('finds a title by the prefixes %j', (query) => {
  expect(listMatches(query)).toEqual(['title:fire']);
});

test.each(['eng 1 fire', 'eng 2 fire', 'eng1 fire', 'ENG 1(2) FIRE'])(
  'finds an ECAM reference by %j',
  (query) => {
    expect(listMatches(query)).toEqual(['ecam:fire']);
  },
);

test.each([
  ['athr', 'title:thrust'],
  ['a/thr', 'title:thrust'],
  ['take-off', 'title:takeoff'],
  ['evacuation', 'title:evacuation'],
  ['rémoval', 'title:smoke'],
  ['lg', 'body:avionics'],
])('ignores accents and punctuation for %j', (query, expectedMatch) => {
  expect(listMatches(query)).toEqual([expectedMatch]);
});

test.each([
  ['engne fire', 'title:fire'],
  ['engine fure', 'title:fire'],
  ['fier', 'title:fire'],
  ['vennt', 'ecam:avionics'],
])('tolerates the typo in %j', (query, expectedMatch) => {
  expect(listMatches(query)).toEqual([expectedMatch]);
});

test.each(['eng 3 fire', 'gpu', '1600'])(
  'tolerates no typo in the number or short word of %j',
  (query) => {
    expect(listMatches(query)).toEqual([]);
  },
);

test('never ranks a title with a typo above an exact ECAM reference', () => {
  const index = createSearchIndex([
    { id: 'tire', title: 'TIRE', ecam: '', body: 'tire' },
    { id: 'cargo', title: 'CARGO', ecam: 'FIRE', body: 'cargo fire' },
  ]);
  expect(searchDocuments(index, 'fire')[0]).toEqual({ id: 'cargo', matchType: 'ecam' });
});

test('finds a title word together with a substring of the body', () => {
  expect(listMatches('charge engine')).toEqual(['body:fire']);
});

test('ranks a body with the whole phrase above one with the separate words', () => {
  expect(listMatches('oil pressure')).toEqual(['body:avionics', 'body:briefing']);
});

test('searches the text of every nested block', () => {
  expect(listMatches('alpha bravo charlie delta echo foxtrot golf hotel')).toEqual(['body:nested']);
});

test.each(['', '  ', '(*', 'constructor'])('returns nothing for %j', (query) => {
  expect(listMatches(query)).toEqual([]);
});
