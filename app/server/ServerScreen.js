import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen.js';
import { TwoColumnBody } from '../../components/ScreenBody.js';
import { selectIsLoginExpired } from '../../store/server/serverRequests.js';
import { selectAccount } from '../../store/server/serverSlice.js';
import { AccountCard } from './AccountCard.js';
import { DeviceReportCard } from './DeviceReportCard.js';
import { PublishedPackages } from './PublishedPackages.js';
import { ServerBenefits } from './ServerBenefits.js';
import { SignInForm } from './SignInForm.js';

export function ServerScreen() {
  const account = useSelector(selectAccount);
  const isLoginExpired = useSelector(selectIsLoginExpired);

  return (
    <Screen title="Airline server" subtitle={account?.airlineName ?? 'Sign in and stay current'}>
      <TwoColumnBody
        primary={account && !isLoginExpired ? <PublishedPackages /> : <SignInForm />}
        secondary={
          account ? (
            <>
              {account.airlineId && <DeviceReportCard airlineName={account.airlineName} />}
              <AccountCard account={account} />
            </>
          ) : (
            <ServerBenefits />
          )
        }
      />
    </Screen>
  );
}
