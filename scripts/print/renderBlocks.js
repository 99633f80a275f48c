// `context` is `{ findTarget, trimTable, maxTableWidthEm }`. `findTarget(documentIds)` returns the
// printed document that a link opens, with its `anchor`, or undefined.
import escapeHtml from 'escape-html';
import { formatTrimValue } from '../../domain/revisions/compareRevisions.js';
import { formatTimer } from '../../domain/time/formatTime.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { renderTable } from './renderTable.js';

/** printPdf fills in the number. */
export const renderPageNumber = ({ anchor }) => `<a class="page" href="#${anchor}">0</a>`;

export const renderReference = (html, target) =>
  target
    ? `<u>${html}</u> <span class="reference">(page ${renderPageNumber(target)})</span>`
    : `${html} (not applicable)`;

function renderSpans(spans, { findTarget }) {
  const spansHtml = spans.map(({ text, bold, documentIds }, index) => {
    const textHtml = escapeHtml(text).replaceAll('\n', '<br>');
    const html = bold ? `<b>${textHtml}</b>` : textHtml;
    if (!documentIds) return html;
    const continuesLink = spans[index + 1]?.documentIds === documentIds;
    return continuesLink ? `<u>${html}</u>` : renderReference(html, findTarget(documentIds));
  });
  return spansHtml.join('');
}

const renderLine = ({ isRevised }, className, html) =>
  `<div class="line ${className}${isRevised ? ' revised' : ''}">${html}</div>`;

const renderCallout = (block, context) =>
  renderLine(
    block,
    `callout ${block.type}`,
    `<div class="label">${block.type}</div>${renderSpans(block.content, context)}`,
  );

const renderTag = (text) => (text ? `<span class="tag">${escapeHtml(text)}</span>` : '');

function renderAction(block, context) {
  const { challenge, response, crewRole, timerSeconds, timerRepeats } = block;
  const timerText =
    timerSeconds && `Timer ${timerRepeats ? 'every ' : ''}${formatTimer(timerSeconds * SECOND_MS)}`;
  const challengeHtml = `${renderTag(crewRole)} ${renderSpans(challenge, context)}`;
  const responseHtml = `${renderSpans(response ?? [], context)} ${renderTag(timerText)}`;
  const leaderHtml = response ? '<span class="leader"></span>' : '';
  return renderLine(
    block,
    'action',
    `<span><span class="challenge">${challengeHtml}</span></span>${leaderHtml}<span class="response">${responseHtml}</span>`,
  );
}

function renderGroup(block, context) {
  const heading = block.title
    ? renderLine(block, `heading ${block.type}`, escapeHtml(block.title))
    : '';
  const html = heading + renderBlocks(block.blocks, context);
  return block.memory
    ? `<div class="frame"><div class="label">Memory items</div>${html}</div>`
    : html;
}

function renderDeferred(block, context) {
  const checklist = context.findTarget(block.checklistIds);
  const label = `Deferred to ${renderReference(escapeHtml(checklist.title), checklist)}`;
  return `<div class="frame deferred">${renderLine(block, 'heading', label)}${renderBlocks(block.blocks, context)}</div>`;
}

function renderEcamReference(block, { findTarget }) {
  const html = `ECAM · ${escapeHtml(block.text)}`;
  const linkedHtml = block.documentIds
    ? renderReference(html, findTarget(block.documentIds))
    : html;
  return renderLine(block, '', `<span class="ecam ${block.severity ?? ''}">${linkedHtml}</span>`);
}

function renderList({ ordered, items }, context) {
  const tagName = ordered ? 'ol' : 'ul';
  const itemsHtml = items.map(({ blocks }) => `<li>${renderBlocks(blocks, context)}</li>`);
  return `<${tagName}>${itemsHtml.join('')}</${tagName}>`;
}

function renderTrimTable(block, { trimTable }) {
  if (!trimTable) return renderLine(block, '', 'This aircraft has no trim table.');
  const rowsHtml = trimTable.rows.map(
    ({ cgPercent, thsDeg }) =>
      `<tr><td>${cgPercent} %</td><td>${formatTrimValue(thsDeg)}</td></tr>`,
  );
  const html = `<h4>Takeoff trim. Interpolate between the rows.</h4>
    <table class="data"><thead><tr><th>CG</th><th>THS</th></tr></thead>${rowsHtml.join('')}</table>`;
  return renderLine({ isRevised: block.isRevised || trimTable.isRevised }, '', html);
}

const BLOCK_RENDERERS = {
  text: (block, context) => renderLine(block, '', renderSpans(block.content, context)),
  warning: renderCallout,
  caution: renderCallout,
  note: renderCallout,
  ecamRef: renderEcamReference,
  section: renderGroup,
  actionBlock: renderGroup,
  condition: (block, context) =>
    `${renderLine(block, 'heading condition', escapeHtml(block.text))}<div class="branch">${renderBlocks(block.blocks, context)}</div>`,
  deferred: renderDeferred,
  action: renderAction,
  list: renderList,
  table: (block, context) =>
    renderTable(block, {
      maxWidthEm: context.maxTableWidthEm,
      renderSpans: (spans) => renderSpans(spans, context),
    }),
  image: (block) =>
    renderLine(
      block,
      'figure',
      `<img src="${block.fileName}" alt="">${escapeHtml(block.caption ?? '')}`,
    ),
  trimCalculator: renderTrimTable,
};

export const renderBlocks = (blocks, context) =>
  blocks.map((block) => BLOCK_RENDERERS[block.type](block, context)).join('');
