import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { FirstLineIcon } from '../../components/FirstLineIcon.js';
import { SPACING } from '../../constants/layout.js';
import { describeFlag, FLAGS } from './flagTexts.js';

/** `alikeCount` is the number of lines that have the flag `code`. */
export function FlagQuestion({ row, code, alikeCount, onAnswer, onSettleAll }) {
  return (
    <View style={styles.question}>
      <View style={styles.message}>
        <FirstLineIcon name="alert-circle" color="caution" />
        <AppText style={styles.messageText}>{describeFlag(row, code)}</AppText>
      </View>
      <View style={styles.answers}>
        {FLAGS[code].answers.map((answer) => (
          <Button
            key={answer.label}
            label={answer.label}
            variant="secondary"
            onPress={() => onAnswer(row, code, answer)}
            style={styles.answer}
          />
        ))}
      </View>
      {alikeCount > 1 && (
        <Button
          label={`Settle all ${alikeCount} like this`}
          variant="plain"
          onPress={() => onSettleAll(code)}
          style={styles.settleAll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.md, paddingBottom: SPACING.md },
  message: { flexDirection: 'row', gap: SPACING.sm },
  messageText: { flex: 1 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  answer: { flexGrow: 1, maxWidth: '100%' },
  settleAll: { marginVertical: -SPACING.sm },
});
