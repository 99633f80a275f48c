import { useEffect } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../constants/layout.js';
import { TextScaleContext } from '../context/TextScaleContext.js';
import { useTheme } from '../context/ThemeProvider.js';
import { useIsTablet } from '../hooks/useIsTablet.js';
import { AppText } from './AppText.js';
import { FullScreenModal } from './FullScreenModal.js';
import { IconButton } from './IconButton.js';

const SLIDE_DISTANCE = 80;

/**
 * A bottom sheet on a phone and a centred dialog on a tablet; it is open while it is rendered.
 * `children` scroll and `footer` stays visible.
 *
 * iOS presents one modal per parent. Render a sheet that opens from a sheet inside it, and
 * change the content of an open sheet instead of closing it and opening another. Close a nested
 * sheet before its parent.
 */
export function Sheet({ title, onClose, footer, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const panelStyle = {
    backgroundColor: colors.surface,
    paddingBottom: isTablet ? 0 : insets.bottom,
  };

  useEffect(() => {
    offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
  }, [offset]);

  return (
    <FullScreenModal onClose={onClose}>
      <Pressable
        aria-hidden
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          isTablet && styles.centred,
          { paddingTop: insets.top + SPACING.lg },
        ]}
      >
        <Animated.View style={[styles.panel, isTablet && styles.dialog, panelStyle, slideStyle]}>
          <TextScaleContext value={1}>
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <ScrollView
              style={styles.scrollView}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </TextScaleContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centred: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  dialog: { borderRadius: RADIUS.sheet, marginBottom: SPACING.xl },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});
