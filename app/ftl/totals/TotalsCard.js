import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/RowGroup.js';
import { useDutyClocks } from '../useDutyClocks.js';
import { TotalBars } from './TotalBars.js';

/** The totals on the day of a duty. Roster and the Totals screen show today's. */
export function TotalsCard({ evaluation }) {
  const { totals, startAt } = evaluation;
  const clock = useDutyClocks(evaluation).report;
  const navigation = useNavigation();
  return (
    <RowGroup label={`Cumulative limits · ${clock.formatDay(startAt)}`}>
      <TotalBars totals={totals} />
      <ListRow
        icon="stats-chart-outline"
        title="Totals and opening balances"
        onPress={() => navigation.navigate('DutyTotals')}
      />
    </RowGroup>
  );
}
