import { useDispatch, useSelector } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { startNextSector } from '../../store/checklist/checklistThunks.js';
import { selectActivePeer } from '../../store/peers/peersSlice.js';

export function NextSectorSheet({ onClose }) {
  const dispatch = useDispatch();
  const peerName = useSelector((state) => selectActivePeer(state)?.name);
  const resetScope = peerName ? `, here and on ${peerName}` : '';

  return (
    <ConfirmSheet
      title="Next sector"
      message={`Every checklist is unchecked and the CG is cleared${resetScope}.`}
      confirmLabel="Reset for next sector"
      onConfirm={() => dispatch(startNextSector())}
      onClose={onClose}
    />
  );
}
