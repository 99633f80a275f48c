// Libraries that convert Word files drop headers, footers and text boxes, and accept tracked changes
// and hidden text, without a sign. This reader keeps or flags each of them.
import { FailureError } from '../../failure.js';
import { assertLineCount } from '../limits.js';
import { listMarginParts } from '../office/listMarginParts.js';
import { openOfficeFile } from '../office/openOfficeFile.js';
import { readImages } from '../office/pictures.js';
import { createParagraph } from '../sourceParts.js';
import { listContentChildren, readWordParagraph } from './readWordParagraph.js';
import { readWordTable } from './readWordTable.js';
import { createListCounter } from './wordNumbering.js';
import { createStyleResolver } from './wordStyles.js';

const EMBEDDED_FILE = {
  type: 'text',
  text: '[Embedded file not converted]',
  flags: [{ code: 'embeddedFile' }],
};

function createCounter() {
  let count = 0;
  return () => (count += 1);
}

function readBlock(element, context) {
  const getLocation = () => context.location ?? { paragraphNumber: context.countParagraph() };
  switch (element.name) {
    case 'p':
      return readWordParagraph(element, { ...context, location: getLocation() });
    case 'tbl':
      return readWordTable(element, context);
    case 'altChunk':
      return [createParagraph({ ...EMBEDDED_FILE, location: getLocation() })];
    default:
      return readBlocks(listContentChildren(element), context);
  }
}

const readBlocks = (elements, context) =>
  elements.flatMap((element) => readBlock(element, context));

async function createContext(officeFile, relationships) {
  const readPart = (type) => officeFile.readRelatedXml(relationships, type);
  const noteRoots = {
    footnoteReference: await readPart('footnotes'),
    endnoteReference: await readPart('endnotes'),
    commentReference: await readPart('comments'),
  };

  return {
    readBlocks,
    getStyleFormat: createStyleResolver(await readPart('styles')),
    countListItem: createListCounter(await readPart('numbering')),
    countParagraph: createCounter(),
    countTable: createCounter(),
    countFootnote: createCounter(),
    imagesById: await readImages(officeFile, relationships),
    findNote: ({ name, attributes }) =>
      noteRoots[name]?.children.find((note) => note.attributes['w:id'] === attributes['w:id']),
  };
}

async function readMargins(officeFile, relationships, context) {
  const parts = [];
  for (const { path } of relationships.filter(({ type }) => /^(header|footer)$/.test(type))) {
    const imagesById = await readImages(officeFile, await officeFile.readRelationships(path));
    parts.push(...readBlock(await officeFile.readXml(path), { ...context, imagesById }));
  }
  return listMarginParts(parts);
}

export async function readWord(bytes, timeSlicer) {
  const officeFile = await openOfficeFile(bytes, timeSlicer);
  const relationships = await officeFile.readRelationships(officeFile.mainPath);
  const context = await createContext(officeFile, relationships);
  const parts = [];
  let followsGap = true;

  const root = await officeFile.readXml(officeFile.mainPath, {
    streamedName: 'body',
    onChild(element) {
      const blockParts = readBlock(element, context);
      if (blockParts[0]) blockParts[0].followsGap = followsGap;
      if (blockParts[0] || element.name === 'p') followsGap = blockParts.length === 0;
      for (const part of blockParts) assertLineCount(parts.push(part));
    },
  });
  if (root.name !== 'document') throw new FailureError('sourceDamaged');
  return { parts, marginParts: await readMargins(officeFile, relationships, context) };
}
