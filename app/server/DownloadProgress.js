import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/IconButton.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { SPACING } from '../../constants/layout.js';

const STEP_LABELS = { downloading: 'Downloading', verifying: 'Checking every document' };

export function DownloadProgress({ progress: { step, fraction }, onCancel }) {
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="caption" color="textSecondary">
          {STEP_LABELS[step]} · {Math.round(fraction * 100)} %
        </AppText>
        <ProgressBar label="Download progress" fraction={fraction} />
      </View>
      <IconButton icon="close-circle-outline" label="Cancel download" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  progress: { flex: 1, gap: SPACING.sm },
});
