import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { ListRow } from '../ListRow.js';

/** Opens an OEB that links to the document which the row is in. */
export function BulletinRow({ bulletin: { id, title, isUnreadable } }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  // "OEB 17: Late discharge light" is named by its number.
  const [name] = title.split(':');

  return (
    <ListRow
      role="link"
      icon="document-text"
      title={
        isUnreadable ? `${name} could not be read and may apply` : `${name} changes this procedure`
      }
      titleWeight="medium"
      titleColor="caution"
      onPress={() => navigation.push('Document', { documentIds: [id] })}
      style={[styles.row, { backgroundColor: colors.cautionSurface }]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    gap: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
