import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/layout.js';
import { AppText } from '../../AppText.js';
import { Icon } from '../../Icon.js';
import { Touchable } from '../../Touchable.js';
import { InlineContent } from '../InlineContent.js';
import { useDocumentLink } from '../useDocumentLink.js';

function LinkRow({ span }) {
  const openLink = useDocumentLink(span.documentIds);
  if (!openLink) return <InlineContent content={[span]} style={styles.paragraph} />;

  return (
    <Touchable role="link" onPress={openLink} style={styles.link}>
      <Icon name="arrow-forward-circle" size={24} color="primary" />
      <AppText weight="medium" color="primary" style={styles.linkText}>
        {span.text}
      </AppText>
    </Touchable>
  );
}

export function TextBlock({ block: { content } }) {
  const isSingleLink = content.length === 1 && Boolean(content[0].documentIds);
  if (isSingleLink) return <LinkRow span={content[0]} />;
  return <InlineContent content={content} style={styles.paragraph} />;
}

const styles = StyleSheet.create({
  paragraph: { paddingTop: 2, paddingBottom: 10 },
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  linkText: { flex: 1 },
});
