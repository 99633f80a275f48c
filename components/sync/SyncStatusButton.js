import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { TOUCH_TARGET_SIZE } from '../../constants/layout.js';
import { TEXT_VARIANTS } from '../../constants/typography.js';
import { selectSyncStatus } from '../../store/sync/syncSlice.js';
import { StatusPill } from '../StatusPill.js';
import { Touchable } from '../Touchable.js';
import { SYNC_STATUS_PILLS } from './syncTexts.js';

const ICON_AND_PADDING_WIDTH = 42;
const MAX_LABEL_WIDTH = 58;

/** The header's sync status, which opens pairing. `topicName` is a key of SYNC_TOPICS. */
export function SyncStatusButton({ topicName }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const pill = SYNC_STATUS_PILLS[useSelector((state) => selectSyncStatus(state, topicName))];
  // With one width for all labels, a status change cannot rewrap the header and move the list.
  const labelScale = Math.min(fontScale, TEXT_VARIANTS.caption.maxScale);
  const minWidth = ICON_AND_PADDING_WIDTH + MAX_LABEL_WIDTH * labelScale;

  return (
    <Touchable
      aria-label={`Sync status: ${pill.label}`}
      accessibilityHint="Opens pairing"
      onPress={() => navigation.navigate('Pairing')}
      style={[styles.button, { minWidth }]}
    >
      <StatusPill {...pill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
});
