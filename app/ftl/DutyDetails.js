import { useWindowDimensions } from 'react-native';
import { hasSectors } from '../../domain/ftl/sectors.js';
import { useSheet } from '../../hooks/useSheet.js';
import { DutyActions } from './DutyActions.js';
import { DutyLayout } from './DutyLayout.js';
import { OtherDutyBanner } from './OtherDutyBanner.js';
import { ReportSheet } from './report/ReportSheet.js';
import { SummaryCard } from './report/SummaryCard.js';
import { AfterDutyCard } from './rest/AfterDutyCard.js';
import { DutyResults } from './results/DutyResults.js';
import { CurrentSectorBar } from './sectors/CurrentSectorBar.js';
import { DelaySheet } from './sectors/DelaySheet.js';
import { SectorList } from './sectors/SectorList.js';
import { SectorTimesSheet } from './sectors/SectorTimesSheet.js';
import { useSectorProgress } from './sectors/useSectorProgress.js';
import { HomeBaseBanner } from './setup/HomeBaseBanner.js';
import { TimelineCard } from './timeline/TimelineCard.js';
import { TotalsCard } from './totals/TotalsCard.js';
import { useEditDuty } from './useEditDuty.js';

export function DutyDetails({ evaluation, onNewDuty }) {
  const { duty, limitAt, missingInput } = evaluation;
  const editDuty = useEditDuty(duty);
  const reportSheet = useSheet();
  const sectorTimesSheet = useSheet();
  const delaySheet = useSheet();
  const progress = useSectorProgress(evaluation, delaySheet.open);
  const { width, height } = useWindowDimensions();
  // In landscape, a tablet shows the sectors beside the result and a phone has no height to spare.
  const hasSectorBar =
    !missingInput && progress.isRunning && progress.currentIndex !== -1 && height > width;

  const results = (
    <>
      <HomeBaseBanner evaluation={evaluation} />
      <OtherDutyBanner duty={duty} onNewDuty={onNewDuty} />
      <SummaryCard evaluation={evaluation} onPress={reportSheet.open} />
      <DutyResults
        evaluation={evaluation}
        onEditReport={reportSheet.open}
        onEditTime={sectorTimesSheet.open}
      />
      {limitAt !== null && <TimelineCard evaluation={evaluation} />}
    </>
  );
  const inputs = (
    <>
      {hasSectors(duty) && (
        <SectorList
          evaluation={evaluation}
          progress={progress}
          hasButtons={!hasSectorBar}
          onEditTime={sectorTimesSheet.open}
        />
      )}
      {evaluation.isPeriodEnd && duty.type !== 'reserve' && (
        <AfterDutyCard evaluation={evaluation} />
      )}
    </>
  );

  return (
    <>
      <DutyLayout
        results={results}
        inputs={inputs}
        totals={
          <>
            <TotalsCard evaluation={evaluation} />
            <DutyActions evaluation={evaluation} />
          </>
        }
      />
      {hasSectorBar && <CurrentSectorBar evaluation={evaluation} progress={progress} />}
      {delaySheet.isOpen && (
        <DelaySheet
          evaluation={evaluation}
          timeIndex={delaySheet.value}
          onClose={delaySheet.close}
        />
      )}
      {reportSheet.isOpen && (
        <ReportSheet initialDuty={duty} onSave={editDuty} onClose={reportSheet.close} />
      )}
      {sectorTimesSheet.isOpen && (
        <SectorTimesSheet
          evaluation={evaluation}
          initialTimeIndex={sectorTimesSheet.value}
          onClose={sectorTimesSheet.close}
        />
      )}
    </>
  );
}
