import { StyleSheet, Text } from 'react-native';
import { FONT_FAMILIES } from '../../constants/typography.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { groupSpansByLink } from '../../domain/qrh/documentContent.js';
import { useTapGuard } from '../../hooks/useTapGuard.js';
import { AppText } from '../AppText.js';
import { HighlightedText } from './HighlightedText.js';
import { useDocumentLink } from './useDocumentLink.js';

const renderSpans = (spans) =>
  spans.map(({ text, bold }, index) =>
    bold ? (
      <Text key={index} style={styles.bold}>
        <HighlightedText text={text} />
      </Text>
    ) : (
      <HighlightedText key={index} text={text} />
    ),
  );

function InlineLink({ documentIds, children }) {
  const { colors } = useTheme();
  const openLink = useDocumentLink(documentIds);
  const isGuarded = useTapGuard();
  if (!openLink) return <>{children} (not applicable)</>;
  return (
    <Text
      role="link"
      disabled={isGuarded}
      onPress={openLink}
      style={[styles.link, isGuarded && styles.guarded, { color: colors.primary }]}
    >
      {children}
    </Text>
  );
}

/** A paragraph of spans. Takes the props of AppText. */
export function InlineContent({ content, ...textProps }) {
  return (
    <AppText {...textProps}>
      {groupSpansByLink(content).map(({ spans, documentIds }, index) =>
        documentIds ? (
          <InlineLink key={index} documentIds={documentIds}>
            {renderSpans(spans)}
          </InlineLink>
        ) : (
          renderSpans(spans)
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: FONT_FAMILIES.semibold },
  link: { fontFamily: FONT_FAMILIES.medium, textDecorationLine: 'underline' },
  guarded: { pointerEvents: 'none' },
});
