import { useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../context/ThemeProvider.js';
import { splitByMatches } from '../../domain/qrh/searchExcerpt.js';
import { HighlightContext } from './HighlightContext.js';

/** Renders `text` inside an AppText, marking the words of the current search query. */
export function HighlightedText({ text }) {
  const { colors } = useTheme();
  const query = useContext(HighlightContext);
  if (!query) return text;

  const matchStyle = [styles.match, { backgroundColor: colors.primarySurface }];
  return splitByMatches(text, query).map((part, index) =>
    part.isMatch ? (
      <Text key={index} style={matchStyle}>
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );
}

const styles = StyleSheet.create({
  match: { textDecorationLine: 'underline' },
});
