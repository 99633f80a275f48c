import { describeChange } from '../../../app/revisions/changeTexts.js';
import { readPackage } from '../../../domain/qrh/readPackage.js';
import { compareRevisions } from '../../../domain/revisions/compareRevisions.js';
import { createRevision } from '../../../scripts/revisions/createRevision.js';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import { createActionXml, createChecklistXml } from '../../support/documentXml.js';
import { buildPng } from '../qrh/fixtures.js';

const [A, B, C] = ['A', 'B', 'C'].map((challenge) => createActionXml(challenge));
const NO_CHANGES = { manifest: [], fleet: [], trim: [], documents: [] };

const createDocumentXml = (content, id = 'fire', attributes = '') =>
  `<document id="${id}" tab="ABN" title="Title" ${attributes}>${content}</document>`;
const addAttributes = (actionXml, attributes) =>
  actionXml.replace('<action', `<action ${attributes}`);
const createTableXml = (speed) =>
  `<table><row header="true"><cell>Flaps</cell><cell>Limit</cell></row><row><cell>2</cell><cell>${speed}</cell></row></table>`;

async function comparePackages(previousOptions, options, msn) {
  const readRevision = async (fields) =>
    createRevision(
      await readPackage(await buildPackageZip({ documents: [createDocumentXml(A)], ...fields })),
    );
  return compareRevisions(await readRevision(previousOptions), await readRevision(options), msn);
}

async function describeEdit(previousContent, content, msn) {
  const getOptions = (xml) => ({ documents: [createDocumentXml(xml), createChecklistXml(A)] });
  const { documents } = await comparePackages(
    getOptions(previousContent),
    getOptions(content),
    msn,
  );
  return documents.flatMap(({ changes }) => changes.map(describeChange));
}

const listDocumentTypes = ({ documents }) =>
  documents.map(({ summary, type }) => [summary.id, type]);

test.each([
  [
    'a reworded step',
    A + B,
    A + createActionXml('B', 'OFF'),
    { previousText: 'B … SET', text: 'B … OFF' },
  ],
  ['an inserted step', A + C, A + B + C, { heading: 'Step added', text: 'B … SET' }],
  ['a removed step', A + B + C, A + C, { heading: 'Step removed', previousText: 'B … SET' }],
  ['a changed order', A + B + C, B + C + A, { text: 'A … SET', details: ['Now after “C … SET”'] }],
  ['a table cell', createTableXml(205), createTableXml(200), { details: ['Limit: 200 (was 205)'] }],
  ['a timer', A, addAttributes(A, 'timerSeconds="90"'), { details: ['Timer: 1:30 (was none)'] }],
  ['a role', A, addAttributes(A, 'crewRole="PM"'), { details: ['Role: PM (was none)'] }],
  [
    'the MSNs of a step',
    A + B,
    A + addAttributes(B, 'msns="1234"'),
    { details: ['MSNs: 1234 (was all)'] },
  ],
  [
    'a memory item',
    `<actionBlock memory="true">${A}</actionBlock>`,
    A,
    { details: ['Memory item: no (was yes)'] },
  ],
  [
    'a lowered warning',
    '<warning>Hot</warning>',
    '<note>Hot</note>',
    { details: ['Type: Note (was Warning)'] },
  ],
  [
    'emphasis',
    '<text>Do not</text>',
    '<text>Do <b>not</b></text>',
    { details: ['Bold: not (was none)'] },
  ],
  [
    'a link target',
    '<text><link documentIds="fire">Go</link></text>',
    '<text><link documentIds="checklist">Go</link></text>',
    { details: ['Link: checklist (was fire)'] },
  ],
  [
    'a step that leaves its condition',
    `<condition text="If">${A}${B}</condition>`,
    `<condition text="If">${A}</condition>${B}`,
    { text: 'B … SET', details: ['Conditions that it depends on: 0 (was 1)'] },
  ],
  [
    'a step that becomes deferred',
    `<deferred checklistIds="checklist">${A}</deferred>${B}`,
    `<deferred checklistIds="checklist">${A}${B}</deferred>`,
    { text: 'B … SET', details: ['Deferred: yes (was no)'] },
  ],
])('reports %s as one change', async (_description, previousContent, content, expectedChange) => {
  expect(await describeEdit(previousContent, content)).toMatchObject([expectedChange]);
});

test('omits a step of another MSN', async () => {
  expect(await describeEdit(A, A + addAttributes(B, 'msns="1234"'), '5678')).toEqual([]);
});

describe('images', () => {
  const getOptions = (...widths) => ({
    documents: widths
      .map((_, index) => createDocumentXml(`<image path="${index}.png"/>`, `d${index}`))
      .reverse(),
    files: Object.fromEntries(widths.map((width, index) => [`${index}.png`, buildPng(width, 1)])),
  });

  test('reports another picture under the same path', async () => {
    const { documents } = await comparePackages(getOptions(1), getOptions(2));
    expect(describeChange(documents[0].changes[0]).details).toEqual(['The picture is different']);
  });

  test('does not report a picture because another was added before it', async () => {
    const comparison = await comparePackages(getOptions(1), getOptions(1, 2));
    expect(listDocumentTypes(comparison)).toEqual([['d1', 'added']]);
  });
});

describe('documents', () => {
  const getOptions = (ids, attributes) => ({
    documents: [...ids].map((id) => createDocumentXml(A, id, attributes)),
  });

  test('lists added, moved and removed ones', async () => {
    const comparison = await comparePackages(getOptions('abcd'), getOptions('ebca'));
    expect(listDocumentTypes(comparison)).toEqual([
      ['e', 'added'],
      ['a', 'moved'],
      ['d', 'removed'],
    ]);
  });

  test.each([
    ['5678', [['a', 'removed']]],
    ['1234', []],
    [null, [['a', 'changed']]],
  ])('for the MSN %p, one that is now limited to 1234 gives %j', async (msn, expectedTypes) => {
    const comparison = await comparePackages(getOptions('a'), getOptions('a', 'msns="1234"'), msn);
    expect(listDocumentTypes(comparison)).toEqual(expectedTypes);
  });
});

test('reports the aircraft that join and leave the fleet', async () => {
  const { fleet } = await comparePackages(
    { aircraft: [{ msn: '1' }] },
    { aircraft: [{ msn: '2' }] },
  );
  expect(fleet.map(describeChange)).toMatchObject([{ text: 'MSN 2' }, { previousText: 'MSN 1' }]);
});

test('reports nothing for a new version with the same content', async () => {
  expect(await comparePackages({}, { qrhVersion: '2' })).toEqual(NO_CHANGES);
});

describe('the trim of MSN 1', () => {
  const createTrimXml = (variant, thsDeg) =>
    `<trimTable variant="${variant}"><row cgPercent="25" thsDeg="${thsDeg}"/><row cgPercent="30" thsDeg="0"/></trimTable>`;
  const getOptions = ({ variant = 'A', thsDegA = 1, thsDegB = -2 }) => ({
    aircraft: [{ msn: '1', variant }],
    files: {
      'trim.xml': `<trim>${createTrimXml('A', thsDegA)}${createTrimXml('B', thsDegB)}</trim>`,
    },
  });

  test.each([
    [{ thsDegA: 1.04 }, ['CG 25 % … 1.04° UP']],
    [{ thsDegB: 3 }, []],
    [{ variant: 'B' }, ['CG 25 % … 2.0° DN']],
  ])('after %j has the changes %j', async (fields, expectedTexts) => {
    const { trim } = await comparePackages(getOptions({}), getOptions(fields), '1');
    expect(trim.map((change) => describeChange(change).text)).toEqual(expectedTexts);
  });
});
