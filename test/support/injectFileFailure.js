/**
 * Wraps `fileStorage` so that the operation numbered `failureIndex`, counted from `arm()`, fails.
 * A failing write leaves half its content. With `isCrash` every later operation fails too.
 */
export function injectFileFailure(fileStorage, { failureIndex, isCrash }) {
  let operationIndex = -Infinity;

  const wrapOperation = (name) => async (path, content) => {
    operationIndex += 1;
    const isFirstFailure = operationIndex === failureIndex;
    if (isFirstFailure && name === 'writeFile') {
      await fileStorage.writeFile(path, content.slice(0, content.length / 2));
    }
    if (isFirstFailure || (isCrash && operationIndex > failureIndex)) {
      throw new Error(`Injected failure in ${name}(${path})`);
    }
    return fileStorage[name](path, content);
  };

  const operationNames = Object.keys(fileStorage).filter((name) => name !== 'files');
  return {
    fileStorage: Object.fromEntries(operationNames.map((name) => [name, wrapOperation(name)])),
    arm() {
      operationIndex = -1;
    },
    hasFailed: () => operationIndex >= failureIndex,
  };
}
