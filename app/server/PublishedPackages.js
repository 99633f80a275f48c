import { shallowEqual, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { RowGroup } from '../../components/RowGroup.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import {
  selectAvailableListings,
  selectWithdrawnPackages,
} from '../../store/server/serverSelectors.js';
import { selectHasListings, selectInvalidListings } from '../../store/server/serverSlice.js';
import { CheckFailureBanner } from './CheckFailureBanner.js';
import { ListingCard } from './ListingCard.js';
import { UpdateCheckRow } from './UpdateCheckRow.js';

export function PublishedPackages() {
  const now = useCurrentTime(MINUTE_MS);
  const listings = useSelector((state) => selectAvailableListings(state, now), shallowEqual);
  const withdrawnPackages = useSelector(
    (state) => selectWithdrawnPackages(state, now),
    shallowEqual,
  );
  const isListComplete = useSelector(
    (state) => selectHasListings(state) && selectInvalidListings(state).length === 0,
  );

  return (
    <>
      <RowGroup label="Handbooks">
        <UpdateCheckRow />
      </RowGroup>
      <CheckFailureBanner />
      {withdrawnPackages.map(({ id, aircraftType, qrhVersion }) => (
        <Banner
          key={id}
          title={`${aircraftType} QRH ${qrhVersion} is withdrawn`}
          message="No other revision is in effect. Ask your airline which handbook to use."
        />
      ))}
      {isListComplete && listings.length + withdrawnPackages.length === 0 && (
        <Banner
          tone="neutral"
          title="Nothing published yet"
          message="Your airline has no handbook on this server. Check again later."
        />
      )}
      {listings.map((listing) => (
        <ListingCard key={listing.id} listing={listing} now={now} />
      ))}
    </>
  );
}
