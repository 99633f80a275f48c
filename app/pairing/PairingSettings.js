import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { selectActivePeer } from '../../store/pairing/pairingSlice.js';

export function PairingSettings() {
  const navigation = useNavigation();
  const peerName = useSelector((state) => selectActivePeer(state)?.name);

  return (
    <RowGroup label="Cockpit sync">
      <ListRow
        icon="bluetooth"
        title="Paired device"
        value={peerName ?? 'Not paired'}
        onPress={() => navigation.navigate('Pairing')}
      />
    </RowGroup>
  );
}
