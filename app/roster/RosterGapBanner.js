import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { arePeriodsOverlapping, listBoundedGaps } from '../../domain/roster/datePeriods.js';
import { selectDutySettings } from '../../store/ftl/dutySettingsSlice.js';
import { closeRosterGaps } from '../../store/ftl/dutyThunks.js';
import { formatDatePeriod } from '../ftl/dutyText.js';

/** Names the days of `month` that an import left open. The days after the roster need no warning. */
export function RosterGapBanner({ month }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const gaps = listBoundedGaps(useSelector(selectDutySettings)).filter((gap) =>
    arePeriodsOverlapping(gap, { firstDate: `${month}-01`, lastDate: `${month}-31` }),
  );
  if (gaps.length === 0) return null;

  return (
    <Banner
      title="This month is not fully checked"
      message={`A duty may be missing: ${gaps.map(formatDatePeriod).join(', ')}.`}
      actions={[
        { label: 'Import again', onPress: () => navigation.navigate('RosterImport') },
        { label: 'No duty is missing', onPress: () => dispatch(closeRosterGaps(gaps)) },
      ]}
    />
  );
}
