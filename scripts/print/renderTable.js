import escapeHtml from 'escape-html';
import { layOutTable } from '../../domain/documentLayout/layOutTable.js';
import { sumValues } from '../../domain/lists.js';
import { joinTexts } from '../../domain/text/joinTexts.js';

const CELL_PADDING_EM = 1;

/** Returns the column indexes of each part of a table. Every part starts with the label columns. */
function splitColumns({ columns, labelColumnCount }, maxWidthEm) {
  const labelIndexes = [...columns.keys()].slice(0, labelColumnCount);
  const measureWidthEm = (indexes) =>
    sumValues(indexes, (index) => columns[index].minWidthEm + CELL_PADDING_EM);
  const parts = [[]];
  for (let index = labelColumnCount; index < columns.length; index += 1) {
    const isTooWide = measureWidthEm([...labelIndexes, ...parts.at(-1), index]) > maxWidthEm;
    if (isTooWide && parts.at(-1).length > 0) parts.push([]);
    parts.at(-1).push(index);
  }
  return parts.map((indexes) => [...labelIndexes, ...indexes]);
}

function renderRow({ header, cells, isRevised }, columnIndexes, renderSpans) {
  const tagName = header ? 'th' : 'td';
  const cellsHtml = cells.map(({ content, columnIndex, colspan, isContinuation }) => {
    const { length } = columnIndexes.filter(
      (index) => index >= columnIndex && index < columnIndex + colspan,
    );
    if (length === 0) return '';
    const [className, html] = isContinuation ? ['continuation', ''] : ['', renderSpans(content)];
    return `<${tagName} colspan="${length}" class="${className}">${html}</${tagName}>`;
  });
  return `<tr class="${isRevised ? 'revised' : ''}">${cellsHtml.join('')}</tr>`;
}

function renderPage({ title, rows, isRevised }, partText, columnIndexes, renderSpans) {
  const heading = joinTexts([title, partText]);
  const headerCount = Math.max(
    0,
    rows.findIndex(({ header }) => !header),
  );
  const rowsHtml = rows.map((row) => renderRow(row, columnIndexes, renderSpans));
  return `<div class="line${isRevised ? ' revised' : ''}">
    ${heading && `<h4>${escapeHtml(heading)}</h4>`}
    <table class="data">
      <thead>${rowsHtml.slice(0, headerCount).join('')}</thead>
      <tbody>${rowsHtml.slice(headerCount).join('')}</tbody>
    </table>
  </div>`;
}

/** A long table is printed in the pages of layOutTable, and one over `maxWidthEm` in parts. */
export function renderTable(table, { maxWidthEm, renderSpans }) {
  const pages = layOutTable(table);
  return splitColumns(pages[0], maxWidthEm)
    .flatMap((columnIndexes, index, parts) => {
      const partText = parts.length > 1 && `Part ${index + 1} of ${parts.length}`;
      return pages.map((page) => renderPage(page, partText, columnIndexes, renderSpans));
    })
    .join('');
}
