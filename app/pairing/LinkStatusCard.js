import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { StatusPill } from '../../components/StatusPill.js';
import { SYNC_STATUS_PILLS } from '../../components/sync/syncTexts.js';
import { SPACING } from '../../constants/layout.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { selectActivePeer } from '../../store/pairing/pairingSlice.js';
import { selectIsConnected, selectSyncStatus } from '../../store/sync/syncSlice.js';
import { LinkDiagram } from './LinkDiagram.js';

function describeLink(peer, isConnected) {
  if (!peer) {
    return {
      tone: 'primary',
      title: 'One checklist on two devices',
      message:
        "Pair once. Checklists, procedures and the altitude table then follow on the other pilot's device.",
    };
  }
  if (isConnected) return { tone: 'success', title: peer.name, message: 'Connected and encrypted' };
  return {
    tone: 'caution',
    title: peer.name,
    message: 'Reconnects when it is nearby with Crosscheck open. If it does not, pair again.',
  };
}

function TopicRow({ title, topicName }) {
  const status = useSelector((state) => selectSyncStatus(state, topicName));
  return <ListRow title={title} trailing={<StatusPill {...SYNC_STATUS_PILLS[status]} />} />;
}

export function LinkStatusCard() {
  const isTablet = useIsTablet();
  const peer = useSelector(selectActivePeer);
  const isConnected = useSelector(selectIsConnected);
  const isSynced = useSelector((state) => selectSyncStatus(state, 'checklist') === 'synced');
  const { tone, title, message } = describeLink(peer, isConnected);

  return (
    <RowGroup>
      <View style={[styles.summary, isTablet && styles.tabletSummary]}>
        <LinkDiagram tone={tone} isConnected={isConnected} isSynced={isSynced} />
        <View aria-live="polite" style={styles.texts}>
          <AppText variant={isTablet ? 'title' : 'subheading'} style={styles.text}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {message}
          </AppText>
        </View>
      </View>
      {peer && <TopicRow title="Checklists and procedures" topicName="checklist" />}
      {peer && <TopicRow title="Altitude table" topicName="altitude" />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, padding: SPACING.lg },
  tabletSummary: { gap: SPACING.xl, paddingVertical: 1.5 * SPACING.xl },
  texts: { width: '100%', maxWidth: 520, alignSelf: 'center', gap: SPACING.xs },
  text: { textAlign: 'center' },
});
