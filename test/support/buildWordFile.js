import {
  formatRelationships,
  RELATIONSHIP_URL,
  SCHEMA_URL,
  writeOfficeFile,
} from '../../domain/conversion/office/writeOfficeFile.js';
import { escapeXml } from '../../domain/conversion/office/writeZip.js';

const NAMESPACES = `xmlns:w="${SCHEMA_URL}/wordprocessingml/2006/main" xmlns:r="${RELATIONSHIP_URL}"`;
const ROOT_NAMES = { header: 'hdr', footer: 'ftr' };

export const BOLD = '<w:b/>';

export const formatStyle = (id, name, content = '') =>
  `<w:style w:type="paragraph" w:styleId="${id}"><w:name w:val="${name}"/>${content}</w:style>`;

const HEADING_STYLES = [1, 2]
  .map((level) => formatStyle(`Heading${level}`, `heading ${level}`, `<w:rPr>${BOLD}</w:rPr>`))
  .join('');

export function formatRun(text, properties = '') {
  const content = escapeXml(text)
    .replaceAll('\t', '</w:t><w:tab/><w:t xml:space="preserve">')
    .replaceAll('\n', '</w:t><w:br/><w:t xml:space="preserve">');
  return `<w:r><w:rPr>${properties}</w:rPr><w:t xml:space="preserve">${content}</w:t></w:r>`;
}

/** In each of these functions, `content` is XML or else plain text. */
export const formatParagraph = (content, properties = '') =>
  `<w:p><w:pPr>${properties}</w:pPr>${content.startsWith('<w:') ? content : formatRun(content)}</w:p>`;

const formatBlock = (content) =>
  /^<w:(p|tbl|sdt|altChunk)\b/.test(content) ? content : formatParagraph(content);

export const formatHeading = (content, level = 1) =>
  formatParagraph(content, `<w:pStyle w:val="Heading${level}"/>`);

export const formatCell = (content, properties = '') =>
  content.startsWith('<w:tc>')
    ? content
    : `<w:tc><w:tcPr>${properties}</w:tcPr>${formatBlock(content)}</w:tc>`;

export function formatTable(rows) {
  const formatRow = (cells) => `<w:tr>${cells.map((cell) => formatCell(cell)).join('')}</w:tr>`;
  const columns = '<w:gridCol w:w="3000"/>'.repeat(rows[0].length);
  return `<w:tbl><w:tblPr/><w:tblGrid>${columns}</w:tblGrid>${rows.map(formatRow).join('')}</w:tbl>`;
}

const createPart = (type, content, contentType = type) => {
  const rootName = `w:${ROOT_NAMES[type] ?? type}`;
  return {
    path: `word/${type}.xml`,
    content: `<${rootName} ${NAMESPACES}>${content}</${rootName}>`,
    contentType: `wordprocessingml.${contentType}`,
  };
};

/**
 * Resolves to the bytes of a Word file. `parts` maps a type, such as "numbering", to the content of
 * its root. `imageBytes` has the relationship id "rId0".
 */
export function buildWordFile(blocks, { imageBytes, ...parts } = {}) {
  const partEntries = Object.entries({ styles: HEADING_STYLES, ...parts });
  const relationships = [
    ...(imageBytes ? [['image', 'media/image.png']] : []),
    ...partEntries.map(([type]) => [type, `${type}.xml`]),
  ];
  return writeOfficeFile([
    createPart('document', `<w:body>${blocks.map(formatBlock).join('')}</w:body>`, 'document.main'),
    { path: 'word/_rels/document.xml.rels', content: formatRelationships(relationships) },
    ...partEntries.map(([type, content]) => createPart(type, content)),
    ...(imageBytes ? [{ path: 'word/media/image.png', content: imageBytes }] : []),
  ]);
}
