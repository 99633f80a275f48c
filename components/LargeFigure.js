import { useWindowDimensions } from 'react-native';
import { TextScaleContext } from '../context/TextScaleContext.js';
import { useIsPortraitTablet, useIsTablet } from '../hooks/useIsTablet.js';
import { AppText } from './AppText.js';

// The scale decreases in proportion on a window narrower than `minWidth`.
const PORTRAIT_SIZE = { scale: 2.25, minWidth: 820 };
const LANDSCAPE_SIZE = { scale: 1.6, minWidth: 1180 };

/** An AppText for a result, enlarged on a tablet to be read at arm's length. */
export function LargeFigure(textProps) {
  const { width } = useWindowDimensions();
  const isTablet = useIsTablet();
  const { scale, minWidth } = useIsPortraitTablet() ? PORTRAIT_SIZE : LANDSCAPE_SIZE;
  return (
    <TextScaleContext value={isTablet ? scale * Math.min(1, width / minWidth) : 1}>
      <AppText variant="result" {...textProps} />
    </TextScaleContext>
  );
}
