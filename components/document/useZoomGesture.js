import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, pan and double-tap for content of `contentSize` centred in `viewportSize`. */
export function useZoomGesture(contentSize, viewportSize) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const moveTo = (x, y) => {
    'worklet';
    const maxX = Math.max(0, (contentSize.width * scale.get() - viewportSize.width) / 2);
    const maxY = Math.max(0, (contentSize.height * scale.get() - viewportSize.height) / 2);
    offsetX.set(clamp(x, -maxX, maxX));
    offsetY.set(clamp(y, -maxY, maxY));
  };

  // The focal point, measured from the centre of the viewport, stays under the fingers.
  const zoomBy = (factor, focalX = 0, focalY = 0) => {
    'worklet';
    const nextScale = clamp(scale.get() * factor, 1, MAX_SCALE);
    const appliedFactor = nextScale / scale.get();
    scale.set(nextScale);
    moveTo(
      focalX + (offsetX.get() - focalX) * appliedFactor,
      focalY + (offsetY.get() - focalY) * appliedFactor,
    );
  };

  const centreX = viewportSize.width / 2;
  const centreY = viewportSize.height / 2;
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) =>
      zoomBy(event.scaleChange, event.focalX - centreX, event.focalY - centreY),
    ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange((event) => moveTo(offsetX.get() + event.changeX, offsetY.get() + event.changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd((event) =>
        zoomBy(
          scale.get() > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE,
          event.x - centreX,
          event.y - centreY,
        ),
      ),
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return { gesture, zoomStyle, zoomBy };
}
