import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { Card } from './Card.js';
import { IconTile } from './IconTile.js';
import { ListRow } from './ListRow.js';

/** A large card that starts an action, such as importing a package. */
export function ActionCard({ icon, title, subtitle, onPress }) {
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        titleWeight="medium"
        subtitle={subtitle}
        onPress={onPress}
        style={styles.row}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.lg + SPACING.xs },
});
