// Comments, CDATA and processing instructions match first, so the groups capture only outside them.
const OPAQUE_MARKUP_PATTERN = /<!--[^]*?-->|<!\[CDATA\[[^]*?\]\]>|<\?[^]*?\?>/g;
const CHECKED_MARKUP_PATTERN = new RegExp(
  `${OPAQUE_MARKUP_PATTERN.source}|(<[!?][\\w[-]*|</[^<>]*/>)|&(#?\\w+);`,
  'g',
);

const PREDEFINED_ENTITIES = ['amp', 'lt', 'gt', 'quot', 'apos'];
const CHARACTER_REFERENCE_PATTERN = /^#(\d{1,8}|x[\da-fA-F]{1,8})$/;

// XML 1.0, section 2.2.
const isXmlCharacter = (codePoint) =>
  [0x9, 0xa, 0xd].includes(codePoint) ||
  (codePoint >= 0x20 && codePoint <= 0xd7ff) ||
  (codePoint >= 0xe000 && codePoint <= 0xfffd) ||
  (codePoint >= 0x10000 && codePoint <= 0x10ffff);

/** `name` is the text between "&" and ";". */
const isKnownReference = (name) =>
  PREDEFINED_ENTITIES.includes(name) ||
  (CHARACTER_REFERENCE_PATTERN.test(name) && isXmlCharacter(Number(name.replace('#', '0'))));

/** Returns `getLine(index)`, for indexes of `xml` in ascending order. */
export function createLineCounter(xml) {
  let line = 1;
  let lineEndIndex = xml.indexOf('\n');
  return function getLine(index) {
    while (lineEndIndex !== -1 && lineEndIndex < index) {
      line += 1;
      lineEndIndex = xml.indexOf('\n', lineEndIndex + 1);
    }
    return line;
  };
}

const keepLineBreaks = (text) => text.replace(/[^\n]+/g, ' ');

/**
 * Returns a function that gives the line of each start tag of the well-formed `xml` in turn. The
 * parser's own `captureMetaData` adds an object to every node, and is slower.
 */
export function createElementLocator(xml) {
  const tagsAndText = xml.replace(OPAQUE_MARKUP_PATTERN, keepLineBreaks);
  const getLine = createLineCounter(tagsAndText);
  let index = -1;
  return function getNextElementLine() {
    do index = tagsAndText.indexOf('<', index + 1);
    while (tagsAndText[index + 1] === '/');
    return getLine(index);
  };
}

/**
 * Reports a DOCTYPE, and what the validator accepts but the parser drops or leaves undecoded:
 * unknown references, and tags of the form `</name/>`. Returns whether `xml` can still be parsed.
 */
export function checkMarkup(xml, reportFileDefect) {
  const getLine = createLineCounter(xml);
  for (const match of xml.matchAll(CHECKED_MARKUP_PATTERN)) {
    const [text, markup, referenceName] = match;
    if (markup) {
      const code = markup.toUpperCase() === '<!DOCTYPE' ? 'doctype' : 'malformedMarkup';
      reportFileDefect(code, { text, line: getLine(match.index) });
      return false;
    }
    if (referenceName && !isKnownReference(referenceName)) {
      reportFileDefect('unknownReference', { text, line: getLine(match.index) });
    }
  }
  return true;
}

/**
 * The parser reads an apostrophe in an instruction as a quote, and skips the content after it.
 * The comment that replaces an instruction keeps its line breaks.
 */
export const removeProcessingInstructions = (xml) =>
  xml.replace(OPAQUE_MARKUP_PATTERN, (markup) =>
    markup.startsWith('<?') ? `<!--${keepLineBreaks(markup)}-->` : markup,
  );
