// Each function takes the whole state of format 1.
import { selectHasListings, selectPublisher } from './serverSlice.js';

export const migrateServer = (state) => ({
  ...state.server,
  listingsPublisherId: selectHasListings(state) ? selectPublisher(state).id : null,
});

/** Format 1 stored no `publisher`. A downloaded package is taken to be the signed-in airline's. */
export function migratePackages(state) {
  const { installed = [], downloaded = [] } = state.packages;
  const { airlineId, airlineName } = state.server?.account ?? {};
  const publisher = airlineId && airlineName ? selectPublisher(state) : null;
  const addPublisher = (entry) => (entry.source === 'server' ? { ...entry, publisher } : entry);

  return {
    ...state.packages,
    installed: installed.map(addPublisher),
    downloaded: downloaded.map(addPublisher),
  };
}
