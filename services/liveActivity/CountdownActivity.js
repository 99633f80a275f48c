import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  font,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';

/**
 * Babel turns this function into a string, so it can use only its arguments and these imports.
 * It must contain no escape sequence, because Babel does not escape backslashes in that string.
 */
export function CountdownActivity(props, environment) {
  'widget';
  const timerInterval = { lower: new Date(props.startAt), upper: new Date(props.endAt) };

  // Timer text takes all the width that it is offered, so each place sets one.
  const renderCountdown = (size, width) => {
    const modifiers = [
      font({ size, weight: 'semibold' }),
      monospacedDigit(),
      lineLimit(1),
      minimumScaleFactor(0.4),
      multilineTextAlignment('trailing'),
      frame({ width, alignment: 'trailing' }),
    ];
    return environment.isStale ? (
      <Text modifiers={modifiers}>{props.staleText}</Text>
    ) : (
      <Text modifiers={modifiers} timerInterval={timerInterval} countsDown />
    );
  };

  const icon = <Image systemName={props.symbolName} size={18} />;
  const title = <Text modifiers={[font({ size: 16, weight: 'semibold' })]}>{props.title}</Text>;
  const details = <Text modifiers={[font({ size: 15 }), monospacedDigit()]}>{props.text}</Text>;

  return {
    banner: (
      <VStack alignment="leading" spacing={8} modifiers={[padding({ all: 16 })]}>
        <HStack spacing={8}>
          {icon}
          {title}
          <Spacer />
          {renderCountdown(28, 120)}
        </HStack>
        {details}
      </VStack>
    ),
    compactLeading: icon,
    compactTrailing: renderCountdown(14, 58),
    minimal: icon,
    expandedLeading: icon,
    expandedTrailing: renderCountdown(22, 96),
    expandedBottom: (
      <VStack alignment="leading" spacing={4}>
        {title}
        {details}
      </VStack>
    ),
  };
}
