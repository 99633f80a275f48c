/** A defect of an imported package. `message` is shown to the user. */
export class PackageError extends Error {
  constructor(reason, options) {
    super(`Package invalid: ${reason}`, options);
    this.name = 'PackageError';
    this.reason = reason;
  }
}
