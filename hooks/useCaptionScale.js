import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { TEXT_VARIANTS } from '../constants/typography.js';
import { TextScaleContext } from '../context/TextScaleContext.js';

/** Returns the factor by which TextScaleContext and the system enlarge caption text. */
export function useCaptionScale() {
  const scale = useContext(TextScaleContext) * useWindowDimensions().fontScale;
  return Math.min(scale, TEXT_VARIANTS.caption.maxScale);
}
