import { nanoid } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardList } from '../../components/CardList.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { SidebarLayout } from '../../components/Sidebar.js';
import { StatusView } from '../../components/StatusView.js';
import { SPACING } from '../../constants/layout.js';
import { calculateCumulativeTotals } from '../../domain/ftl/cumulativeLimits.js';
import { createHistoryRecord } from '../../domain/ftl/history.js';
import { getZoneOffsetMinutes } from '../../domain/time/timeZones.js';
import { HOUR_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectDutyEvaluation, selectHistoryNewestFirst } from '../../store/ftl/dutySelectors.js';
import { useHomeBaseTimeZone } from './entry/useHomeBaseSetting.js';
import { CumulativeBars } from './history/CumulativeBars.js';
import { HistoryRecordSheet } from './history/HistoryRecordSheet.js';
import { HistoryRow } from './history/HistoryRow.js';
import { useToday } from './useToday.js';

export function DutyHistoryScreen() {
  const isTablet = useIsTablet();
  const history = useSelector(selectHistoryNewestFirst);
  const evaluation = useSelector(selectDutyEvaluation);
  const now = useCurrentTime(HOUR_MS);
  const homeBaseTimeZone = useHomeBaseTimeZone();
  const today = useToday(getZoneOffsetMinutes(homeBaseTimeZone, now));
  const recordSheet = useSheet();
  // Days are usually added in sequence, so a new one starts from the last one saved.
  const [lastSavedDate, setLastSavedDate] = useState(null);

  const cumulative = useMemo(
    () => evaluation?.cumulative ?? calculateCumulativeTotals({ date: today, history }),
    [evaluation, history, today],
  );
  const addDay = () =>
    recordSheet.open(createHistoryRecord({ id: nanoid(), date: lastSavedDate ?? today }));
  const totalsCard = (
    <Card isPadded={false}>
      <CumulativeBars cumulative={cumulative} includesDuty={evaluation !== null} />
    </Card>
  );

  return (
    <Screen
      title="Duty history"
      subtitle="Divided at midnight at home base"
      actions={<IconButton icon="add-circle-outline" label="Add day" onPress={addDay} />}
    >
      {history.length === 0 ? (
        <StatusView
          icon="calendar-outline"
          title="No duties recorded"
          message="Close a duty or add past days, and they count toward your cumulative limits."
        >
          <Button label="Add a past day" onPress={addDay} />
        </StatusView>
      ) : (
        <SidebarLayout sidebar={isTablet && totalsCard}>
          <CardList
            data={history}
            ListHeaderComponent={isTablet ? null : totalsCard}
            ListHeaderComponentStyle={styles.header}
            renderRow={(record) => (
              <HistoryRow record={record} onPress={() => recordSheet.open(record)} />
            )}
          />
        </SidebarLayout>
      )}
      {recordSheet.isOpen && (
        <HistoryRecordSheet
          initialRecord={recordSheet.value}
          maxDate={today}
          onSaved={({ date }) => setLastSavedDate(date)}
          onClose={recordSheet.close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
});
