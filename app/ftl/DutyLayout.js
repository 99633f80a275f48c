import { ColumnPair, TwoColumnBody } from '../../components/ScreenBody.js';
import { TextScale } from '../../components/TextScale.js';
import { useIsPortraitTablet } from '../../hooks/useIsTablet.js';

/**
 * The results span a portrait tablet, and stand beside the other cards on a landscape one. Their
 * text is smaller than other full-width text, which leaves room for the sectors below them.
 */
export function DutyLayout({ results, inputs, totals }) {
  const isPortraitTablet = useIsPortraitTablet();

  return (
    <TwoColumnBody
      primary={<TextScale>{results}</TextScale>}
      secondary={<ColumnPair primary={inputs} secondary={totals} isSideBySide={isPortraitTablet} />}
    />
  );
}
