import { useSelector } from 'react-redux';
import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/RowGroup.js';
import { getActualReportAt } from '../../../domain/ftl/delayedReporting.js';
import { findCurrentSectorIndex, listRemainingDurationsMs } from '../../../domain/ftl/delays.js';
import { getLatestEndAt } from '../../../domain/ftl/dutyPhase.js';
import { insertSector } from '../../../domain/ftl/editSectors.js';
import { hasSectorTimes, MAX_SECTOR_COUNT } from '../../../domain/ftl/sectors.js';
import { getOffBlocksIndex, getOnBlocksIndex } from '../../../domain/ftl/sectorTimes.js';
import { useLastPassedInstant } from '../../../hooks/useLastPassedInstant.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { selectDutySettings } from '../../../store/ftl/dutySettingsSlice.js';
import { formatRoute } from '../dutyText.js';
import { useDutyClocks } from '../useDutyClocks.js';
import { useEditDuty } from '../useEditDuty.js';
import { DelaySheet } from './DelaySheet.js';
import { SectorMenu } from './SectorMenu.js';
import { SectorRow } from './SectorRow.js';
import { useSectorTimeActions } from './useSectorTimeActions.js';

export function SectorList({ evaluation, onEditTime }) {
  const { duty, startAt, input, limitAt } = evaluation;
  const { sectors } = duty;
  const editDuty = useEditDuty(duty);
  const { isUtc, report } = useDutyClocks(evaluation);
  const { recordNow } = useSectorTimeActions(evaluation);
  const { minTurnaroundMinutes } = useSelector(selectDutySettings);
  const menu = useSheet();
  const delaySheet = useSheet();

  const reportAt = getActualReportAt(duty) ?? startAt;
  const latestEndAt = getLatestEndAt(duty);
  const now = useLastPassedInstant([
    reportAt,
    latestEndAt,
    ...sectors.map(({ onBlocksAt }) => onBlocksAt),
  ]);
  const isOver = now >= latestEndAt;
  const isRunning = now >= reportAt && !isOver;
  const currentIndex = isOver ? -1 : findCurrentSectorIndex(sectors, now);
  const remainingDurationsMs = listRemainingDurationsMs(sectors, {
    minTurnaroundMinutes,
    splitDuty: input?.splitDuty,
  });
  const menuIndex = sectors.findIndex(({ id }) => id === menu.value);

  function renderSector(sector, index) {
    const hasLeft =
      sector.isOffBlocksActual || (sector.onBlocksAt !== null && now >= sector.onBlocksAt);
    const timeIndex = hasLeft ? getOnBlocksIndex(index) : getOffBlocksIndex(index);
    const isRemaining =
      limitAt !== null && currentIndex !== -1 && index >= currentIndex && !hasLeft;
    const buttons = [
      hasSectorTimes(sector) && {
        label: 'Delay',
        icon: 'time-outline',
        variant: 'secondary',
        onPress: () => delaySheet.open(timeIndex),
      },
      isRunning && {
        label: hasLeft ? 'On-blocks now' : 'Off-blocks now',
        onPress: () => recordNow(timeIndex),
      },
    ];
    return (
      <SectorRow
        key={sector.id}
        evaluation={evaluation}
        index={index}
        remainingMs={isRemaining ? remainingDurationsMs[index] : null}
        buttons={index === currentIndex ? buttons.filter(Boolean) : []}
        onEditTime={onEditTime}
        onOpenMenu={() => menu.open(sector.id)}
      />
    );
  }

  return (
    <>
      <RowGroup
        label={`Sectors · ${!isUtc && formatRoute(sectors) ? 'local time at each airport' : report.fullLabel}`}
      >
        {sectors.map(renderSector)}
        {sectors.length < MAX_SECTOR_COUNT && (
          <ListRow
            icon="add"
            title="Add sector"
            titleColor="primary"
            titleWeight="medium"
            trailing={null}
            onPress={() => editDuty({ sectors: insertSector(sectors, sectors.length) })}
          />
        )}
      </RowGroup>
      {menuIndex !== -1 && (
        <SectorMenu
          evaluation={evaluation}
          index={menuIndex}
          isRunning={isRunning}
          onClose={menu.close}
        />
      )}
      {delaySheet.isOpen && (
        <DelaySheet
          evaluation={evaluation}
          timeIndex={delaySheet.value}
          onClose={delaySheet.close}
        />
      )}
    </>
  );
}
