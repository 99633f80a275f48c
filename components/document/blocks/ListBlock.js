import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { AppText } from '../../AppText.js';
import { InlineContent } from '../InlineContent.js';

export function ListBlock({ block, depth = 0 }) {
  const bullet = depth % 2 === 0 ? '•' : '–';

  return (
    <View style={styles.list}>
      {block.items.map((item, itemIndex) => (
        <View key={itemIndex} style={styles.item}>
          <AppText color="textSecondary" style={styles.marker}>
            {block.ordered ? `${itemIndex + 1}.` : bullet}
          </AppText>
          <View style={styles.content}>
            {item.blocks.map((child, index) =>
              child.type === 'list' ? (
                <ListBlock key={index} block={child} depth={depth + 1} />
              ) : (
                <InlineContent key={index} content={child.content} />
              ),
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6, paddingVertical: 6 },
  item: { flexDirection: 'row', gap: 6 },
  marker: { minWidth: SPACING.lg },
  content: { flex: 1 },
});
