// Decides which headings are categories, which are titles, and which stay within a checklist.
// A row's `headingStyle` is { outlineLevel }, { isBanner }, { box } for a filled or merged cell,
// { fontSize } for bold text, or { isPlain }.
import { getMatchingFraction, groupItems, sortUniqueNumbers, sumValues } from '../../lists.js';
import { joinTexts } from '../../text/joinTexts.js';
import { addFlag, findNamedTab, getFullText, isStated } from '../rows.js';
import { canBeTitle, continuesTitle, countWords } from './vocabulary.js';

// A lower rank is further out.
const RANKS = { outline: 0, banner: 10, openingBox: 20, bold: 1000, innerBox: 1001, plain: 1002 };
const MAX_PLAIN_TITLE_WORD_COUNT = 6;
const MIN_UNIQUE_TITLE_FRACTION = 0.7;
const MAX_CHECKLIST_STEP_COUNT = 100;

const isStep = (row) => row?.type === 'step';

const isPlainTitle = ({ type, text, role, response, followsGap, isExtraCell }, nextRow) =>
  type === 'text' &&
  isStep(nextRow) &&
  !role &&
  !response &&
  !isExtraCell &&
  (followsGap || text === text.toUpperCase()) &&
  !text.endsWith('.') &&
  countWords(text) <= MAX_PLAIN_TITLE_WORD_COUNT;

/** A title's color mostly follows an empty row or starts a table. That of a subheading does not. */
function listOpeningBoxes(rows) {
  const boxedRows = rows.filter(({ headingStyle }) => headingStyle?.box);
  return [...groupItems(boxedRows, ({ headingStyle }) => headingStyle.box)]
    .filter(
      ([, group], index) =>
        (index === 0 && group[0].followsGap) ||
        getMatchingFraction(group, ({ followsGap }) => followsGap) >= 0.5,
    )
    .map(([box]) => box);
}

function getRank({ outlineLevel, isBanner, box, fontSize }, openingBoxes) {
  if (outlineLevel !== undefined) return RANKS.outline + outlineLevel;
  if (isBanner) return RANKS.banner;
  if (box) return openingBoxes.includes(box) ? RANKS.openingBox : RANKS.innerBox;
  return RANKS.bold - fontSize;
}

/** Returns `{ row, rank, stepCount }` for each heading. `stepCount` runs up to the next heading. */
function listHeadings(rows) {
  const openingBoxes = listOpeningBoxes(rows);
  const headings = [];
  rows.forEach((row, index) => {
    const { headingStyle, text } = row;
    if (
      (headingStyle || isPlainTitle(row, rows[index + 1])) &&
      canBeTitle(text) &&
      !isStated(row, 'title')
    ) {
      const rank = headingStyle ? getRank(headingStyle, openingBoxes) : RANKS.plain;
      headings.push({ row, rank, stepCount: 0 });
    } else if (isStep(row) && headings.length > 0) {
      headings.at(-1).stepCount += 1;
    }
  });
  return headings;
}

const getOutermostRank = (headings) =>
  headings.reduce((outermostRank, { rank }) => Math.min(outermostRank, rank), Infinity);

/** Returns `{ heading, innerHeadings }` for each heading of `rank`. */
function listSections(headings, rank) {
  const sections = [];
  let section = null;
  for (const heading of headings) {
    if (heading.rank > rank) section?.innerHeadings.push(heading);
    else section = { heading, innerHeadings: [] };
    if (heading.rank === rank) sections.push(section);
  }
  return sections;
}

const countSteps = (headings) => sumValues(headings, ({ stepCount }) => stepCount);

/**
 * A wrong title would end a procedure early. So headings are categories only when they have too many
 * steps for a checklist, or when their steps are under inner headings that do not recur.
 */
function isCategoryRank(headings, rank) {
  const allSections = listSections(headings, rank);
  const sections = allSections.filter(({ innerHeadings }) => innerHeadings.length > 0);
  const innerStepCount = countSteps(sections.flatMap(({ innerHeadings }) => innerHeadings));
  if (innerStepCount > allSections.length * MAX_CHECKLIST_STEP_COUNT) return true;

  const titles = sections.flatMap(({ innerHeadings }) => {
    const titleRank = getOutermostRank(innerHeadings);
    return innerHeadings.filter((heading) => heading.rank === titleRank);
  });
  const areTitlesProminent = getOutermostRank(titles) <= RANKS.openingBox;
  const outerHeadings = (areTitlesProminent ? sections : allSections).map(({ heading }) => heading);
  return (
    (areTitlesProminent || sections.some(({ innerHeadings }) => innerHeadings.length > 1)) &&
    (innerStepCount > 0 || allSections.length === 1) &&
    countSteps(outerHeadings) === 0 &&
    new Set(titles.map(({ row }) => row.text)).size >= titles.length * MIN_UNIQUE_TITLE_FRACTION
  );
}

function findTitleRank(headings) {
  const ranks = sortUniqueNumbers(headings.map(({ rank }) => rank));
  const titleRank = ranks.find((rank) => rank !== RANKS.banner && !isCategoryRank(headings, rank));
  // The first steps need a title too, however modest its look.
  const leadingHeadings = headings.slice(
    0,
    headings.findIndex(({ stepCount }) => stepCount > 0) + 1,
  );
  const leadingRank = leadingHeadings.length > 0 ? getOutermostRank(leadingHeadings) : 0;
  return Math.max(titleRank ?? RANKS.banner, leadingRank);
}

function createTitleRow(row, category, isCertain) {
  const flags = row.flags.filter(
    ({ code }) => !['missingResponse', 'continuedColumn'].includes(code),
  );
  const titleRow = { ...row, type: 'title', category, flags };
  return isCertain ? titleRow : addFlag(titleRow, 'uncertainTitle');
}

/** Returns the `titles` that lack a trait of the others, as a bold "LAND ASAP" within a procedure does. */
function listUnusualTitles(titles) {
  const lacksColon = ({ row }) => !row.text.endsWith(':');
  const isSeparated = ({ row }) => row.followsGap || row.headingStyle?.fontSize === undefined;
  // The first line of a file always counts as following a gap.
  const traits = titles.slice(1).some(isSeparated) ? [lacksColon, isSeparated] : [lacksColon];
  const usualTraits = traits.filter((hasTrait) => getMatchingFraction(titles, hasTrait) >= 0.5);
  return titles.filter((title) => usualTraits.some((hasTrait) => !hasTrait(title)));
}

/** Returns `rows` with title rows in place of the headings that start a document. */
export function applyOutline(rows) {
  const headings = listHeadings(rows);
  const titleRank = findTitleRank(headings);
  const headingsByRank = groupItems(headings, ({ rank }) => rank);
  // The only heading of its rank above the titles names the whole file.
  const isFileName = ({ rank, row }) =>
    rank < titleRank && headingsByRank.get(rank).length === 1 && !findNamedTab(row.text);
  const outline = headings.filter((heading) => heading.rank <= titleRank && !isFileName(heading));
  const ranksByRow = new Map(outline.map(({ row, rank }) => [row, rank]));
  const hasStyledHeadings = getOutermostRank(headings) < RANKS.banner;
  const unusualTitles = listUnusualTitles(headingsByRank.get(titleRank) ?? []);
  const unusualRows = new Set(unusualTitles.map(({ row }) => row));
  let categories = [];
  let titleRow = null;

  return rows.flatMap((row, index) => {
    const rank = ranksByRow.get(row);
    if (rank === undefined) return row;
    if (rank < titleRank) {
      categories = [...categories.filter((outer) => ranksByRow.get(outer) < rank), row];
      // A category with lines of its own is their title as well.
      if (ranksByRow.get(rows[index + 1]) > rank && row.flags.length === 0) return [];
    }
    const category = joinTexts(categories.map(getFullText));
    // A new page repeats the banner or the title of the procedure that continues on it.
    const isRepeat = rank < titleRank || (titleRow && continuesTitle(row.text, titleRow.text));
    if (isRepeat && category === titleRow?.category) return row;

    const isProminent = rank <= RANKS.openingBox || (rank < RANKS.plain && !hasStyledHeadings);
    titleRow = createTitleRow(row, category, isProminent && !unusualRows.has(row));
    return titleRow;
  });
}
