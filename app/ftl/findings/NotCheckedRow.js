import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Banner } from '../../../components/Banner.js';
import { Divider } from '../../../components/Divider.js';
import { Icon } from '../../../components/Icon.js';
import { ListRow } from '../../../components/ListRow.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { Sheet } from '../../../components/Sheet.js';
import { Touchable } from '../../../components/Touchable.js';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/layout.js';
import { getWallTime } from '../../../domain/time/timeZones.js';
import { DAY_MS } from '../../../domain/time/units.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { closeRosterGaps, saveDuty, showDuty } from '../../../store/ftl/dutyThunks.js';
import { selectHomeBase } from '../../../store/ftl/rosterSelectors.js';
import { formatDay } from '../dutyText.js';
import { AirportZoneRow } from '../entry/LocationSheet.js';
import { KnownFromRow } from '../totals/KnownFromRow.js';
import { RULE_TEXTS } from './findingTexts.js';
import { MISSING_TEXTS } from './missingTexts.js';

const getRuleName = ({ rule }) => RULE_TEXTS[rule].name;

export const formatTopics = (notChecked) =>
  [...new Set(notChecked.map(({ rule }) => RULE_TEXTS[rule].topic ?? 'rest'))].join(', ');

function groupByMissingInput(notChecked) {
  const groups = new Map();
  for (const item of notChecked) {
    const { code, dutyId, airportCode, firstDate } = item.missing;
    const key = `${code} ${dutyId ?? airportCode ?? firstDate}`;
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return [...groups];
}

/** The control that adds a `missing` input, where the sheet can offer one. */
function MissingInputAction({ missing, evaluation, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { code, dutyId, airportCode } = missing;

  function renderLink(title, onPress) {
    return (
      <ListRow
        title={title}
        titleColor="primary"
        onPress={() => {
          onClose();
          onPress();
        }}
      />
    );
  }

  if (code === 'earlierDuties') return <KnownFromRow />;
  if (code === 'rosterGap') {
    return renderLink('No duty is missing', () => dispatch(closeRosterGaps([missing])));
  }
  if (code === 'airport') return <AirportZoneRow airportCode={airportCode} />;
  if (code === 'openingBalances') {
    return renderLink('Enter opening balances', () => navigation.navigate('DutyTotals'));
  }
  if (code === 'acclimatisation' && evaluation?.acclimatisationState === 'D') {
    const acclimatisation = { type: 'local', timeZone: null, elapsedMinutes: null };
    return renderLink('I am acclimatised here', () =>
      dispatch(saveDuty({ ...evaluation.duty, acclimatisation })),
    );
  }
  return (
    dutyId &&
    dutyId !== evaluation?.duty.id &&
    renderLink('Open that duty', () => dispatch(showDuty(dutyId)))
  );
}

function NotCheckedSheet({ notChecked, evaluation, onClose }) {
  const { timeZone } = useSelector(selectHomeBase);

  function renderGroup([key, items]) {
    const [{ missing }] = items;
    const wallTime = missing.startAt
      ? getWallTime(missing.startAt, timeZone)
      : missing.day * DAY_MS;
    const { title, message } = MISSING_TEXTS[missing.code]({
      ...missing,
      dayText: formatDay(wallTime),
    });
    return (
      <View key={key} style={styles.group}>
        <AppText role="heading" weight="medium">
          {title}
        </AppText>
        <AppText variant="caption">{message}</AppText>
        <AppText
          variant="caption"
          color="textSecondary"
        >{`Needed for: ${[...new Set(items.map(getRuleName))].join(' · ')}`}</AppText>
        <SheetRows>
          <MissingInputAction missing={missing} evaluation={evaluation} onClose={onClose} />
        </SheetRows>
        <Divider />
      </View>
    );
  }

  return (
    <Sheet title="Not checked" onClose={onClose}>
      {groupByMissingInput(notChecked).map(renderGroup)}
      {notChecked.length === 0 && <Banner tone="success" message="Every rule is now checked." />}
    </Sheet>
  );
}

/** Names the rules that lack data, and opens what to add. `evaluation` is that of the shown duty, if any. */
export function NotCheckedRow({ notChecked, evaluation }) {
  const sheet = useSheet();

  return (
    <>
      {notChecked.length > 0 && (
        <>
          <Divider />
          <Touchable accessibilityHint="Shows what to add" onPress={sheet.open} style={styles.row}>
            <Icon name="help-circle-outline" />
            <AppText variant="caption" color="textSecondary" style={styles.text}>
              {`Not checked: ${formatTopics(notChecked)}`}
            </AppText>
            <Icon name="chevron-forward" />
          </Touchable>
        </>
      )}
      {sheet.isOpen && (
        <NotCheckedSheet notChecked={notChecked} evaluation={evaluation} onClose={sheet.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
  group: { gap: SPACING.xs },
});
