import { useDispatch, useSelector } from 'react-redux';
import { formatCount } from '../../domain/text/formatNumber.js';
import { selectReceivedCheckCount } from '../../store/checklist/checklistSelectors.js';
import { receivedChecksKept } from '../../store/checklist/checklistSlice.js';
import { resetReceivedChecks } from '../../store/checklist/resetThunks.js';
import { Banner } from '../Banner.js';

export function ReceivedChecksBanner({ style }) {
  const dispatch = useDispatch();
  const checkCount = useSelector(selectReceivedCheckCount);
  if (checkCount === 0) return null;

  return (
    <Banner
      title={`${formatCount(checkCount, 'check')} came from the other device`}
      message="From an earlier sector? Reset clears only those, on both devices."
      actions={[
        { label: 'Keep', onPress: () => dispatch(receivedChecksKept()) },
        { label: 'Reset', onPress: () => dispatch(resetReceivedChecks()) },
      ]}
      style={style}
    />
  );
}
