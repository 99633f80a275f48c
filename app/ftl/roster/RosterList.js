import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Divider } from '../../../components/Divider.js';
import { getMonthOfDate } from '../../../domain/ftl/calendarDates.js';
import { formatCount } from '../../../domain/text/formatNumber.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { useIsTablet } from '../../../hooks/useIsTablet.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { showDuty } from '../../../store/ftl/dutyThunks.js';
import { selectSelectedDutyId } from '../../../store/ftl/dutyViewSlice.js';
import { MonthStepper } from '../entry/MonthStepper.js';
import { DayTotalSheet } from '../totals/DayTotalSheet.js';
import { DayBar } from './DayBar.js';
import { DutyRow } from './DutyRow.js';
import { HourScale, RosterRow } from './RosterRow.js';

function describeFreeDay({ isKnown, location, recoveryMinutes }) {
  const knownTitle = location.isHome ? 'Off' : `Layover ${location.code ?? ''}`;
  return {
    title: isKnown ? knownTitle : 'Nothing entered',
    subtitle: recoveryMinutes && `Recovery rest ${formatDuration(recoveryMinutes)}`,
  };
}

const describeDayTotal = ({
  dutyMinutes,
  flightMinutes,
  isNightDuty,
  hasExtension,
  discretionMinutes,
}) => ({
  title: dutyMinutes === null ? 'Logbook' : 'Day total',
  subtitle: joinTexts([
    dutyMinutes !== null && `Duty ${formatDuration(dutyMinutes)}`,
    `Flight ${formatDuration(flightMinutes)}`,
    isNightDuty && 'Night',
    hasExtension && 'Extension',
    discretionMinutes > 0 && `Discretion ${formatDuration(discretionMinutes)}`,
  ]),
});

/** The `days` of a month, from listRosterDays. Those before `today` are folded away at first. */
export function RosterList({ days, today, clock, onChangeMonth, onNewDuty }) {
  const dispatch = useDispatch();
  const isTablet = useIsTablet();
  const selectedDutyId = useSelector(selectSelectedDutyId);
  const dayTotalSheet = useSheet();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const earlierDays = days.slice(
    0,
    Math.max(
      0,
      days.findIndex(({ date }) => date === today),
    ),
  );
  const holdsSelectedDuty = earlierDays.some(({ startedResults }) =>
    startedResults.some(({ duty }) => duty.id === selectedDutyId),
  );
  const foldedCount = isUnfolded || holdsSelectedDuty ? 0 : earlierDays.length;

  function renderDay(day) {
    const { date, results, startedResults, dayTotals, free } = day;
    const getDateProps = (rowIndex) => ({
      date,
      isToday: date === today,
      showsDate: rowIndex === 0,
    });
    const listedResults = startedResults.length > 0 ? startedResults : results;
    return (
      <View key={date}>
        <Divider />
        {listedResults.map((result, index) => (
          <DutyRow
            key={result.duty.id}
            {...getDateProps(index)}
            result={result}
            barResults={
              index === 0
                ? results.filter((other) => other === result || !listedResults.includes(other))
                : [result]
            }
            clock={clock}
            onPress={() => dispatch(showDuty(result.duty.id))}
          />
        ))}
        {dayTotals.map((total, index) => (
          <RosterRow
            key={total.id}
            {...getDateProps(listedResults.length + index)}
            {...describeDayTotal(total)}
            onPress={() => dayTotalSheet.open(total)}
          />
        ))}
        {free && dayTotals.length === 0 && (
          <RosterRow
            {...getDateProps(0)}
            {...describeFreeDay(free)}
            titleColor="textSecondary"
            bar={isTablet && <DayBar date={date} zone={clock.zone} results={[]} />}
            accessibilityHint="Adds a duty on this day"
            onPress={() => onNewDuty(date)}
          />
        )}
      </View>
    );
  }

  return (
    <Card isPadded={false}>
      <MonthStepper month={getMonthOfDate(days[0].date)} onChange={onChangeMonth}>
        {foldedCount > 0 && (
          <Button
            label={`Show ${formatCount(foldedCount, 'earlier day')}`}
            variant="plain"
            onPress={() => setIsUnfolded(true)}
          />
        )}
      </MonthStepper>
      {isTablet && <HourScale />}
      {days.slice(foldedCount).map(renderDay)}
      {dayTotalSheet.isOpen && (
        <DayTotalSheet savedTotal={dayTotalSheet.value} onClose={dayTotalSheet.close} />
      )}
    </Card>
  );
}
