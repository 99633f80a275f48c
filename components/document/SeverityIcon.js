import { View } from 'react-native';
import { TONES } from '../../constants/colors.js';
import { Icon } from '../Icon.js';

export function SeverityIcon({ severity }) {
  if (!severity) return null;
  return (
    <View role="img" aria-label={severity}>
      <Icon name={TONES[severity].icon} size={22} color={TONES[severity].color} />
    </View>
  );
}
