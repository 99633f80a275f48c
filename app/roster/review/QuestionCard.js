import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { ButtonRow } from '../../../components/ButtonRow.js';
import { Card } from '../../../components/Card.js';
import { FirstLineIcon } from '../../../components/FirstLineIcon.js';
import { SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';

const renderAnswers = (answers) =>
  answers && <ButtonRow buttons={answers.map((answer) => ({ ...answer, variant: 'secondary' }))} />;

/** What a review needs from the user. `answers` and `moreAnswers` are rows of `{ label, onPress }`. */
export function QuestionCard({ title, message, answers, moreAnswers, children }) {
  const { colors } = useTheme();
  return (
    <Card style={{ backgroundColor: colors.cautionSurface }}>
      <View style={styles.heading}>
        <FirstLineIcon name="alert-circle" color="caution" />
        <View style={styles.texts}>
          <AppText role="heading" weight="medium">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {renderAnswers(answers)}
      {renderAnswers(moreAnswers)}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1, gap: SPACING.xs },
});
