import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { AppText } from '../../AppText.js';
import { InlineContent } from '../InlineContent.js';

export function ListLine({ block: { markers, content, isLast } }) {
  return (
    <View style={[styles.line, isLast && styles.lastLine]}>
      {/* A hidden marker indents the line by its own width. */}
      {markers.map(({ text, isVisible }, depth) => (
        <AppText
          key={depth}
          aria-hidden={!isVisible}
          color="textSecondary"
          style={[styles.marker, !isVisible && styles.hidden]}
        >
          {text}
        </AppText>
      ))}
      <InlineContent content={content} style={styles.content} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6, paddingTop: 6 },
  lastLine: { paddingBottom: 6 },
  marker: { minWidth: SPACING.lg },
  hidden: { opacity: 0 },
  content: { flex: 1 },
});
