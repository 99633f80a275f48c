import { Line } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeProvider.js';
import { TIMELINE_Y } from './timelineGeometry.js';
import { TimelineLabel } from './TimelineLabel.js';

export function TimelineMarker({ x, label, labelX, color = 'textSecondary', strokeWidth = 1 }) {
  const { colors } = useTheme();
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={TIMELINE_Y.plotTop}
        y2={TIMELINE_Y.plotBottom}
        stroke={colors[color]}
        strokeWidth={strokeWidth}
      />
      {label && (
        <TimelineLabel x={labelX} y={TIMELINE_Y.markerLabel} color={color}>
          {label}
        </TimelineLabel>
      )}
    </>
  );
}
