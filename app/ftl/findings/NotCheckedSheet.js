import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { Sheet } from '../../../components/Sheet.js';
import { groupItems } from '../../../domain/lists.js';
import { getWallTime } from '../../../domain/time/timeZones.js';
import { DAY_MS } from '../../../domain/time/units.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { closeRosterGaps, saveDuty, showDuty } from '../../../store/ftl/dutyThunks.js';
import { selectHomeBase } from '../../../store/ftl/rosterSelectors.js';
import { formatDay } from '../dutyText.js';
import { AirportZoneSheet } from '../entry/LocationSheet.js';
import { KnownFromSheet } from '../totals/KnownFromRow.js';
import { formatTopics, RULE_TEXTS } from './findingTexts.js';
import { MISSING_TEXTS } from './missingTexts.js';

const MAX_NAMED_RULE_COUNT = 3;

function groupByMissingInput(notChecked) {
  const getKey = ({ missing: { code, dutyId, airportCode, firstDate } }) =>
    `${code} ${dutyId ?? airportCode ?? firstDate}`;
  return [...groupItems(notChecked, getKey)];
}

function formatRules(notChecked) {
  const names = [...new Set(notChecked.map(({ rule }) => RULE_TEXTS[rule].name))];
  return names.length > MAX_NAMED_RULE_COUNT
    ? `For ${names.length} rules: ${formatTopics(notChecked)}`
    : `For: ${names.join(', ')}`;
}

/** One card for each missing input, with the action that adds it. */
export function NotCheckedSheet({ notChecked, evaluation, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { timeZone } = useSelector(selectHomeBase);
  const knownFromSheet = useSheet();
  const airportSheet = useSheet();

  const createClosingAction = (label, onPress) => ({
    label,
    onPress() {
      onClose();
      onPress();
    },
  });

  function listActions(missing) {
    const { code, dutyId, airportCode } = missing;
    if (code === 'earlierDuties') {
      return [
        createClosingAction('Import', () => navigation.navigate('RosterImport')),
        { label: 'All are entered', onPress: knownFromSheet.open },
      ];
    }
    if (code === 'rosterGap') {
      return [
        createClosingAction('No duty is missing', () => dispatch(closeRosterGaps([missing]))),
      ];
    }
    if (code === 'airport') {
      return [{ label: 'Choose its zone', onPress: () => airportSheet.open(airportCode) }];
    }
    if (code === 'openingBalances') {
      return [
        createClosingAction('Enter opening balances', () => navigation.navigate('DutyTotals')),
      ];
    }
    if (code === 'acclimatisation' && evaluation?.acclimatisationState === 'D') {
      const acclimatisation = { type: 'local', timeZone: null, elapsedMinutes: null };
      const saveAnswer = () => dispatch(saveDuty({ ...evaluation.duty, acclimatisation }));
      return [{ label: 'I am acclimatised here', onPress: saveAnswer }];
    }
    const isOtherDuty = dutyId && dutyId !== evaluation?.duty.id;
    return isOtherDuty
      ? [createClosingAction('Open that duty', () => dispatch(showDuty(dutyId)))]
      : [];
  }

  function renderGroup([key, items]) {
    const [{ missing }] = items;
    const wallTime = missing.startAt
      ? getWallTime(missing.startAt, timeZone)
      : missing.day * DAY_MS;
    const { icon, title, note } = MISSING_TEXTS[missing.code]({
      ...missing,
      dayText: formatDay(wallTime),
    });
    return (
      <Banner
        key={key}
        tone="neutral"
        icon={icon}
        title={title}
        message={note ?? formatRules(items)}
        actions={listActions(missing)}
      />
    );
  }

  return (
    <Sheet title="What is missing" onClose={onClose}>
      {groupByMissingInput(notChecked).map(renderGroup)}
      {notChecked.length === 0 && <Banner tone="success" message="Every rule is now checked." />}
      {knownFromSheet.isOpen && <KnownFromSheet onClose={knownFromSheet.close} />}
      {airportSheet.isOpen && (
        <AirportZoneSheet airportCode={airportSheet.value} onClose={airportSheet.close} />
      )}
    </Sheet>
  );
}
