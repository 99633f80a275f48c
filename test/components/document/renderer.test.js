import { screen } from '@testing-library/react-native';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import { createActionXml, createEvacuationXml } from '../../support/documentXml.js';
import {
  openTab,
  pressButton,
  pressRole,
  pressText,
  renderAppWithHandbook,
} from '../../support/renderApp.js';

const LINK_TARGETS = [
  '<document id="early" tab="ABN" title="EARLY AIRCRAFT" msns="1234"><text>A</text></document>',
  '<document id="late" tab="ABN" title="LATE AIRCRAFT" msns="5678"><text>B</text></document>',
];

const renderBlocks = (xml) =>
  renderAppWithHandbook({
    zip: buildPackageZip({ documents: [createEvacuationXml(xml), ...LINK_TARGETS] }),
  });

test.each([
  ['text', '<text>Move <b>slowly</b>.</text>', ['Move slowly.']],
  ['warning', '<warning>Hot</warning>', ['Warning', 'Hot']],
  ['caution', '<caution>Cold</caution>', ['Caution', 'Cold']],
  ['note', '<note>Mild</note>', ['Note', 'Mild']],
  ['ecamRef', '<ecamRef>ENG FIRE</ecamRef>', ['ECAM · ENG FIRE']],
  [
    'action',
    '<action crewRole="PF"><challenge>Gear</challenge><response>UP</response></action>',
    ['Gear', 'UP', 'PF'],
  ],
  [
    'actionBlock',
    `<actionBlock title="First" memory="true">${createActionXml('Gear')}</actionBlock>`,
    ['Memory items', 'First', 'Gear'],
  ],
  [
    'condition',
    `<condition text="If wet:">${createActionXml('Wipers')}</condition>`,
    ['If wet:', 'Wipers'],
  ],
  [
    'list',
    '<list ordered="true"><item>Outer<list><item>Inner</item></list>After</item></list>',
    ['1.', 'Outer', 'Inner', 'After'],
  ],
  [
    'table',
    '<table title="Speeds"><row><cell rowspan="2">Flaps</cell><cell>200</cell></row><row><cell>180</cell></row></table>',
    ['Speeds', 'Flaps', '200', '180'],
  ],
])('shows all text of a %s block, then the end marker', async (_type, xml, expectedTexts) => {
  await renderBlocks(xml);

  for (const text of [...expectedTexts, 'End of procedure']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('collapsing a section hides only its own blocks', async () => {
  await renderBlocks('<section title="Details"><text>Inside</text></section><text>Outside</text>');

  await pressButton('Details');

  expect(screen.queryByText('Inside')).toBeNull();
  expect(screen.getByText('Outside')).toBeOnTheScreen();
});

test.each([
  ['an inline link', '<text>See <link documentIds="early late">TARGET</link> now.</text>'],
  ['an ECAM reference', '<ecamRef documentIds="early late">TARGET</ecamRef>'],
])('%s opens the first applicable document', async (_name, xml) => {
  await renderBlocks(xml);

  await pressRole('link', /TARGET/);

  expect(await screen.findByText('LATE AIRCRAFT')).toBeOnTheScreen();
});

test('a tapped table cell shows again with its headings', async () => {
  await renderBlocks(`<table>
    <row header="true"><cell>Weight</cell><cell>Dry</cell></row>
    <row><cell>50 t</cell><cell>1,570</cell></row>
  </table>`);

  await pressButton('1,570');

  for (const text of ['Weight', '50 t', 'Dry', '1,570']) {
    expect(screen.getAllByText(text, { includeHiddenElements: true })).toHaveLength(2);
  }
});

test('a long list renders only the lines near the screen', async () => {
  await renderBlocks(`<list>${'<item>Line</item>'.repeat(500)}</list>`);

  expect(screen.getAllByText('Line').length).toBeLessThan(100);
});

test('a link without an applicable target is marked once and is not pressable', async () => {
  await renderBlocks('<text><link documentIds="early">THE <b>TARGET</b></link></text>');

  expect(await screen.findByText('THE TARGET (not applicable)')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('an illustration opens full screen with zoom controls', async () => {
  await renderAppWithHandbook();
  await openTab('CAB');
  await pressText('Equipment');

  await pressButton(/^Enlarge/);

  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});
