import { createFunctions } from './createFunctions.js';

export const { getPackageDownloadUrl } = createFunctions({});
