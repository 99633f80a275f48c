import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { IconButton } from '../../../components/IconButton.js';
import { ScreenFooter } from '../../../components/ScreenFooter.js';
import { StatusView } from '../../../components/StatusView.js';
import { addDays, getMonthOfDate } from '../../../domain/ftl/calendarDates.js';
import { getWorkStartAt } from '../../../domain/ftl/dutyTimes.js';
import { listRosterDays } from '../../../domain/ftl/rosterDays.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { getZonedDate } from '../../../domain/time/timeZones.js';
import { selectDayTotals } from '../../../store/ftl/dayTotalsSlice.js';
import { selectDuties } from '../../../store/ftl/dutiesSlice.js';
import { selectIsUtcEntry } from '../../../store/ftl/dutySettingsSlice.js';
import { selectDuty, selectSelectedDutyId } from '../../../store/ftl/dutyViewSlice.js';
import { selectHomeBase, selectRoster } from '../../../store/ftl/rosterSelectors.js';
import { createClock } from '../createClock.js';
import { DutyTabScreen } from '../DutyTabScreen.js';
import { formatMonth } from '../dutyText.js';
import { DutySetup } from '../setup/DutySetup.js';
import { useToday } from '../useToday.js';
import { RosterMonth } from './RosterMonth.js';

export function RosterView({ onNewDuty }) {
  const navigation = useNavigation();
  const homeBase = useSelector(selectHomeBase);
  const isEmpty = useSelector(
    (state) => selectDuties(state).length + selectDayTotals(state).length === 0,
  );
  const clock = createClock(
    { timeZone: homeBase?.timeZone ?? 'UTC' },
    useSelector(selectIsUtcEntry),
  );
  const today = useToday(clock.zone);
  const selectedDuty = useSelector((state) => selectSelectedDutyId(state) && selectDuty(state));
  const [chosenMonth, setChosenMonth] = useState(null);
  const month =
    chosenMonth ??
    getMonthOfDate(selectedDuty ? getZonedDate(getWorkStartAt(selectedDuty), clock.zone) : today);
  const roster = useSelector((state) => selectRoster(state, month));

  /** Duties are usually entered in sequence, so a new one starts on the next day without one. */
  function addDutyOnFreeDay() {
    const freeDates = roster
      ? listRosterDays(roster, month, clock.zone)
          .filter(({ startedResults }) => startedResults.length === 0)
          .map(({ date }) => date)
      : [];
    const firstDate = selectedDuty ? getZonedDate(getWorkStartAt(selectedDuty), clock.zone) : today;
    onNewDuty(
      freeDates.find((date) => date >= firstDate) ??
        (chosenMonth ? freeDates[0] : addDays(firstDate, 1)),
    );
  }

  const openImport = () => navigation.navigate('RosterImport');

  function renderContent() {
    if (!roster) {
      return (
        <>
          <DutySetup />
          <ScreenFooter>
            <Button label="Import or restore" variant="plain" onPress={openImport} />
          </ScreenFooter>
        </>
      );
    }
    if (isEmpty) {
      return (
        <StatusView
          icon="calendar-outline"
          title="Your roster is empty"
          message="Import or add your duties, and each is checked for its FDP, rest and cumulative limits."
        >
          <Button label="Import roster or logbook" onPress={openImport} />
          <Button label="Add a duty" variant="secondary" onPress={addDutyOnFreeDay} />
          <Button
            label="Enter opening balances"
            variant="secondary"
            onPress={() => navigation.navigate('DutyTotals')}
          />
        </StatusView>
      );
    }
    return (
      <RosterMonth
        roster={roster}
        month={month}
        today={today}
        clock={clock}
        onChangeMonth={setChosenMonth}
        onNewDuty={onNewDuty}
      />
    );
  }

  return (
    <DutyTabScreen
      title="Roster"
      subtitle={joinTexts([formatMonth(month), homeBase && clock.fullLabel])}
      actions={
        <>
          <IconButton icon="download-outline" label="Import and export" onPress={openImport} />
          <IconButton icon="add-circle-outline" label="New duty" onPress={addDutyOnFreeDay} />
        </>
      }
    >
      {renderContent()}
    </DutyTabScreen>
  );
}
