import { createLazyComponent } from '../../components/createLazyComponent.js';

/** The sheet imports the holdover tables, which the launch must not evaluate. */
export const LazyShareSheet = createLazyComponent(() => require('./ShareSheet.js').ShareSheet);
