import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ILLUSTRATION_BACKGROUND } from '../../constants/colors.js';
import { SPACING } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { AppText } from '../AppText.js';
import { FullScreenModal } from '../FullScreenModal.js';
import { IconButton } from '../IconButton.js';
import { useZoomGesture } from './useZoomGesture.js';

const ZOOM_STEP = 1.6;

export function ImageViewer({ uri, title, aspectRatio, onClose }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  const width = Math.min(viewportSize.width, viewportSize.height * aspectRatio);
  const imageSize = { width, height: width / aspectRatio };
  const { gesture, zoomStyle, zoomBy } = useZoomGesture(imageSize, viewportSize);
  const headerInsets = {
    marginTop: insets.top,
    marginLeft: insets.left,
    marginRight: insets.right,
  };

  return (
    <FullScreenModal onClose={onClose}>
      <GestureHandlerRootView style={[styles.viewer, { backgroundColor: colors.background }]}>
        <View style={[styles.header, headerInsets]}>
          <AppText role="heading" weight="medium" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
          <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <GestureDetector gesture={gesture}>
          <View
            style={styles.viewport}
            onLayout={(event) => setViewportSize(event.nativeEvent.layout)}
          >
            <Animated.View style={zoomStyle}>
              <Image
                source={uri}
                alt={title}
                allowDownscaling={false}
                style={[styles.image, imageSize]}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1 },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { backgroundColor: ILLUSTRATION_BACKGROUND },
});
