import { useSelector } from 'react-redux';
import { selectCheckFailure } from '../../store/server/serverRequests.js';
import { selectAccount } from '../../store/server/serverSlice.js';
import { FailureBanner } from './FailureBanner.js';

/** Says why the signed-in user gets no updates at present. */
export function CheckFailureBanner() {
  const hasNoAirline = useSelector((state) => selectAccount(state)?.airlineId === null);
  const checkFailure = useSelector(selectCheckFailure);

  if (checkFailure) return <FailureBanner failure={checkFailure} />;
  return hasNoAirline ? <FailureBanner failure={{ code: 'noAirline' }} /> : null;
}
