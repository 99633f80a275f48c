import { useDispatch, useSelector } from 'react-redux';
import { Prompt } from '../../components/Prompt.js';
import { startNextSector } from '../../store/checklist/resetThunks.js';
import { selectPeerName } from '../../store/pairing/pairingSlice.js';
import { UnfinishedWarning } from '../procedures/UnfinishedWarning.js';

export function NextSectorPrompt({ onClose }) {
  const dispatch = useDispatch();
  const peerName = useSelector(selectPeerName);
  const resetScope = peerName ? `, here and on ${peerName}` : '';

  return (
    <Prompt
      title="Next sector"
      message={`Every checklist and procedure is unchecked and the CG is cleared${resetScope}. The sector log, below the checklists, keeps what you did.`}
      actions={[
        {
          label: 'Reset for next sector',
          variant: 'destructive',
          onPress: () => dispatch(startNextSector()),
        },
      ]}
      onClose={onClose}
    >
      <UnfinishedWarning />
    </Prompt>
  );
}
