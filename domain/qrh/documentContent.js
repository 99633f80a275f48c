import { joinTexts } from '../text/joinTexts.js';

export const joinSpans = (spans) => spans.reduce((text, span) => text + span.text, '');

/** Groups `spans` as `{ spans, documentIds? }`, so that a link with bold text is one group. */
export function groupSpansByLink(spans) {
  const groups = [];
  for (const span of spans) {
    const lastGroup = groups.at(-1);
    const isSameLink =
      lastGroup && lastGroup.documentIds?.join(' ') === span.documentIds?.join(' ');
    if (isSameLink) lastGroup.spans.push(span);
    else groups.push({ spans: [span], documentIds: span.documentIds });
  }
  return groups;
}

/** Returns `blocks` and all their descendants, in reading order. */
export function flattenBlocks(blocks) {
  const flatBlocks = [];
  function visitBlock(block) {
    flatBlocks.push(block);
    block.blocks?.forEach(visitBlock);
    block.items?.forEach((item) => item.blocks.forEach(visitBlock));
  }
  blocks.forEach(visitBlock);
  return flatBlocks;
}

const formatAction = ({ challenge, response }) =>
  response ? `${joinSpans(challenge)} … ${joinSpans(response)}` : joinSpans(challenge);

const formatRow = ({ cells }) => joinTexts(cells.map(({ content }) => joinSpans(content)));

function getOwnLines(block) {
  switch (block.type) {
    case 'action':
      return formatAction(block);
    case 'table':
    case 'tablePage':
      return [block.title, ...block.rows.map(formatRow)];
    default:
      return block.content
        ? joinSpans(block.content)
        : (block.text ?? block.title ?? block.caption);
  }
}

/** Returns the text of each paragraph, heading, action, table row and caption, without children. */
export const listOwnLines = (blocks) => blocks.flatMap(getOwnLines).filter(Boolean);

export const listTextLines = (document) => listOwnLines(flattenBlocks(document.blocks));

export const listEcamTexts = (document) =>
  flattenBlocks(document.blocks)
    .filter(({ type }) => type === 'ecamRef')
    .map(({ text }) => text);

/** Returns the spans and ECAM references of `document` that link: each has `text` and `documentIds`. */
export function listLinks(document) {
  const links = [];
  function collectLink(candidate) {
    if (candidate.documentIds) links.push(candidate);
  }
  for (const block of flattenBlocks(document.blocks)) {
    collectLink(block);
    block.content?.forEach(collectLink);
    block.challenge?.forEach(collectLink);
    block.response?.forEach(collectLink);
    block.rows?.forEach(({ cells }) =>
      cells.forEach(({ content }) => content.forEach(collectLink)),
    );
  }
  return links;
}
