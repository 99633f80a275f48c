import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/layout.js';
import { findLinkTarget } from '../../../domain/qrh/applicability.js';
import { useCatalog } from '../../../hooks/useHandbook.js';
import { AppText } from '../../AppText.js';
import { Icon } from '../../Icon.js';
import { Touchable } from '../../Touchable.js';

/** Heads deferred items in their procedure. */
export function DeferredHeading({ block }) {
  const checklist = findLinkTarget(block.checklistIds, useCatalog().currentData?.documents ?? []);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="label" color="caution">
        Deferred to {checklist?.title ?? 'a checklist'}
      </AppText>
    </View>
  );
}

/** Heads deferred items in their checklist, and opens their procedure. */
export function DeferredGroupHeading({ block }) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.push('Document', { documentIds: [block.procedureId] })}
      style={styles.link}
    >
      <AppText variant="label" color="caution" style={styles.linkText}>
        Deferred from {block.title}
      </AppText>
      <Icon name="chevron-forward" size={18} color="caution" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  link: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  linkText: { flex: 1, paddingVertical: SPACING.sm },
});
