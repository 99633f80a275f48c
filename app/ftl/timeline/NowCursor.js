import { areLabelsOverlapping } from '../../../domain/ftl/layOutTimeline.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';
import { TimelineMarker } from './TimelineMarker.js';

/** `layout` is from layOutTimeline. Near a limit's label, the cursor omits its own. */
export function NowCursor({ layout }) {
  const now = useCurrentTime(MINUTE_MS);
  if (now < layout.startAt || now > layout.endAt) return null;

  const x = layout.getX(now);
  const cursor = { label: 'Now', labelX: x };
  const isLabelHidden = layout.markers.some((marker) => areLabelsOverlapping(marker, cursor));
  return (
    <TimelineMarker
      x={x}
      labelX={x}
      label={isLabelHidden ? null : cursor.label}
      color="text"
      strokeWidth={2}
    />
  );
}
