import { Banner } from '../../../components/Banner.js';
import { findLastOperatedIndex } from '../../../domain/ftl/sectors.js';
import { getOnBlocksIndex, listSectorTimes } from '../../../domain/ftl/sectorTimes.js';
import { formatViolation } from '../dutyText.js';
import { HomeBaseBanner } from '../report/HomeBaseBanner.js';
import { TimelineCard } from '../timeline/TimelineCard.js';
import { LimitBanners } from './LimitBanners.js';
import { OnBlocksBanner } from './OnBlocksBanner.js';
import { ResultCard } from './ResultCard.js';

export function DutyResults({ duty, evaluation, onEditTime, onCloseDuty }) {
  const { input, fdp, violations } = evaluation;
  const editFirstMissingTime = () => onEditTime(listSectorTimes(duty.sectors).indexOf(null));
  const editLastOnBlocks = () => onEditTime(getOnBlocksIndex(findLastOperatedIndex(duty.sectors)));

  if (input.sectorCount === 0) {
    return (
      <>
        <Banner
          tone="primary"
          title="Positioning only"
          message="Without an operated sector there is no FDP limit. The time still counts as duty."
        />
        {violations.map((violation) => (
          <Banner key={violation} tone="warning" title={formatViolation(violation)} />
        ))}
      </>
    );
  }
  if (fdp.limitAt === null) {
    return (
      <Banner
        tone="warning"
        title={`${input.sectorCount} sectors are not allowed`}
        message="The tables end at 10 sectors, or 8 in an unknown state of acclimatisation. Delete a sector or mark it as positioning."
      />
    );
  }

  return (
    <>
      <ResultCard duty={duty} evaluation={evaluation} onEnterTimes={editFirstMissingTime} />
      <OnBlocksBanner
        duty={duty}
        evaluation={evaluation}
        onEnterOnBlocks={editLastOnBlocks}
        onCloseDuty={onCloseDuty}
      />
      <LimitBanners duty={duty} evaluation={evaluation} />
      <HomeBaseBanner />
      <TimelineCard duty={duty} evaluation={evaluation} />
    </>
  );
}
