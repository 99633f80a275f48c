import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/layout.js';
import { groupSpansByLink, joinSpans } from '../../../domain/qrh/documentContent.js';
import { AppText } from '../../AppText.js';
import { Icon } from '../../Icon.js';
import { Touchable } from '../../Touchable.js';
import { HighlightedText } from '../HighlightedText.js';
import { InlineContent } from '../InlineContent.js';
import { useDocumentLink } from '../useDocumentLink.js';

function LinkRow({ link: { spans, documentIds } }) {
  const openLink = useDocumentLink(documentIds);
  if (!openLink) return <InlineContent content={spans} style={styles.paragraph} />;

  return (
    <Touchable role="link" onPress={openLink} style={styles.link}>
      <Icon name="arrow-forward-circle" size={24} color="primary" />
      <AppText weight="medium" color="primary" style={styles.linkText}>
        <HighlightedText text={joinSpans(spans)} />
      </AppText>
    </Touchable>
  );
}

export function TextBlock({ block: { content } }) {
  const groups = groupSpansByLink(content);
  if (groups.length === 1 && groups[0].documentIds) return <LinkRow link={groups[0]} />;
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
