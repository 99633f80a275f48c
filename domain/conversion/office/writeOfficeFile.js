import { writeZip } from './writeZip.js';

export const SCHEMA_URL = 'http://schemas.openxmlformats.org';
export const RELATIONSHIP_URL = `${SCHEMA_URL}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument';

export const joinXml = (items, formatItem) => items.map(formatItem).join('');

/** `relationships` holds `[type, target]`. The id of each is "rId" and its index. */
export const formatRelationships = (relationships) =>
  `<Relationships xmlns="${SCHEMA_URL}/package/2006/relationships">${joinXml(
    relationships,
    ([type, target], index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIP_URL}/${type}" Target="${target}"/>`,
  )}</Relationships>`;

/** Zips an Office file. `parts` holds `{ path, content, contentType }`, the main part first. */
export function writeOfficeFile(parts) {
  const contentTypes = `<Types xmlns="${SCHEMA_URL}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="png" ContentType="image/png"/><Default Extension="jpg" ContentType="image/jpeg"/>
${joinXml(
  parts.filter(({ contentType }) => contentType),
  ({ path, contentType }) =>
    `<Override PartName="/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${contentType}+xml"/>`,
)}</Types>`;
  const files = [
    ['[Content_Types].xml', contentTypes],
    ['_rels/.rels', formatRelationships([['officeDocument', parts[0].path]])],
    ...parts.map(({ path, content }) => [path, content]),
  ];
  return writeZip(files, 'DEFLATE');
}
