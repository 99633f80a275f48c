import { joinTexts } from '../../text/joinTexts.js';
import { createRow } from '../rows.js';
import { findTab } from '../workbook/columns.js';

const GROUP_KEYS = ['tab', 'aircraft', 'category'];

const getValue = (line, key) =>
  key === 'tab' && line.tab
    ? (findTab(line.tab.text) ?? line.tab.text.toUpperCase())
    : line[key]?.text;

/**
 * Returns `readTitleCells(line)`, to be called for each line of a list in order. That returns a
 * title row when the line's Tab, Category or Title starts a document, and otherwise null.
 */
export function createTitleReader() {
  const values = { tab: '', aircraft: '', category: '', title: '' };
  // An empty cell repeats the one above, except in a column that spells out its repeats.
  const repeatedKeys = new Set();

  return function readTitleCells(line) {
    const isTitleOnly = line.title && !line.type && !line.text && !line.response;
    const isChanged = (key) => line[key] && getValue(line, key) !== values[key];
    if (!isTitleOnly && !isChanged('title') && !GROUP_KEYS.some(isChanged)) {
      for (const key of GROUP_KEYS) if (line[key]) repeatedKeys.add(key);
      return null;
    }

    for (const key of GROUP_KEYS) {
      values[key] = getValue(line, key) ?? (repeatedKeys.has(key) ? '' : values[key]);
    }
    values.title = line.title?.text ?? values.title;
    const { tab, title: text } = values;
    const category = joinTexts([values.aircraft, values.category]);
    const { location, flags } = line.title ?? line.category ?? line.aircraft ?? line.tab;
    const msns = isTitleOnly ? line.msns?.text : undefined;
    return createRow({ type: 'title', text, tab, category, msns, location, flags });
  };
}
