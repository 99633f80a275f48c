export const isText = (child) => typeof child === 'string';

/** Replaces each run of XML whitespace with one space. A no-break space is content and stays. */
export const collapseWhitespace = (text) => text.replace(/[ \t\r\n]{2,}|[\t\r\n]/g, ' ');

/**
 * Records a defect at the line of `element`. The caller continues with a substitute value, so that
 * one pass finds every defect; the result of a pass with defects is never used.
 */
export function reportDefect(element, code, values) {
  element.reportFileDefect(code, { elementName: element.name, line: element.line, ...values });
}

/** Returns the child elements of `parent` in `allowedNames`. Reports text and other elements. */
export function getChildElements(parent, allowedNames) {
  return parent.children.filter((child) => {
    if (!isText(child)) {
      if (allowedNames.includes(child.name)) return true;
      reportDefect(child, 'unknownElement', { parentName: parent.name });
    } else if (child.trim() !== '') {
      reportDefect(parent, 'strayText', { text: collapseWhitespace(child).trim() });
    }
    return false;
  });
}

export function checkNoChildren(element) {
  getChildElements(element, []);
}

export function checkNotEmpty(element) {
  if (element.children.every((child) => isText(child) && child.trim() === '')) {
    reportDefect(element, 'emptyElement');
  }
}
