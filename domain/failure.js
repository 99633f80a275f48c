// A failure is `{ code, ...values }`: plain data that can be returned, stored and compared.
// It holds no sentence; app/ maps each code to the user's words.

/** Carries a failure through `throw`. */
export class FailureError extends Error {
  constructor(code, { cause, ...values } = {}) {
    super(`Failed with code "${code}" and values ${JSON.stringify(values)}`, { cause });
    this.name = 'FailureError';
    this.code = code;
    this.failure = { code, ...values };
  }
}

/** Any error other than a FailureError is a defect of the app and has the code "unexpected". */
export const getFailure = (error) =>
  error instanceof FailureError ? error.failure : { code: 'unexpected' };

/** Returns a rejection handler that throws the failure `code`, with the rejection as its cause. */
export const rethrowAs = (code, values) => (cause) => {
  throw new FailureError(code, { ...values, cause });
};
