import { PackageError } from '../PackageError.js';

const MAX_QUOTED_LENGTH = 40;

export const isText = (child) => typeof child === 'string';

/** Replaces each run of XML whitespace with one space. A no-break space is content and stays. */
export const collapseWhitespace = (text) => text.replace(/[ \t\r\n]{2,}|[\t\r\n]/g, ' ');

export const createUnknownElementError = (element, parent) =>
  new PackageError(`unknown element <${element.name}> in <${parent.name}>`);

export const createEmptyElementError = (element) => new PackageError(`<${element.name}> is empty`);

/** Returns the child elements of `parent`. Refuses text, and elements not in `allowedNames`. */
export function getChildElements(parent, allowedNames) {
  for (const child of parent.children) {
    if (!isText(child)) {
      if (!allowedNames.includes(child.name)) throw createUnknownElementError(child, parent);
    } else if (child.trim() !== '') {
      const excerpt = collapseWhitespace(child).trim().slice(0, MAX_QUOTED_LENGTH);
      throw new PackageError(`text outside a text block in <${parent.name}>: "${excerpt}"`);
    }
  }
  return parent.children.filter((child) => !isText(child));
}

export function assertNoChildren(element) {
  getChildElements(element, []);
}
