import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../constants/layout.js';
import { useTheme } from '../context/ThemeProvider.js';
import { useIsLandscapePhone, useIsTablet } from '../hooks/useIsTablet.js';
import { useRestartTapGuard } from '../hooks/useTapGuard.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { TextScale } from './TextScale.js';
import { Touchable } from './Touchable.js';

const SLIDE_DISTANCE = 80;

/** The backdrop and the sliding panel of a Sheet. */
export function SheetFrame({ onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isLandscapePhone = useIsLandscapePhone();
  const restartTapGuard = useRestartTapGuard();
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
    <>
      <Touchable
        aria-hidden
        role="none"
        focusable={false}
        testID="backdrop"
        hasPressFeedback={false}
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
        <Animated.View
          onLayout={restartTapGuard}
          style={[
            styles.panel,
            isTablet && styles.dialog,
            isLandscapePhone && styles.widePanel,
            panelStyle,
            slideStyle,
          ]}
        >
          <TextScale>{children}</TextScale>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

/** The header, scrolling content and footer within a SheetFrame. A hidden page keeps its state. */
export function SheetPage({ title, isHidden, onClose, footer, children }) {
  const { colors } = useTheme();
  const restartTapGuard = useRestartTapGuard();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // A line above the footer shows that the content continues behind it.
  const borderColor = contentHeight > viewportHeight + 1 ? colors.border : colors.surface;

  function handleContentSizeChange(width, height) {
    setContentHeight(height);
    restartTapGuard();
  }

  return (
    <View style={isHidden ? styles.hidden : styles.page}>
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
        persistentScrollbar
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={handleContentSizeChange}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, { borderColor }]}>{footer}</View>}
    </View>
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
  widePanel: { maxWidth: 680 },
  dialog: { maxWidth: 560, borderRadius: RADIUS.sheet, marginBottom: SPACING.xl },
  page: { flexShrink: 1 },
  hidden: { display: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm, borderTopWidth: 1 },
});
