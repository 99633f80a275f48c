import { useState } from 'react';
import { ListRow } from '../../../components/ListRow.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { Sheet } from '../../../components/Sheet.js';
import { assignCrewRest, insertSector, replaceSectors } from '../../../domain/ftl/editSectors.js';
import { hasSectorTimes, MAX_SECTOR_COUNT } from '../../../domain/ftl/sectors.js';
import { getOffBlocksIndex, getOnBlocksIndex } from '../../../domain/ftl/sectorTimes.js';
import { useEditDuty } from '../useEditDuty.js';
import { useDelaySheetProps } from './DelaySheet.js';
import { useSectorTimeActions } from './useSectorTimeActions.js';

export function SectorMenu({ evaluation, index, isRunning, onClose }) {
  const { duty } = evaluation;
  const { sectors } = duty;
  const sector = sectors[index];
  const editDuty = useEditDuty(duty);
  const { recordNow } = useSectorTimeActions(evaluation);
  const [isDelaying, setIsDelaying] = useState(false);
  const delayProps = useDelaySheetProps({
    evaluation,
    timeIndex: sector.isOffBlocksActual ? getOnBlocksIndex(index) : getOffBlocksIndex(index),
    onClose,
  });
  if (isDelaying) return <Sheet {...delayProps} onClose={onClose} />;

  const isFull = sectors.length >= MAX_SECTOR_COUNT;
  const saveSectors = (nextSectors, notice) => editDuty(replaceSectors(duty, nextSectors), notice);
  const togglePositioning = () =>
    saveSectors(
      sectors.with(index, {
        ...sector,
        isPositioning: !sector.isPositioning,
        carriesCrewRest: false,
      }),
    );
  const hadRest = sector.carriesCrewRest && duty.restPlan.periods.length > 0;

  const items = [
    isRunning && {
      icon: 'play-outline',
      title: 'Off-blocks now',
      onSelect: () => recordNow(getOffBlocksIndex(index)),
    },
    isRunning && {
      icon: 'stop-outline',
      title: 'On-blocks now',
      onSelect: () => recordNow(getOnBlocksIndex(index)),
    },
    {
      icon: 'arrow-up',
      title: 'Insert a sector before',
      disabled: isFull,
      onSelect: () => saveSectors(insertSector(sectors, index)),
    },
    {
      icon: 'arrow-down',
      title: 'Insert a sector after',
      disabled: isFull,
      onSelect: () => saveSectors(insertSector(sectors, index + 1)),
    },
    {
      icon: 'bed-outline',
      title: 'Carry the crew rest',
      disabled: sector.carriesCrewRest || sector.isPositioning,
      onSelect: () => editDuty({ sectors: assignCrewRest(sectors, sector.id) }),
    },
    {
      icon: sector.isPositioning ? 'airplane-outline' : 'briefcase-outline',
      title: sector.isPositioning ? 'Mark as operated' : 'Mark as positioning',
      onSelect: togglePositioning,
    },
    {
      icon: 'trash-outline',
      title: 'Delete sector',
      titleColor: 'warning',
      disabled: sectors.length === 1,
      onSelect: () =>
        saveSectors(sectors.toSpliced(index, 1), {
          code: 'sectorDeleted',
          sectorNumber: index + 1,
          hadRest,
        }),
    },
  ];

  return (
    <Sheet title={`Sector ${index + 1}`} onClose={onClose}>
      <SheetRows>
        <ListRow
          icon="time-outline"
          title="Delay"
          disabled={!hasSectorTimes(sector) || sector.isOnBlocksActual}
          onPress={() => setIsDelaying(true)}
        />
        {items.filter(Boolean).map(({ onSelect, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            trailing={null}
            onPress={() => {
              onClose();
              onSelect();
            }}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
