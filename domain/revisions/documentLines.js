// A line is the unit of comparison: `{ kind, cells, attributes, context, source }`. `cells` holds
// its texts and `attributes` whatever else changes its meaning. `context`, the heading above it,
// and `source`, its block or table row, are not compared.
import { joinSpans } from '../qrh/documentContent.js';

// Enough of a merged cell to name the rows and columns that it covers.
const SPANNED_TEXT_LENGTH = 40;

const joinValues = (values) => values.join(', ') || undefined;

const getSpanAttributes = (spans) => ({
  bold: joinValues(spans.filter(({ bold }) => bold).map(({ text }) => text.trim())),
  links: joinValues(
    spans.filter((span) => span.documentIds).map((span) => span.documentIds.join(' ')),
  ),
});

const createLine = (kind, cells, source, { context, attributes }, ownAttributes) => ({
  kind,
  cells,
  attributes: { ...attributes, ...ownAttributes },
  context,
  source,
});

const extendScope = (scope, attributes, context) => ({
  context: context ?? scope.context,
  attributes: { ...scope.attributes, ...attributes },
});

const increaseLevel = (scope, name) => ({ [name]: (scope.attributes[name] ?? 0) + 1 });

/** Each row gets a text for every column, and as `headers` the texts of the header rows above it. */
function listRowLines({ rows, columnCount }, scope) {
  const grid = rows.map(() => Array(columnCount).fill(''));
  let headers = [];

  return rows.map((row, rowIndex) => {
    for (const { content, columnIndex, colspan, rowspan } of row.cells) {
      const text = joinSpans(content);
      for (let index = rowIndex; index < rowIndex + rowspan; index += 1) {
        grid[index].fill(text.slice(0, SPANNED_TEXT_LENGTH), columnIndex, columnIndex + colspan);
      }
      grid[rowIndex][columnIndex] = text;
    }
    if (row.header) {
      const upperHeaders = rows[rowIndex - 1]?.header ? grid[rowIndex - 1] : [];
      headers = grid[rowIndex].map((text, index) =>
        [...new Set([upperHeaders[index], text])].filter(Boolean).join(' '),
      );
    }
    const spans = row.cells.flatMap(({ content }) => content);
    const attributes = { isHeader: row.header || undefined, ...getSpanAttributes(spans) };
    return { ...createLine('tableRow', grid[rowIndex], row, scope, attributes), headers };
  });
}

function createActionLine(block, scope) {
  const { challenge, crewRole, timerSeconds, timerRepeats } = block;
  const response = block.response ?? [];
  return createLine('action', [joinSpans(challenge), joinSpans(response)], block, scope, {
    crewRole: crewRole ?? undefined,
    timerSeconds,
    timerRepeats: timerRepeats || undefined,
    ...getSpanAttributes([...challenge, ...response]),
  });
}

function listBlockLines(block, parentScope, options) {
  const msns = options.includesMsns && block.applicableMsns?.join(', ');
  const scope = msns
    ? extendScope(parentScope, {
        msns: [msns, parentScope.attributes.msns].filter(Boolean).join(' within '),
      })
    : parentScope;
  const createOwnLine = (text, attributes) =>
    createLine(block.type, [text ?? ''], block, scope, attributes);
  const listChildLines = (attributes, context, blocks = block.blocks) => {
    const childScope = extendScope(scope, attributes, context);
    return blocks.flatMap((child) => listBlockLines(child, childScope, options));
  };

  switch (block.type) {
    case 'action':
      return createActionLine(block, scope);
    case 'condition':
      return [
        createOwnLine(block.text),
        ...listChildLines(increaseLevel(scope, 'conditionLevel'), block.text),
      ];
    case 'section':
    case 'actionBlock': {
      const memory = block.memory && { isMemory: true };
      if (!block.title) return listChildLines(memory);
      const attributes = { ...memory, ...increaseLevel(scope, 'headingLevel') };
      return [createOwnLine(block.title), ...listChildLines(attributes, block.title)];
    }
    case 'deferred':
      return [createOwnLine(block.checklistIds.join(' ')), ...listChildLines({ isDeferred: true })];
    case 'list': {
      const attributes = {
        ...increaseLevel(scope, 'listLevel'),
        isNumbered: block.ordered || undefined,
      };
      const itemBlocks = block.items.flatMap(({ blocks }) => blocks);
      return [createOwnLine(), ...listChildLines(attributes, null, itemBlocks)];
    }
    case 'table':
      return [
        createOwnLine(block.title),
        ...listRowLines(block, extendScope(scope, {}, block.title)),
      ];
    case 'image':
      return createOwnLine(block.caption, { image: options.imageHashes[block.fileName] });
    case 'ecamRef':
      return createOwnLine(block.text, {
        severity: block.severity ?? undefined,
        links: block.documentIds?.join(' '),
      });
    case 'trimCalculator':
      return createOwnLine();
    default:
      return createOwnLine(joinSpans(block.content), getSpanAttributes(block.content));
  }
}

/**
 * Returns the lines of `document`, whose `imageHashes` maps its image files to digests. A document
 * that is filtered for one aircraft is listed without `includesMsns`.
 */
export function listDocumentLines(document, { includesMsns }) {
  const { title, tab, category, severity, emergencyType, applicableMsns, imageHashes } = document;
  const scope = { context: null, attributes: {} };
  const titleLine = createLine('title', [title], null, scope, {
    tab,
    category,
    severity: severity ?? undefined,
    emergencyType: emergencyType ?? undefined,
    msns: includesMsns ? joinValues(applicableMsns) : undefined,
  });
  const options = { includesMsns, imageHashes };
  return [titleLine, ...document.blocks.flatMap((block) => listBlockLines(block, scope, options))];
}
