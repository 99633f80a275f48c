import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader } from './ScreenHeader.js';
import { TapGuard } from './TapGuard.js';

/**
 * The frame of every screen: safe areas, keyboard avoidance and the header, which takes `title`,
 * `subtitle` and `actions` and shows Back on a pushed screen. The tab bar covers the bottom inset.
 */
export function Screen({ children, ...headerProps }) {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, insetStyle]}>
      <TapGuard changeKey={isFocused} isHidden={!isFocused}>
        <ScreenHeader {...headerProps} />
        {children}
      </TapGuard>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
