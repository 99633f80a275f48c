import { readPackage } from '../../../domain/qrh/readPackage.js';
import { buildPackageFiles, buildZip } from '../../support/buildPackageZip.js';
import { buildPng } from './fixtures.js';

const DOCUMENT_XML = `<document id="evac" tab="EMR" title="EVACUATION" severity="warning" emergencyType="evacuation">
  <actionBlock memory="true"><text>Turn 90° left</text></actionBlock>
  <image path="media/schéma.png"/>
</document>`;
const CLEAN_FILES = buildPackageFiles({
  documents: [DOCUMENT_XML],
  files: { 'media/schéma.png': buildPng(2, 1) },
});

const changePaths = (changePath) =>
  Object.fromEntries(
    Object.entries(CLEAN_FILES).map(([path, content]) => [changePath(path), content]),
  );

const replaceInDocument = (pattern, replacement) => ({
  ...CLEAN_FILES,
  'documents/0.xml': DOCUMENT_XML.replace(pattern, replacement),
});

test.each([
  ['one top-level directory', changePaths((path) => `QRH 2027/${path}`)],
  ['backslashes in paths', changePaths((path) => `QRH/${path}`.replaceAll('/', '\\'))],
  ['upper-case paths', changePaths((path) => path.toUpperCase())],
  ['decomposed accents in paths', changePaths((path) => path.normalize('NFD'))],
  [
    'dot segments that stay inside the package',
    replaceInDocument('media/', './documents/../media/'),
  ],
  [
    'macOS metadata',
    { ...CLEAN_FILES, '__MACOSX/manifest.xml': 'x', 'documents/._0.xml': 'x', '.DS_Store': 'x' },
  ],
  ['extra files that are not XML', { ...CLEAN_FILES, 'notes.txt': '', 'unused.png': 'x' }],
  ['a byte order mark and a declaration', replaceInDocument(/^/, '\ufeff<?xml version="1.0"?>\n')],
  ['CRLF line endings', replaceInDocument(/\n|$/g, '\r\n')],
  ['comments', replaceInDocument(/^|$|(?=0°)/g, '<!-- note -->')],
  ['CDATA', replaceInDocument('90°', '<![CDATA[90°]]>')],
  ['character references', replaceInDocument('0°', '&#48;&#xB0;')],
  ['indentation inside text', replaceInDocument('Turn ', '\n\t Turn\n    ')],
  ['spaces around attribute values', replaceInDocument(/"([^"]*)"/g, '" $1 "')],
  ['a lower-case tab', replaceInDocument('EMR', 'emr')],
  [
    'upper-case choices',
    replaceInDocument(/warning|evacuation|true/g, (value) => value.toUpperCase()),
  ],
  [
    'namespace attributes',
    replaceInDocument(
      ' id=',
      ' xmlns="urn:a" xmlns:xsi="urn:b" xsi:schemaLocation="c" xml:lang="en" id=',
    ),
  ],
])('reads a package with %s like the clean package', async (_, files) => {
  const expectedPackage = await readPackage(await buildZip(CLEAN_FILES));
  expect(await readPackage(await buildZip(files))).toEqual(expectedPackage);
});
