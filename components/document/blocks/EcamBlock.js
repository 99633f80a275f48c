import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../../constants/layout.js';
import { StatusPill } from '../../StatusPill.js';
import { Touchable } from '../../Touchable.js';
import { useDocumentLink } from '../useDocumentLink.js';

function EcamLabel({ block, icon, suffix = '' }) {
  return (
    <StatusPill
      label={`ECAM · ${block.text}${suffix}`}
      icon={icon}
      tone={block.severity ?? 'neutral'}
      style={styles.label}
    />
  );
}

function EcamLink({ block }) {
  const openLink = useDocumentLink(block.documentIds);
  if (!openLink) return <EcamLabel block={block} suffix=" (not applicable)" />;

  return (
    <Touchable role="link" onPress={openLink} style={styles.row}>
      <EcamLabel block={block} icon="arrow-forward-circle" />
    </Touchable>
  );
}

export function EcamBlock({ block }) {
  return (
    <View style={styles.row}>
      {block.documentIds ? <EcamLink block={block} /> : <EcamLabel block={block} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  label: { alignSelf: 'flex-start', marginVertical: 6, borderRadius: RADIUS.control },
});
