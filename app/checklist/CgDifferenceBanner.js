import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { useCgComparison } from '../../components/document/checklist/useCgComparison.js';
import { selectCgText, selectOtherCgs } from '../../store/checklist/checklistSelectors.js';
import { discardCg } from '../../store/checklist/checklistThunks.js';
import { selectActivePeer, selectSavedPeers } from '../../store/pairing/pairingSlice.js';
import { selectIsExchanging } from '../../store/sync/syncSlice.js';

export function CgDifferenceBanner({ style }) {
  const dispatch = useDispatch();
  const cgText = useSelector(selectCgText);
  const otherCg = useSelector(selectOtherCgs).find(({ text }) => Number(text) !== Number(cgText));
  const peer = useSelector(selectSavedPeers).find(({ deviceId }) => deviceId === otherCg?.deviceId);
  const canPeerCorrect = useSelector(
    (state) => selectIsExchanging(state) && peer === selectActivePeer(state),
  );
  if (useCgComparison() !== 'differ') return null;

  const discardAction = {
    label: 'Discard the other CG',
    onPress: () => dispatch(discardCg(otherCg.deviceId)),
  };
  return (
    <Banner
      tone="warning"
      message={`CG ${cgText} % here, ${otherCg.text} % on ${peer?.name ?? 'the other device'}. Check the loadsheet.`}
      actions={canPeerCorrect ? [] : [discardAction]}
      style={style}
    />
  );
}
