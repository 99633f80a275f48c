import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { RowGroup } from '../../components/RowGroup.js';
import {
  selectAccount,
  selectLastCheckAt,
  selectListings,
} from '../../store/server/serverSlice.js';
import { CheckFailureBanner } from './CheckFailureBanner.js';
import { ListingCard } from './ListingCard.js';
import { UpdateCheckRow } from './UpdateCheckRow.js';

export function PublishedPackages() {
  const hasAirline = useSelector((state) => Boolean(selectAccount(state)?.airlineId));
  const hasChecked = useSelector(selectLastCheckAt) !== null;
  const listings = useSelector(selectListings);

  return (
    <>
      <RowGroup label="Handbooks">
        <UpdateCheckRow />
      </RowGroup>
      <CheckFailureBanner />
      {hasAirline && hasChecked && listings.length === 0 && (
        <Banner
          tone="neutral"
          title="Nothing published yet"
          message="Your airline has no handbook on this server. Check again later."
        />
      )}
      {listings.map((listing) => (
        <ListingCard key={listing.id} listing={listing} />
      ))}
    </>
  );
}
