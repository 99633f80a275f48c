import { useNavigation } from '@react-navigation/native';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { HighlightedText } from '../../components/document/HighlightedText.js';
import { SeverityIcon } from '../../components/document/SeverityIcon.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/layout.js';

/** Opens the document of `summary`: at the best match of `highlightQuery`, or else at its start. */
export function DocumentRow({ summary, highlightQuery, children }) {
  const navigation = useNavigation();

  function openDocument() {
    Keyboard.dismiss();
    navigation.push('Document', { documentIds: [summary.id], highlightQuery });
  }

  return (
    <Touchable role="link" onPress={openDocument} style={styles.row}>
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
          {summary.tab} · <HighlightedText text={summary.category} />
        </AppText>
        {children}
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
