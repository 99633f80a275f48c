import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { FirstLineIcon } from '../../components/FirstLineIcon.js';
import { SPACING } from '../../constants/layout.js';
import { FONT_FAMILIES } from '../../constants/typography.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { splitChangedWords } from '../../domain/revisions/compareLines.js';
import { describeChange } from './changeTexts.js';

const VERSIONS = {
  previous: { icon: 'remove', label: 'Was', color: 'textSecondary' },
  current: { icon: 'add', label: 'Now', color: 'text' },
};

/** Marks the words of `text` that differ from `otherText`, which is null when there is none. */
function LineVersion({ version, text, otherText }) {
  const { colors } = useTheme();
  const { icon, label, color } = VERSIONS[version];
  const isPrevious = version === 'previous';
  const segments = otherText ? splitChangedWords(text, otherText) : [{ text, isChanged: false }];
  const changedStyle = isPrevious
    ? { backgroundColor: colors.surfaceRaised }
    : { color: colors.primary, backgroundColor: colors.primarySurface };

  return (
    <View accessible aria-label={`${label}: ${text}`} style={styles.version}>
      <FirstLineIcon name={icon} color={isPrevious ? 'textSecondary' : 'primary'} />
      <AppText color={color} style={styles.text}>
        {segments.map((segment, index) => (
          <Text key={index} style={segment.isChanged && [styles.changed, changedStyle]}>
            {segment.text}
          </Text>
        ))}
      </AppText>
    </View>
  );
}

/** One result of compareLines. */
export const ChangeRow = memo(function ChangeRowContent({ change }) {
  const { heading, previousText, text, isTextNew, details } = describeChange(change);

  return (
    <View style={styles.row}>
      <AppText variant="small" weight="medium" color="textSecondary">
        {heading}
      </AppText>
      {Boolean(previousText) && (
        <LineVersion version="previous" text={previousText} otherText={text} />
      )}
      {Boolean(text) && isTextNew && (
        <LineVersion version="current" text={text} otherText={previousText} />
      )}
      {Boolean(text) && !isTextNew && <AppText>{text}</AppText>}
      {details.map((detail, index) => (
        <AppText key={index} variant="caption" weight="medium" color="primary">
          {detail}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  version: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
  changed: { fontFamily: FONT_FAMILIES.medium },
});
