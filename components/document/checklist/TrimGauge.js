import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';
import { FONT_FAMILIES } from '../../../constants/typography.js';
import { useTheme } from '../../../context/ThemeProvider.js';

const HEIGHT = 66;
const SIDE_INSET = 12;
const TRACK_TOP = 22;
const TRACK_HEIGHT = 8;
const TICK_TOP = 34;
const MAX_LABELS_PER_SIDE = 5;

/** A horizontal scale from DN to UP that covers `trimTable`. `thsDeg` is null without a result. */
export function TrimGauge({ trimTable, thsDeg }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const maxTableDeg = Math.max(1, ...trimTable.rows.map((row) => Math.abs(row.thsDeg)));
  const stepDeg = Math.ceil(maxTableDeg / MAX_LABELS_PER_SIDE);
  const stepCount = Math.ceil(maxTableDeg / stepDeg);
  const ticks = Array.from({ length: 4 * stepCount + 1 }, (_, index) => ({
    deg: (index / 2 - stepCount) * stepDeg,
    isMajor: index % 2 === 0,
  }));
  const getX = (deg) => width / 2 + (deg / (stepCount * stepDeg)) * (width / 2 - SIDE_INSET);

  return (
    <View
      aria-hidden
      style={styles.gauge}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Rect y={TRACK_TOP} width={width} height={TRACK_HEIGHT} rx={4} fill={colors.border} />
          <G fill={colors.textSecondary} fontFamily={FONT_FAMILIES.regular} fontSize={12}>
            <Text x={SIDE_INSET} y={12} textAnchor="middle">
              DN
            </Text>
            <Text x={width - SIDE_INSET} y={12} textAnchor="middle">
              UP
            </Text>
            {ticks.map(({ deg, isMajor }) => (
              <G key={deg} transform={`translate(${getX(deg)} 0)`}>
                <Line
                  y1={TICK_TOP}
                  y2={TICK_TOP + (isMajor ? 11 : 6)}
                  stroke={colors.dotLeader}
                  strokeWidth={1.5}
                />
                {isMajor && (
                  <Text y={HEIGHT - 4} textAnchor="middle">
                    {Math.abs(deg)}
                  </Text>
                )}
              </G>
            ))}
          </G>
          {thsDeg !== null && (
            <G fill={colors.primary}>
              <Rect
                x={Math.min(getX(0), getX(thsDeg))}
                y={TRACK_TOP}
                width={Math.abs(getX(thsDeg) - getX(0))}
                height={TRACK_HEIGHT}
              />
              <Path d={`M${getX(thsDeg) - 9} 2 h18 l-7.5 12 v22 h-3 v-22 z`} />
            </G>
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { height: HEIGHT },
});
