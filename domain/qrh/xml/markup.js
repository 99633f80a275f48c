import { PackageError } from '../PackageError.js';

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

/**
 * Refuses a DOCTYPE, and what the validator accepts but the parser drops or leaves undecoded:
 * unknown references, and tags of the form `</name/>`.
 */
export function assertSupportedMarkup(xml) {
  for (const [, markup, referenceName] of xml.matchAll(CHECKED_MARKUP_PATTERN)) {
    if (markup?.toUpperCase() === '<!DOCTYPE') {
      throw new PackageError('a DOCTYPE is not allowed');
    }
    if (markup) throw new PackageError(`malformed XML at "${markup}"`);
    if (referenceName && !isKnownReference(referenceName)) {
      throw new PackageError(`unknown character reference "&${referenceName};"`);
    }
  }
}

/** The parser reads an apostrophe in an instruction as a quote, and skips the content after it. */
export const removeProcessingInstructions = (xml) =>
  xml.replace(OPAQUE_MARKUP_PATTERN, (markup) => (markup.startsWith('<?') ? '' : markup));
