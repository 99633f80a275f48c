import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { SeverityIcon } from '../../components/document/SeverityIcon.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SidebarCard, SidebarRow } from '../../components/Sidebar.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';

const TOGGLE_OPTIONS = [
  { value: 'evacuation', label: 'EVAC' },
  { value: 'emergencyLanding', label: 'EMER LANDING' },
];

const MAX_SINGLE_LINE_LENGTH = 13;
// The selector does not scroll away, and must leave room for the steps.
const MAX_FONT_SCALE = 1.3;

// Two lines keep more procedures in view without scrolling sideways.
function breakTitle(title) {
  const breakIndex = title.indexOf(' ', title.length / 3);
  if (title.length <= MAX_SINGLE_LINE_LENGTH || breakIndex === -1) return title;
  return `${title.slice(0, breakIndex)}\n${title.slice(breakIndex + 1)}`;
}

function ProcedureButton({ title, isSelected, hasTapGuard, onPress }) {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.primary : colors.surfaceRaised;
  return (
    <Touchable
      aria-selected={isSelected}
      hasTapGuard={hasTapGuard}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <AppText
        variant="caption"
        weight="medium"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.buttonTitle}
      >
        {breakTitle(title)}
      </AppText>
    </Touchable>
  );
}

/** The toggle and the other EMR documents. `selection` is `{ emergencyType }` or `{ documentId }`. */
export function EmergencySelector({ summaries, selection, isSidebar, hasTapGuard, onSelect }) {
  const otherSummaries = summaries.filter((summary) => !summary.emergencyType);
  const hasOtherDocuments = otherSummaries.length > 0;
  const DocumentButton = isSidebar ? SidebarRow : ProcedureButton;

  const toggle = (
    <SegmentedControl
      label="Emergency procedure"
      options={TOGGLE_OPTIONS}
      maxFontScale={MAX_FONT_SCALE}
      value={selection.emergencyType}
      hasTapGuard={hasTapGuard}
      onChange={(emergencyType) => onSelect({ emergencyType })}
    />
  );
  const buttons = otherSummaries.map(({ id, title, severity }) => (
    <DocumentButton
      key={id}
      title={title}
      leading={<SeverityIcon severity={severity} />}
      isSelected={id === selection.documentId}
      hasTapGuard={hasTapGuard}
      onPress={() => onSelect({ documentId: id })}
    />
  ));

  if (isSidebar) {
    return (
      <>
        {toggle}
        {hasOtherDocuments && <SidebarCard>{buttons}</SidebarCard>}
      </>
    );
  }
  return (
    <View style={styles.selector}>
      <View style={styles.toggle}>{toggle}</View>
      {hasOtherDocuments && (
        <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.buttonRow}>
          {buttons}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { gap: SPACING.sm, paddingBottom: SPACING.md },
  toggle: { paddingHorizontal: SPACING.lg },
  buttonRow: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  button: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  buttonTitle: { textAlign: 'center' },
});
