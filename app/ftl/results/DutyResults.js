import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { SPACING } from '../../../constants/layout.js';
import { isDutyEndKnown } from '../../../domain/ftl/dutyTimes.js';
import { findLastOperatedIndex } from '../../../domain/ftl/sectors.js';
import { getOnBlocksIndex, listSectorTimes } from '../../../domain/ftl/sectorTimes.js';
import { selectIsUtcEntry } from '../../../store/ftl/dutySettingsSlice.js';
import { createClock } from '../createClock.js';
import { DUTY_TYPE_LABELS } from '../dutyText.js';
import { DutyFindings } from '../findings/DutyFindings.js';
import { NotCheckedRow } from '../findings/NotCheckedRow.js';
import { MissingInputCard } from '../report/MissingInputCard.js';
import { DiscretionBanner } from './DiscretionBanner.js';
import { LimitBanners } from './LimitBanners.js';
import { OnBlocksBanner } from './OnBlocksBanner.js';
import { ResultCard } from './ResultCard.js';
import { ResultTime } from './ResultTime.js';

/** The answer for a duty without an FDP limit: when it ends. */
function DutyEndCard({ evaluation }) {
  const { duty, endAt, destination, status, notChecked } = evaluation;
  const clock = createClock(destination, useSelector(selectIsUtcEntry));
  const typeText = duty.label ?? DUTY_TYPE_LABELS[duty.type];

  return (
    <Card isPadded={false}>
      <View style={styles.content}>
        <AppText variant="label">{`${typeText} ends`}</AppText>
        {isDutyEndKnown(duty) ? (
          <ResultTime instant={endAt} clock={clock} isWarning={status === 'red'} />
        ) : (
          <AppText color="textSecondary">Enter the last on-blocks.</AppText>
        )}
      </View>
      <NotCheckedRow notChecked={notChecked} evaluation={evaluation} />
    </Card>
  );
}

export function DutyResults({ evaluation, onEditReport, onEditTime }) {
  const { duty, limitAt, missingInput } = evaluation;
  const editFirstMissingTime = () => onEditTime(listSectorTimes(duty.sectors).indexOf(null));
  const editLastOnBlocks = () => onEditTime(getOnBlocksIndex(findLastOperatedIndex(duty.sectors)));

  if (limitAt === null) {
    return (
      <>
        {missingInput && <MissingInputCard evaluation={evaluation} onEditReport={onEditReport} />}
        {!missingInput && !evaluation.fdp && <DutyEndCard evaluation={evaluation} />}
        <DutyFindings evaluation={evaluation} />
      </>
    );
  }
  return (
    <>
      <ResultCard evaluation={evaluation} onEnterTimes={editFirstMissingTime} />
      <DutyFindings evaluation={evaluation} />
      <OnBlocksBanner evaluation={evaluation} onEnterOnBlocks={editLastOnBlocks} />
      <DiscretionBanner evaluation={evaluation} />
      <LimitBanners evaluation={evaluation} />
    </>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.lg } });
