import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { TwoColumnBody } from '../../components/ScreenBody.js';
import { useSheet } from '../../hooks/useSheet.js';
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
  const reportSheet = useSheet();
  const sectorTimesSheet = useSheet();
  const closeDutyPrompt = useSheet();

  const results = (
    <>
      <StaleDutyBanner duty={duty} onNewDuty={onNewDuty} />
      <SummaryCard duty={duty} onPress={reportSheet.open} />
      {duty.needsConfirmation && <ConfirmationCard duty={duty} onEdit={reportSheet.open} />}
      {!duty.needsConfirmation && !evaluation && <AcclimatisationCard duty={duty} />}
      {evaluation && (
        <DutyResults
          duty={duty}
          evaluation={evaluation}
          onEditTime={sectorTimesSheet.open}
          onCloseDuty={closeDutyPrompt.open}
        />
      )}
    </>
  );
  const details = (
    <>
      <SectorList duty={duty} onEditTime={sectorTimesSheet.open} />
      {evaluation && (
        <AfterDutyCard duty={duty} rest={evaluation.rest} onCloseDuty={closeDutyPrompt.open} />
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
      {reportSheet.isOpen && (
        <ReportSheet initialDuty={duty} onSave={editDuty} onClose={reportSheet.close} />
      )}
      {sectorTimesSheet.isOpen && (
        <SectorTimesSheet
          duty={duty}
          initialTimeIndex={sectorTimesSheet.value}
          onClose={sectorTimesSheet.close}
        />
      )}
      {closeDutyPrompt.isOpen && <CloseDutySheet onClose={closeDutyPrompt.close} />}
    </>
  );
}
