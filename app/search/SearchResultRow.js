import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { HighlightedText } from '../../components/document/HighlightedText.js';
import { SeverityIcon } from '../../components/document/SeverityIcon.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/layout.js';
import { findBestMatch } from '../../domain/qrh/searchExcerpt.js';
import { useDocument } from '../../hooks/useHandbook.js';

function MatchingLine({ fileName, query }) {
  const { currentData: document } = useDocument(fileName);
  const line = document && findBestMatch(document.blocks, query)?.line;
  return line ? (
    <AppText variant="caption">
      <HighlightedText text={line} />
    </AppText>
  ) : null;
}

export function SearchResultRow({ summary, matchType, query }) {
  const navigation = useNavigation();
  const highlightQuery = matchType === 'body' ? query : '';

  return (
    <Touchable
      role="link"
      onPress={() => navigation.push('Document', { documentIds: [summary.id], highlightQuery })}
      style={styles.row}
    >
      {summary.severity ? (
        <SeverityIcon severity={summary.severity} />
      ) : (
        <Icon name="document-text-outline" size={22} />
      )}
      <View style={styles.texts}>
        <AppText weight="medium">
          <HighlightedText text={summary.title} />
        </AppText>
        <AppText variant="small" color="textSecondary">
          {summary.tab} · {summary.category}
        </AppText>
        {matchType !== 'title' && <MatchingLine fileName={summary.fileName} query={query} />}
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
