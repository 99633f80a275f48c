import { FailureError } from '../../domain/failure.js';

/** Returns `fileStorage` with each rejection converted to the failure "storageFailed". */
export function withStorageFailures(fileStorage) {
  const wrapOperation =
    (name) =>
    async (...operationArguments) => {
      try {
        return await fileStorage[name](...operationArguments);
      } catch (error) {
        throw new FailureError('storageFailed', { cause: error });
      }
    };
  return Object.fromEntries(Object.keys(fileStorage).map((name) => [name, wrapOperation(name)]));
}
