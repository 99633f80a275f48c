import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Touchable } from '../../../components/Touchable.js';
import { SPACING } from '../../../constants/layout.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { useDutyClocks } from '../useDutyClocks.js';
import { DiscretionSheet } from './DiscretionSheet.js';
import { ExtensionSheet } from './ExtensionSheet.js';
import { REJECTION_TEXTS } from './rejectionTexts.js';
import { SplitDutySheet } from './SplitDutySheet.js';

function LimitOption({ title, limitAt, code, condition, isApplied, clock, onPress }) {
  const allowedNote = isApplied ? 'In the limit' : condition;
  const note = code ? REJECTION_TEXTS[code].summary : allowedNote;

  return (
    <Touchable
      aria-label={`${title}, ${code ? 'not allowed' : clock.formatTime(limitAt)}, ${note}`}
      onPress={onPress}
      style={styles.option}
    >
      <AppText variant="caption" color="primary">
        {title}
      </AppText>
      <View style={styles.time}>
        <AppText variant="heading" color={code ? 'textSecondary' : 'text'}>
          {code ? '–' : clock.formatClock(limitAt)}
        </AppText>
        {!code && (
          <AppText variant="small" color="textSecondary">
            {clock.label}
          </AppText>
        )}
      </View>
      <AppText variant="small" color={isApplied ? 'success' : 'textSecondary'}>
        {note}
      </AppText>
    </Touchable>
  );
}

export function LimitOptions({ evaluation }) {
  const { fdp, extension, splitDuty } = evaluation;
  const clock = useDutyClocks(evaluation).limit;
  const sheet = useSheet();
  const sheetProps = { evaluation, onClose: sheet.close };

  return (
    <>
      <View style={styles.options}>
        <LimitOption
          {...extension}
          title="Extension"
          condition="If rostered"
          isApplied={fdp.appliedOption === 'plannedExtension'}
          clock={clock}
          onPress={() => sheet.open('extension')}
        />
        <LimitOption
          {...splitDuty}
          title="Split duty"
          condition="With a room"
          isApplied={fdp.appliedOption === 'splitDuty'}
          clock={clock}
          onPress={() => sheet.open('splitDuty')}
        />
        <LimitOption
          title="Discretion"
          limitAt={fdp.discretionLimitAt}
          condition="Commander"
          clock={clock}
          onPress={() => sheet.open('discretion')}
        />
      </View>
      {sheet.value === 'extension' && <ExtensionSheet {...sheetProps} />}
      {sheet.value === 'splitDuty' && <SplitDutySheet {...sheetProps} />}
      {sheet.value === 'discretion' && <DiscretionSheet {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  option: {
    flexGrow: 1,
    minWidth: '33%',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
