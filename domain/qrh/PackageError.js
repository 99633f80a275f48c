import { FailureError } from '../failure.js';

/** A defect of an imported package. `message` is shown to the user. */
export class PackageError extends FailureError {
  constructor(reason, options) {
    super('invalidPackage', { reason, ...options });
    this.message = `Package invalid: ${reason}`;
    this.name = 'PackageError';
    this.reason = reason;
  }
}
