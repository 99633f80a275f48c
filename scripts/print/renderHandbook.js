import escapeHtml from 'escape-html';
import { findLinkTarget } from '../../domain/qrh/applicability.js';
import { flattenBlocks, listLinks } from '../../domain/qrh/documentContent.js';
import { joinTexts } from '../../domain/text/joinTexts.js';
import { formatDate } from '../../domain/time/formatTime.js';
import { renderBlocks, renderPageNumber, renderReference } from './renderBlocks.js';

export const PAPERS = {
  A4: { fontSizePt: 11, maxTableWidthEm: 54 },
  A5: { fontSizePt: 9, maxTableWidthEm: 43 },
  Letter: { fontSizePt: 11, maxTableWidthEm: 56 },
};

const END_LABELS = { CKL: 'End of checklist', OPS: 'End of data', OEB: 'End of bulletin' };

const formatCssString = (text) =>
  `"${text.replace(/[^\w .]/gu, (character) => `\\${character.codePointAt(0).toString(16)} `)}"`;

const formatEffectiveDate = ({ effectiveDate }) =>
  effectiveDate && formatDate(Date.parse(effectiveDate));

const startsCategory = (documents, index) =>
  documents.some(({ category }) => category !== documents[0].category) &&
  documents[index].category !== documents[index - 1]?.category;

/** Maps the id of a document to what the app would show above it: bulletins and deferred items. */
function mapReminders(documents, findTarget) {
  const remindersById = new Map(documents.map(({ id }) => [id, new Set()]));
  for (const document of documents) {
    const reference = renderReference(escapeHtml(document.title), document);
    const addReminder = (ids, html) => remindersById.get(findTarget(ids)?.id)?.add(html);
    for (const { documentIds } of document.tab === 'OEB' ? listLinks(document) : []) {
      addReminder(documentIds, `A bulletin refers to this: ${reference}`);
    }
    for (const { checklistIds } of flattenBlocks(document.blocks)) {
      if (checklistIds) addReminder(checklistIds, `Deferred items come first after ${reference}`);
    }
  }
  return remindersById;
}

function renderCover({ revision, previousRevision, aircraft }) {
  const rows = [
    ['Revision', revision.qrhVersion],
    ['Effective', formatEffectiveDate(revision)],
    ['MSN', aircraft.msn],
    ['Registration', aircraft.registration],
    ['Variant', aircraft.variant],
  ].filter(([, value]) => value);
  const barText = previousRevision
    ? `A bar in the margin marks a line that is new, changed or moved since QRH ${previousRevision.qrhVersion}, or is next to a removed one.`
    : '';

  return `<section class="cover">
    <p class="operator">${escapeHtml(revision.operator ?? '')}</p>
    <h1>${escapeHtml(revision.aircraftType)} <span>Quick Reference Handbook</span></h1>
    <dl>${rows.map(([label, value]) => `<dt>${label}</dt><dd>${escapeHtml(value)}</dd>`).join('')}</dl>
    <p>For this aircraft only. A procedure continues on the next page until its end marker. ${escapeHtml(barText)}</p>
  </section>`;
}

function renderContents({ id, title, documents }) {
  const entries = documents.map(
    (document, index) => `
      ${startsCategory(documents, index) ? `<div class="label">${escapeHtml(document.category)}</div>` : ''}
      <div class="line action"><span>${escapeHtml(document.title)}</span><span class="leader"></span>${renderPageNumber(document)}</div>`,
  );
  return `<div class="line heading section">${escapeHtml(`${id} · ${title}`)}</div>${entries.join('')}`;
}

// The header of a table is what a browser repeats on each page.
function renderDocument(document, context) {
  const { id, anchor, tab, category, title, severity, blocks } = document;
  const label = joinTexts([tab, category, severity]);
  const reminders = [...context.remindersById.get(id)].map(
    (html) => `<div class="line reminder">${html}</div>`,
  );

  return `<table id="${anchor}" class="document">
    <thead><tr><td class="${severity ?? ''}"><div class="label">${escapeHtml(label)}</div><h3>${escapeHtml(title)}</h3></td></tr></thead>
    <tr><td>${reminders.join('')}${renderBlocks(blocks, context)}<div class="end label">${END_LABELS[tab] ?? 'End of procedure'}</div></td></tr>
  </table>`;
}

function renderPageStyle({ revision, aircraft, paper }) {
  const formatContent = (...texts) => formatCssString(joinTexts(texts));
  return `html { font-size: ${PAPERS[paper].fontSizePt}pt; }
    @page {
      size: ${paper};
      @top-left { content: ${formatContent(revision.operator, revision.aircraftType)}; }
      @top-right { content: ${formatContent(aircraft.registration, `MSN ${aircraft.msn}`)}; }
      @bottom-left { content: ${formatContent(`QRH ${revision.qrhVersion}`, formatEffectiveDate(revision))}; }
    }`;
}

/** `handbook` is a result of selectHandbook, with its arguments and a key of PAPERS as `paper`. */
export function renderHandbook(handbook) {
  const { revision, aircraft, tabs, trimTable, paper } = handbook;
  const documents = tabs.flatMap((tab) => tab.documents);
  const findTarget = (documentIds) => findLinkTarget(documentIds, documents);
  const context = {
    findTarget,
    trimTable,
    maxTableWidthEm: PAPERS[paper].maxTableWidthEm,
    remindersById: mapReminders(documents, findTarget),
  };
  const sections = tabs.map(
    (tab) =>
      `<section><h2>${escapeHtml(tab.title)}</h2>${tab.documents.map((document) => renderDocument(document, context)).join('')}</section>`,
  );

  return `<!doctype html>
    <meta charset="utf-8">
    <title>${escapeHtml(`${revision.aircraftType} QRH ${revision.qrhVersion}, MSN ${aircraft.msn}`)}</title>
    <link rel="stylesheet" href="handbook.css">
    <style>${renderPageStyle(handbook)}</style>
    ${renderCover(handbook)}
    <section class="contents"><h2>Contents</h2>${tabs.map(renderContents).join('')}</section>
    ${sections.join('')}`;
}
