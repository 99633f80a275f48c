import { useDispatch, useSelector } from 'react-redux';
import { formatCount } from '../../domain/text/formatNumber.js';
import { selectReceivedCheckCount } from '../../store/peers/peerSelectors.js';
import { receivedChecksAccepted } from '../../store/peers/peersSlice.js';
import { Banner } from '../Banner.js';

export function ReceivedChecksBanner({ onReset, style }) {
  const dispatch = useDispatch();
  const checkCount = useSelector(selectReceivedCheckCount);
  if (checkCount === 0) return null;

  return (
    <Banner
      title={`${formatCount(checkCount, 'check')} came from the other device`}
      message="From an earlier sector?"
      actions={[
        { label: 'Keep', onPress: () => dispatch(receivedChecksAccepted()) },
        { label: 'Reset', onPress: onReset },
      ]}
      style={style}
    />
  );
}
