import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components/IconButton.js';

export function LogButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="list-outline"
      label="Deicing log"
      onPress={() => navigation.navigate('DeicingLog')}
    />
  );
}
