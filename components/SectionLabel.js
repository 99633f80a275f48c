import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { AppText } from './AppText.js';

export function SectionLabel({ children, style }) {
  return (
    <AppText role="heading" variant="label" style={[styles.label, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: SPACING.sm },
});
