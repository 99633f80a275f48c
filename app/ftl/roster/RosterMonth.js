import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { TapGuardView } from '../../../components/TapGuard.js';
import { Touchable } from '../../../components/Touchable.js';
import { SPACING } from '../../../constants/layout.js';
import { parseDayIndex } from '../../../domain/ftl/calendarDates.js';
import { listRosterDays } from '../../../domain/ftl/rosterDays.js';
import { listCumulativeTotals } from '../../../domain/ftl/rules/cumulativeLimits.js';
import { checkMonthlyRest } from '../../../domain/ftl/rules/monthlyRest.js';
import { useIsTablet } from '../../../hooks/useIsTablet.js';
import { showDuty } from '../../../store/ftl/dutyThunks.js';
import { RosterGapBanner } from '../../roster/RosterGapBanner.js';
import { formatDay } from '../dutyText.js';
import { FindingBanner } from '../findings/FindingBanner.js';
import { NotCheckedRow } from '../findings/NotCheckedRow.js';
import { TotalBars } from '../totals/TotalBars.js';
import { RosterList } from './RosterList.js';

const TABLET_LIMITS = ['duty7Days', 'duty28Days', 'flight28Days', 'flight12CalendarMonths'];

/** The duty limit and the flight time limit with the least time left. */
const listTightestTotals = (totals) =>
  ['dutyMinutes', 'flightMinutes'].map((field) =>
    totals
      .filter((total) => total.field === field)
      .reduce((tightest, total) => (total.leftMinutes < tightest.leftMinutes ? total : tightest)),
  );

export function RosterMonth({ roster, month, today, clock, onChangeMonth, onNewDuty }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const days = listRosterDays(roster, month, clock.zone);
  const isCurrentMonth = today.startsWith(month);

  const totalsDate = days.find(({ date }) => date >= today)?.date ?? days.at(-1).date;
  const totals = listCumulativeTotals(roster.ledger, parseDayIndex(totalsDate));
  const tightestTotals = listTightestTotals(totals);
  const shownTotals = totals.filter(
    (total) => tightestTotals.includes(total) || (isTablet && TABLET_LIMITS.includes(total.rule)),
  );

  const openResults = days
    .filter(({ date }) => !isCurrentMonth || date >= today)
    .flatMap(({ results }) => results);
  const firstResult = openResults.find(({ findings }) => findings.length > 0);
  const monthlyRest = checkMonthlyRest(roster, month);
  const notChecked = [
    ...openResults.flatMap((result) => result.notChecked),
    { rule: 'monthlyRest', missing: monthlyRest.missing },
    ...totals,
  ].filter(({ missing }) => missing);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <TapGuardView style={styles.column}>
        {firstResult && (
          <FindingBanner
            finding={firstResult.findings[0]}
            result={firstResult}
            actions={[
              { label: 'Open that duty', onPress: () => dispatch(showDuty(firstResult.duty.id)) },
            ]}
          />
        )}
        {monthlyRest.finding && <FindingBanner finding={monthlyRest.finding} />}
        <RosterGapBanner month={month} />
        <Card isPadded={false}>
          <Touchable
            accessibilityHint="Opens totals and opening balances"
            onPress={() => navigation.navigate('DutyTotals')}
          >
            {!isCurrentMonth && (
              <AppText
                variant="label"
                style={styles.totalsDate}
              >{`On ${formatDay(Date.parse(totalsDate))}`}</AppText>
            )}
            <TotalBars totals={shownTotals} columnCount={shownTotals.length} />
          </Touchable>
          <NotCheckedRow notChecked={notChecked} />
        </Card>
        <RosterList
          key={month}
          days={days}
          today={today}
          clock={clock}
          onChangeMonth={onChangeMonth}
          onNewDuty={onNewDuty}
        />
      </TapGuardView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  column: { gap: SPACING.md },
  totalsDate: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
