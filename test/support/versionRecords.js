import { FAKE_ACCOUNT } from '../fakes/airlineServer.js';

/** A standalone record. Its id is its name in lower case. */
export const buildRecord = ({ name = 'Charts', ...fields } = {}) => ({
  id: name.toLowerCase(),
  name,
  installed: '2.0',
  latest: null,
  storeId: null,
  notes: '',
  archived: false,
  updatedAt: 1,
  ...fields,
});

/** A server record that FAKE_ACCOUNT owns. */
export const buildServerRecord = (fields) => ({
  airlineId: FAKE_ACCOUNT.airlineId,
  ownerId: FAKE_ACCOUNT.userId,
  isPublished: false,
  ...buildRecord(fields),
});

export const buildPublishedRecord = (fields) =>
  buildServerRecord({ ownerId: 'administrator', isPublished: true, ...fields });

export const indexById = (records) =>
  Object.fromEntries(records.map((record) => [record.id, record]));
