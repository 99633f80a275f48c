import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/RowGroup.js';
import { Screen } from '../../../components/Screen.js';
import { TwoColumnBody } from '../../../components/ScreenBody.js';
import { SheetRow } from '../../../components/SheetRow.js';
import {
  addDays,
  addMonths,
  getMonthOfDate,
  parseDayIndex,
} from '../../../domain/ftl/calendarDates.js';
import { listCumulativeTotals } from '../../../domain/ftl/rules/cumulativeLimits.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { formatZoneCity } from '../../../domain/time/timeZones.js';
import { useIsLandscapeTablet, useIsTablet } from '../../../hooks/useIsTablet.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { selectDutySettings } from '../../../store/ftl/dutySettingsSlice.js';
import { selectHomeBase, selectRoster } from '../../../store/ftl/rosterSelectors.js';
import { formatMonth } from '../dutyText.js';
import { useToday } from '../useToday.js';
import { DayTotalSheet } from './DayTotalSheet.js';
import { KnownFromRow } from './KnownFromRow.js';
import { OpeningBalanceSheet } from './OpeningBalanceSheet.js';
import { TotalBars } from './TotalBars.js';

const BALANCE_MONTH_COUNT = 12;

/** The periods of the last 12 months that are over: this month ends with yesterday. */
function listBalancePeriods(today) {
  const yesterday = addDays(today, -1);
  return Array.from({ length: BALANCE_MONTH_COUNT }, (_, index) => {
    const month = addMonths(getMonthOfDate(today), -index);
    return { month, lastDate: index === 0 ? yesterday : addDays(addMonths(month, 1), -1) };
  }).filter(({ month, lastDate }) => lastDate > month);
}

export function DutyTotalsScreen() {
  const { openingBalances } = useSelector(selectDutySettings);
  const homeBase = useSelector(selectHomeBase);
  const today = useToday(homeBase.timeZone);
  const { ledger } = useSelector((state) => selectRoster(state, getMonthOfDate(today)));
  const isTablet = useIsTablet();
  const hasColumns = useIsLandscapeTablet();
  const balanceSheet = useSheet();
  // Days are usually added in sequence, so a new one starts from the last one saved.
  const [lastSavedDate, setLastSavedDate] = useState(null);
  const periods = listBalancePeriods(today);

  function renderPeriod({ month, lastDate }, index) {
    const balance = openingBalances.find((candidate) => candidate.month === month);
    const range = { firstDay: parseDayIndex(month), lastDay: parseDayIndex(lastDate) };
    const minutes = ledger.sumMinutes('flightMinutes', range);
    const isKnown = !ledger.findMissing('flightMinutes', range);
    return (
      <ListRow
        key={month}
        title={formatMonth(month)}
        subtitle={joinTexts([
          index === 0 && 'Until yesterday',
          !balance && isKnown && 'From your duties',
          !isKnown && minutes > 0 && `At least ${formatDuration(minutes)}`,
        ])}
        value={isKnown ? formatDuration(minutes) : 'Enter'}
        valueColor={isKnown ? 'text' : 'primary'}
        onPress={() => balanceSheet.open(index)}
      />
    );
  }

  const totals = (
    <>
      <Card isPadded={false}>
        <TotalBars
          totals={listCumulativeTotals(ledger, parseDayIndex(today))}
          figureVariant={isTablet ? 'readout' : 'heading'}
          columnCount={isTablet ? 3 : 2}
        />
      </Card>
      <RowGroup>
        <KnownFromRow />
        <SheetRow
          title="Add a day total"
          subtitle="For a past duty whose times you do not have"
          renderSheet={(onClose) => (
            <DayTotalSheet
              date={lastSavedDate ?? addDays(today, -1)}
              onSaved={setLastSavedDate}
              onClose={onClose}
            />
          )}
        />
      </RowGroup>
    </>
  );

  const rows = periods.map(renderPeriod);
  const firstColumnLength = hasColumns ? BALANCE_MONTH_COUNT / 2 : BALANCE_MONTH_COUNT;

  return (
    <Screen
      title="Totals"
      subtitle={`Today, in calendar days on ${formatZoneCity(homeBase.timeZone)} time`}
    >
      <TwoColumnBody
        header={totals}
        primary={
          <RowGroup label="Opening balances · flight time">
            {rows.slice(0, firstColumnLength)}
          </RowGroup>
        }
        secondary={
          hasColumns && <RowGroup label="Earlier months">{rows.slice(firstColumnLength)}</RowGroup>
        }
      />
      {balanceSheet.isOpen && (
        <OpeningBalanceSheet
          periods={periods}
          initialIndex={balanceSheet.value}
          onClose={balanceSheet.close}
        />
      )}
    </Screen>
  );
}
