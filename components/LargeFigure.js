import { TextScaleContext } from '../context/TextScaleContext.js';
import { useIsPortraitTablet, useIsTablet } from '../hooks/useIsTablet.js';
import { AppText } from './AppText.js';

/** An AppText for a result, enlarged on a tablet to be read at arm's length. */
export function LargeFigure(textProps) {
  const isTablet = useIsTablet();
  const tabletScale = useIsPortraitTablet() ? 2.25 : 1.6;
  return (
    <TextScaleContext value={isTablet ? tabletScale : 1}>
      <AppText variant="result" {...textProps} />
    </TextScaleContext>
  );
}
