import { useWindowDimensions } from 'react-native';
import { FULL_WIDTH_TEXT_SCALE, TABLET_TEXT_SCALE } from '../constants/typography.js';
import { TextScaleContext } from '../context/TextScaleContext.js';
import { useIsPortraitTablet, useIsTablet } from '../hooks/useIsTablet.js';

// Below this window width, each of two columns is no wider than a phone.
const WIDE_COLUMNS_MIN_WIDTH = 1000;

/**
 * Enlarges text and controls on a tablet. `span` is the part of the window's width that `children`
 * take: 'full', 'half' (or less), or undefined for the standard size.
 */
export function TextScale({ span, children }) {
  const { width } = useWindowDimensions();
  const isTablet = useIsTablet();
  const isPortraitTablet = useIsPortraitTablet();

  function getScale() {
    if (!isTablet || (span === 'half' && width < WIDE_COLUMNS_MIN_WIDTH)) return 1;
    return span === 'full' && isPortraitTablet ? FULL_WIDTH_TEXT_SCALE : TABLET_TEXT_SCALE;
  }

  return <TextScaleContext value={getScale()}>{children}</TextScaleContext>;
}
