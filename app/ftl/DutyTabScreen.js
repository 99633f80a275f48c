import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout.js';
import { useIsLandscapePhone, useIsTablet } from '../../hooks/useIsTablet.js';
import { dutyViewChosen, selectDutyView } from '../../store/ftl/dutyViewSlice.js';

const VIEW_OPTIONS = [
  { value: 'duty', label: 'Duty' },
  { value: 'roster', label: 'Roster' },
];

/** A Screen with the switch between Duty and Roster: in the header on a tablet, below it on a phone. */
export function DutyTabScreen({ actions, children, ...headerProps }) {
  const dispatch = useDispatch();
  const isLandscapePhone = useIsLandscapePhone();
  const hasHeaderSwitch = useIsTablet() || isLandscapePhone;
  const view = useSelector(selectDutyView);

  const viewSwitch = (
    <View style={hasHeaderSwitch ? styles.headerSwitch : styles.bodySwitch}>
      <SegmentedControl
        label="View"
        options={VIEW_OPTIONS}
        value={view}
        onChange={(nextView) => dispatch(dutyViewChosen(nextView))}
      />
    </View>
  );

  return (
    <Screen
      {...headerProps}
      actions={
        <>
          {hasHeaderSwitch && viewSwitch}
          <View style={[styles.actions, hasHeaderSwitch && styles.tabletActions]}>{actions}</View>
        </>
      }
    >
      {!hasHeaderSwitch && viewSwitch}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerSwitch: { width: 260, marginRight: SPACING.sm },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  // The switch keeps its position in both views.
  tabletActions: { minWidth: 3 * TOUCH_TARGET_SIZE },
  bodySwitch: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
