// The system can end the app while the user reads the source in another one, so the latest review is
// saved after each correction.
import { Mutex } from 'async-mutex';
import { object } from 'yup';
import {
  createListSchema,
  createOptionalSchema,
  requiredTextSchema,
} from '../../domain/schemaFields.js';

const DIRECTORY = 'conversion';
const FILE_NAME = 'review.json';
const PATH = `${DIRECTORY}/${FILE_NAME}`;

const reviewSchema = object({
  // That of the source file.
  checksum: requiredTextSchema,
  mappings: object().default({}),
  aircraftValues: createOptionalSchema(object()),
  editedRows: createListSchema(object({ id: requiredTextSchema, type: requiredTextSchema })),
});

const mutex = new Mutex();

/** Resolves to the saved review of the file with `checksum`, or else to one without corrections. */
export const loadReview =
  (checksum) =>
  async (_dispatch, _getState, { fileStorage, logger }) => {
    async function readReview() {
      if (!(await fileStorage.listDirectory(DIRECTORY)).includes(FILE_NAME)) return null;
      return reviewSchema.validateSync(JSON.parse(await fileStorage.readText(PATH)));
    }

    const review = await mutex
      .runExclusive(readReview)
      .catch((error) => logger.logError('conversion/loadReview', error));
    return review?.checksum === checksum ? review : reviewSchema.cast({ checksum });
  };

export const saveReview =
  (review) =>
  (_dispatch, _getState, { fileStorage, logger }) =>
    mutex
      .runExclusive(() => fileStorage.writeFile(PATH, JSON.stringify(review)))
      .catch((error) => logger.logError('conversion/saveReview', error));

export const discardReview =
  () =>
  (_dispatch, _getState, { fileStorage, logger }) =>
    mutex
      .runExclusive(() => fileStorage.deleteFile(PATH))
      .catch((error) => logger.logError('conversion/discardReview', error));
