import { nanoid } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { SheetRow } from '../../components/SheetRow.js';
import { copyDuty } from '../../domain/ftl/reportTimes.js';
import { getZonedDate } from '../../domain/time/timeZones.js';
import { deleteDuty, saveDuty } from '../../store/ftl/dutyThunks.js';
import { DateSheet } from './entry/DateSheet.js';
import { useDutyClocks } from './useDutyClocks.js';

export function DutyActions({ evaluation }) {
  const { duty, startAt } = evaluation;
  const dispatch = useDispatch();
  const { zone } = useDutyClocks(evaluation).report;

  const copyTo = (date) =>
    dispatch(saveDuty(copyDuty(duty, { id: nanoid(), date, zone }), { code: 'dutyCopied', date }));

  return (
    <RowGroup>
      <SheetRow
        icon="copy-outline"
        title="Copy to another day"
        renderSheet={(onClose) => (
          <DateSheet
            title="Copy to"
            date={getZonedDate(startAt, zone)}
            onSelect={copyTo}
            onClose={onClose}
          />
        )}
      />
      <ListRow
        icon="trash-outline"
        title="Delete duty"
        titleColor="warning"
        trailing={null}
        onPress={() => dispatch(deleteDuty(duty))}
      />
    </RowGroup>
  );
}
