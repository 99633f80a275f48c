import { createFunctions } from '../../functions/createFunctions.js';

export const { getPackageDownloadUrl } = createFunctions({});
