import { ColumnPair, TwoColumnBody } from '../../components/ScreenBody.js';
import { TABLET_TEXT_SCALE } from '../../constants/typography.js';
import { TextScaleContext } from '../../context/TextScaleContext.js';
import { useIsPortraitTablet, useIsTablet } from '../../hooks/useIsTablet.js';

/**
 * The results span a portrait tablet, and stand beside the other cards on a landscape one. Their
 * text is smaller than other full-width text, which leaves room for the sectors below them.
 */
export function DutyLayout({ results, inputs, totals }) {
  const isTablet = useIsTablet();
  const isPortraitTablet = useIsPortraitTablet();

  return (
    <TwoColumnBody
      primary={
        <TextScaleContext value={isTablet ? TABLET_TEXT_SCALE : 1}>{results}</TextScaleContext>
      }
      secondary={<ColumnPair primary={inputs} secondary={totals} isSideBySide={isPortraitTablet} />}
    />
  );
}
