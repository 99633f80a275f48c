import { useSelector } from 'react-redux';
import { selectCheckFailure } from '../../store/server/serverRequests.js';
import { selectAccount, selectInvalidListings } from '../../store/server/serverSlice.js';
import { FailureBanner } from './FailureBanner.js';

/** Says why the signed-in user may be missing updates. */
export function CheckFailureBanner() {
  const hasNoAirline = useSelector((state) => selectAccount(state)?.airlineId === null);
  const checkFailure = useSelector(selectCheckFailure);
  const invalidListings = useSelector(selectInvalidListings);

  if (checkFailure) return <FailureBanner failure={checkFailure} />;
  if (hasNoAirline) return <FailureBanner failure={{ code: 'noAirline' }} />;
  return invalidListings.map((listing) => (
    <FailureBanner key={listing.id} failure={{ code: 'invalidListing', ...listing }} />
  ));
}
