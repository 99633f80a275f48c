import { StyleSheet, Text } from 'react-native';
import { FONT_FAMILIES } from '../../constants/typography.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { useTapGuard } from '../../hooks/useTapGuard.js';
import { AppText } from '../AppText.js';
import { HighlightedText } from './HighlightedText.js';
import { useDocumentLink } from './useDocumentLink.js';

function LinkSpan({ span }) {
  const { colors } = useTheme();
  const openLink = useDocumentLink(span.documentIds);
  const isGuarded = useTapGuard();
  if (!openLink) return `${span.text} (not applicable)`;
  return (
    <Text
      role="link"
      disabled={isGuarded}
      onPress={openLink}
      style={[styles.link, isGuarded && styles.guarded, { color: colors.primary }]}
    >
      {span.text}
    </Text>
  );
}

function Span({ span }) {
  if (span.documentIds) return <LinkSpan span={span} />;
  const text = <HighlightedText text={span.text} />;
  return span.bold ? <Text style={styles.bold}>{text}</Text> : text;
}

/** A paragraph of spans. Takes the props of AppText. */
export function InlineContent({ content, ...textProps }) {
  return (
    <AppText {...textProps}>
      {content.map((span, index) => (
        <Span key={index} span={span} />
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: FONT_FAMILIES.semibold },
  link: { fontFamily: FONT_FAMILIES.medium, textDecorationLine: 'underline' },
  guarded: { pointerEvents: 'none' },
});
