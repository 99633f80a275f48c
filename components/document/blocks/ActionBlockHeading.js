import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { AppText } from '../../AppText.js';

export function ActionBlockHeading({ block }) {
  return (
    <View style={styles.heading}>
      {block.memory && <AppText variant="label">Memory items</AppText>}
      {block.title && (
        <AppText role="heading" weight="medium">
          {block.title}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
