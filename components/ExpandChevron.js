import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../constants/layout.js';
import { Icon } from './Icon.js';

export function ExpandChevron({ isExpanded }) {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: withTiming(isExpanded ? '180deg' : '0deg', { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <Animated.View style={rotationStyle}>
      <Icon name="chevron-down" />
    </Animated.View>
  );
}
