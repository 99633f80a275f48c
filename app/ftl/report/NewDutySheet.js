import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Sheet } from '../../../components/Sheet.js';
import { createDuty } from '../../../domain/ftl/dutySchema.js';
import { hasSectors } from '../../../domain/ftl/sectors.js';
import { selectLastCrew } from '../../../store/crewRest/crewRestSlice.js';
import { addDuty } from '../../../store/crewRest/crewRestThunks.js';
import { selectDutySettings } from '../../../store/ftl/dutySettingsSlice.js';
import { selectDutyEvaluation } from '../../../store/ftl/rosterSelectors.js';
import { useSectorTimesSheetProps } from '../sectors/SectorTimesSheet.js';
import { useReportSheetProps } from './ReportSheet.js';

/** The report of a new duty on `date`, or today. With `asksSectorTimes`, the same sheet goes on to them. */
export function NewDutySheet({ date, asksSectorTimes, onClose }) {
  const dispatch = useDispatch();
  const { crewType, postFlightMinutes } = useSelector(selectDutySettings);
  const lastCrew = useSelector(selectLastCrew);
  const evaluation = useSelector(selectDutyEvaluation);
  const [initialDuty] = useState(() =>
    createDuty({ ...lastCrew, id: nanoid(), crewType, postFlightMinutes, sectors: [{}, {}] }),
  );
  const isSaved = evaluation?.duty.id === initialDuty.id && hasSectors(evaluation.duty);

  const reportProps = useReportSheetProps({
    initialDuty,
    initialDate: date,
    onSave(duty) {
      dispatch(addDuty(duty));
      if (!asksSectorTimes || !hasSectors(duty)) onClose();
    },
  });
  const sectorTimesProps = useSectorTimesSheetProps({
    evaluation: isSaved ? evaluation : { duty: initialDuty },
    initialTimeIndex: 0,
    onClose,
  });

  return <Sheet {...(isSaved ? sectorTimesProps : reportProps)} onClose={onClose} />;
}
