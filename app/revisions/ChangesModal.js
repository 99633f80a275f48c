import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText.js';
import { FullScreenModal } from '../../components/FullScreenModal.js';
import { IconButton } from '../../components/IconButton.js';
import { SPACING } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { RevisionChanges } from './RevisionChanges.js';

/** "What changed" above the question whether to install `qrhPackage`, to which it returns. */
export function ChangesModal({ qrhPackage, installedPackage, onClose }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pageStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <FullScreenModal onClose={onClose}>
      <View style={[styles.page, pageStyle]}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="title">
              What changed
            </AppText>
            <AppText variant="caption" color="textSecondary">
              QRH {installedPackage.qrhVersion} to {qrhPackage.qrhVersion} · not installed
            </AppText>
          </View>
          <IconButton icon="close" label="Close the comparison" onPress={onClose} />
        </View>
        <RevisionChanges qrhPackage={qrhPackage} installedPackage={installedPackage} />
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { flexDirection: 'row', padding: SPACING.md, paddingLeft: SPACING.lg },
  titles: { flex: 1 },
});
