// A defect of a package is `{ code, ...values, path, line }`. `path` is the file in the ZIP and
// `line` counts from 1; each is null when it does not apply. app/packages/ words the codes.
import { FailureError } from '../failure.js';

export const MAX_DEFECT_COUNT = 100;

const createDefect = (code, values) => ({ code, path: null, line: null, ...values });

/** Returns the error for one defect that leaves nothing else to check. */
export const createPackageError = (code, { cause, ...values } = {}) =>
  new FailureError('invalidPackage', {
    defects: [createDefect(code, values)],
    isTruncated: false,
    cause,
  });

/** Collects defects while reading continues. `add` throws once the list is full. */
export function createDefectList() {
  const defects = [];

  function createError({ isTruncated }) {
    const paths = defects.map(({ path }) => path);
    defects.sort(
      (first, second) =>
        paths.indexOf(first.path) - paths.indexOf(second.path) || first.line - second.line,
    );
    return new FailureError('invalidPackage', { defects, isTruncated });
  }

  return {
    add(code, values) {
      if (defects.length === MAX_DEFECT_COUNT) throw createError({ isTruncated: true });
      defects.push(createDefect(code, values));
    },
    getCount: () => defects.length,
    assertEmpty() {
      if (defects.length > 0) throw createError({ isTruncated: false });
    },
  };
}
