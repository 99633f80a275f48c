import { formatColumnName } from '../domain/conversion/cellAddress.js';
import { createDraft } from '../domain/conversion/createDraft.js';
import { listColumnSamples } from '../domain/conversion/layout/findRanges.js';
import { createKeywordLookup, PROCEDURE_COLUMNS } from '../domain/conversion/workbook/columns.js';
import { InputError } from './commandLine.js';

const COLUMNS = [
  ...PROCEDURE_COLUMNS,
  ...['aircraft', 'number', 'note', 'extra', 'ignore'].map((key) => ({ key, title: key })),
];
const NAME_LIST = COLUMNS.map(({ title }) => title.toLowerCase().replace(' ', '-')).join(', ');

const findKey = createKeywordLookup(COLUMNS);

/** Parses "[RANGE=]NAME,NAME" or "[RANGE=]table" into `{ option, rangeId, keys }`. */
function parseColumnsOption(option) {
  const [, rangeId, list] = /^(?:(.*)=)?(.*)$/s.exec(option);
  if (list === 'table') return { option, rangeId, keys: null };
  const keys = list.split(',').map((name) => {
    if (findKey(name)) return findKey(name);
    throw new InputError(`--columns has the unknown name "${name}". The names are: ${NAME_LIST}.`);
  });
  if (!keys.includes('text')) throw new InputError(`--columns ${option} has no "text" column.`);
  return { option, rangeId, keys };
}

/** Without a range id, an option maps the undecided ranges of its width, or else all of that width. */
function listTargetRanges({ option, rangeId, keys }, ranges) {
  const fittingRanges = ranges.filter(
    ({ id, columnIndexes }) =>
      (!rangeId || id === rangeId) && (!keys || keys.length === columnIndexes.length),
  );
  if (fittingRanges.length === 0) {
    const widths = ranges.map(({ id, columnIndexes }) => `${id} has ${columnIndexes.length}`);
    throw new InputError(`--columns ${option} fits no columns of this file. ${widths.join(', ')}`);
  }
  const undecidedRanges = fittingRanges.filter(({ isDecided }) => !isDecided);
  return undecidedRanges.length > 0 ? undecidedRanges : fittingRanges;
}

const formatUndecidedRange = (range) =>
  [
    `Cannot tell what the columns ${range.id} hold:`,
    ...listColumnSamples(range).map(
      ({ columnIndex, texts }) => `  ${formatColumnName(columnIndex)}: ${texts.join(' / ')}`,
    ),
    `Name them with the option --columns of package:convert, such as:`,
    `  --columns '${range.id}=${range.keys}'`,
  ].join('\n');

/** Resolves to the draft of `source` under the values of --columns. Rejects while a range is undecided. */
export async function createMappedDraft(source, columnsOptions = []) {
  let draft = await createDraft(source);
  const mappingEntries = columnsOptions
    .map(parseColumnsOption)
    .flatMap((parsed) => listTargetRanges(parsed, draft.ranges).map(({ id }) => [id, parsed.keys]));
  if (mappingEntries.length > 0) {
    draft = await createDraft(source, Object.fromEntries(mappingEntries));
  }

  const messages = draft.ranges.filter(({ isDecided }) => !isDecided).map(formatUndecidedRange);
  if (messages.length === 0) return draft;
  const help = `--columns takes one name for each column (${NAME_LIST}), or "table" to keep the cells as a table.`;
  throw new InputError([...messages, help].join('\n'));
}
