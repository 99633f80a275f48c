import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ActionCard } from '../../components/ActionCard.js';
import { selectAccount } from '../../store/server/serverSlice.js';
import { ImportZipCard } from './ImportZipCard.js';

export function DataSources() {
  const navigation = useNavigation();
  const account = useSelector(selectAccount);

  return (
    <>
      <ActionCard
        icon="cloud-download-outline"
        title={account ? account.airlineName : 'Connect airline server'}
        subtitle={account ? 'Download from the airline server' : 'Sign in and stay current'}
        onPress={() => navigation.navigate('Server')}
      />
      <ImportZipCard />
    </>
  );
}
