import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { TwoColumnBody } from '../../components/ScreenBody.js';
import { selectDutyEvaluation } from '../../store/ftl/dutySelectors.js';
import { CloseDutySheet } from './history/CloseDutySheet.js';
import { CumulativeBars } from './history/CumulativeBars.js';
import { AcclimatisationCard } from './report/AcclimatisationCard.js';
import { ConfirmationCard } from './report/ConfirmationCard.js';
import { ReportSheet } from './report/ReportSheet.js';
import { SummaryCard } from './report/SummaryCard.js';
import { AfterDutyCard } from './rest/AfterDutyCard.js';
import { DutyResults } from './results/DutyResults.js';
import { StaleDutyBanner } from './results/StaleDutyBanner.js';
import { SectorList } from './sectors/SectorList.js';
import { SectorTimesSheet } from './sectors/SectorTimesSheet.js';
import { useEditDuty } from './useEditDuty.js';

export function CurrentDuty({ duty, onNewDuty }) {
  const navigation = useNavigation();
  const editDuty = useEditDuty(duty);
  const evaluation = useSelector(selectDutyEvaluation);
  const [sheet, setSheet] = useState(null);

  const closeSheet = () => setSheet(null);
  const openReport = () => setSheet({ name: 'report' });
  const openCloseDuty = () => setSheet({ name: 'closeDuty' });
  const openSectorTime = (timeIndex) => setSheet({ name: 'sectorTimes', timeIndex });

  const results = (
    <>
      <StaleDutyBanner duty={duty} onNewDuty={onNewDuty} />
      <SummaryCard duty={duty} onPress={openReport} />
      {duty.needsConfirmation && <ConfirmationCard duty={duty} onEdit={openReport} />}
      {!duty.needsConfirmation && !evaluation && <AcclimatisationCard duty={duty} />}
      {evaluation && (
        <DutyResults
          duty={duty}
          evaluation={evaluation}
          onEditTime={openSectorTime}
          onCloseDuty={openCloseDuty}
        />
      )}
    </>
  );
  const details = (
    <>
      <SectorList duty={duty} onEditTime={openSectorTime} />
      {evaluation && (
        <AfterDutyCard duty={duty} rest={evaluation.rest} onCloseDuty={openCloseDuty} />
      )}
      {evaluation && (
        <RowGroup label="Cumulative limits">
          <CumulativeBars cumulative={evaluation.cumulative} includesDuty />
          <ListRow
            icon="calendar-outline"
            title="Duty history"
            onPress={() => navigation.navigate('DutyHistory')}
          />
        </RowGroup>
      )}
    </>
  );

  return (
    <>
      <TwoColumnBody primary={results} secondary={details} />
      {sheet?.name === 'report' && (
        <ReportSheet initialDuty={duty} onSave={editDuty} onClose={closeSheet} />
      )}
      {sheet?.name === 'sectorTimes' && (
        <SectorTimesSheet duty={duty} initialTimeIndex={sheet.timeIndex} onClose={closeSheet} />
      )}
      {sheet?.name === 'closeDuty' && <CloseDutySheet onClose={closeSheet} />}
    </>
  );
}
