import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Screen } from '../../components/Screen.js';
import { ScreenBody } from '../../components/ScreenBody.js';
import { useServices } from '../../context/ServicesProvider.js';
import { selectLogEntries } from '../../store/holdover/deicingLogSlice.js';
import { selectHoldoverTimer } from '../../store/holdover/holdoverSlice.js';
import { LogButton } from '../holdover/log/LogButton.js';
import { ShareButton } from '../share/ShareButton.js';
import { AddOnSummary } from './AddOnSummary.js';
import { LicenceCard } from './LicenceCard.js';
import { LockedTimer } from './LockedTimer.js';
import { PurchaseCard } from './PurchaseCard.js';

function UnlockOptions() {
  const { billing, entitlementServer } = useServices();

  if (!entitlementServer.isAvailable) {
    return (
      <Banner
        title="Not available in this version"
        message="This copy of Crosscheck cannot unlock holdover times. Install the version from the app store, or ask your airline."
      />
    );
  }
  return (
    <>
      {billing.isAvailable ? (
        <PurchaseCard />
      ) : (
        <Banner
          tone="primary"
          title="Not sold on this device"
          message="Holdover times come with your airline’s licence, which covers all its crew."
        />
      )}
      <LicenceCard />
    </>
  );
}

export function PurchaseScreen() {
  const timer = useSelector(selectHoldoverTimer);
  // The log is the user's own record, and outlives the entitlement.
  const hasLog = useSelector(selectLogEntries).length > 0;
  // Share makes this device visible, so that a sender learns why it cannot receive.
  const actions = (
    <>
      {hasLog && <LogButton />}
      <ShareButton kind="holdover" />
    </>
  );

  return (
    <Screen title="Holdover" subtitle="Winter operations add-on" actions={actions}>
      <ScreenBody>
        {timer ? <LockedTimer /> : <AddOnSummary />}
        <UnlockOptions />
      </ScreenBody>
    </Screen>
  );
}
