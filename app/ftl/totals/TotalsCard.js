import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/RowGroup.js';
import { TotalBars } from './TotalBars.js';

export function TotalsCard({ totals }) {
  const navigation = useNavigation();
  return (
    <RowGroup label="Cumulative limits">
      <TotalBars totals={totals} />
      <ListRow
        icon="stats-chart-outline"
        title="Totals and opening balances"
        onPress={() => navigation.navigate('DutyTotals')}
      />
    </RowGroup>
  );
}
