import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { useCaptionScale } from '../../../hooks/useCaptionScale.js';
import { AppText } from '../../AppText.js';
import { InlineContent } from '../InlineContent.js';

const BASELINE_OFFSET = 15;
const MAX_CREW_ROLE_WIDTH = 140;
const MIN_LEADER_WIDTH = SPACING.lg;

// On a phone, a child with flexGrow makes its parent as wide as the line, which would wrap every
// response. So the leader occupies its minimum width and overflows leftward until it is clipped.
function DotLeader() {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const leaderStyle = {
    width,
    marginTop: BASELINE_OFFSET * useCaptionScale(),
    marginLeft: MIN_LEADER_WIDTH - width,
  };

  return (
    <View style={leaderStyle}>
      <Svg width={width} height={2}>
        <Line
          x1={width - 1}
          y1={1}
          x2={0}
          y2={1}
          stroke={colors.dotLeader}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="0.1 4.4"
        />
      </Svg>
    </View>
  );
}

/** Challenge, dot leader and response. A response that does not fit wraps to its own line. */
export function ActionLine({ action, challengeColor = 'text', responseColor = 'primary' }) {
  return (
    <View style={styles.line}>
      <InlineContent content={action.challenge} color={challengeColor} style={styles.challenge} />
      <View style={styles.responseGroup}>
        {action.response && <DotLeader />}
        {/* A response that fills the line pushes the leader out of view. */}
        <View style={styles.responseTexts}>
          {action.response && (
            <InlineContent
              content={action.response}
              weight="medium"
              color={responseColor}
              style={styles.response}
            />
          )}
          {action.crewRole && (
            <AppText variant="caption" color="textSecondary" style={styles.crewRole}>
              {action.crewRole}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  challenge: { maxWidth: '100%' },
  responseGroup: {
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: 6,
    overflow: 'hidden',
  },
  responseTexts: { maxWidth: '100%', flexDirection: 'row', gap: 6 },
  response: { flexShrink: 1, textAlign: 'right' },
  crewRole: { maxWidth: MAX_CREW_ROLE_WIDTH, paddingTop: 2 },
});
