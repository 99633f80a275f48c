/** The words for the failure codes that any feature can meet. */
const COMMON_FAILURE_TEXTS = {
  storageFailed: {
    title: 'Could not save on this device',
    message: 'Check the free storage and try again.',
  },
  fileUnreadable: {
    title: 'The file could not be opened',
    message: 'If it is in cloud storage, download it to this device first.',
  },
  unexpected: {
    title: 'Crosscheck ran into a fault',
    message: 'Try again. If it happens again, share the error log from SET with your support team.',
  },
};

/** Returns `{ title, message }`. A value of `featureTexts` can be a function of the failure. */
export function describeFailure(failure, featureTexts = {}) {
  const text =
    featureTexts[failure.code] ??
    COMMON_FAILURE_TEXTS[failure.code] ??
    COMMON_FAILURE_TEXTS.unexpected;
  return typeof text === 'function' ? text(failure) : text;
}
