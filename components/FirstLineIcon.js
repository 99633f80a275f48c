import { useContext } from 'react';
import { View } from 'react-native';
import { TEXT_VARIANTS } from '../constants/typography.js';
import { TextScaleContext } from '../context/TextScaleContext.js';
import { useCaptionScale } from '../hooks/useCaptionScale.js';
import { Icon } from './Icon.js';

/** An Icon that is centred on the first line of the body text beside it. */
export function FirstLineIcon(iconProps) {
  const scale = useContext(TextScaleContext);
  const height = TEXT_VARIANTS.body.lineHeight * useCaptionScale();
  return (
    <View style={{ height, justifyContent: 'center' }}>
      <Icon size={20 * scale} {...iconProps} />
    </View>
  );
}
