import { nanoid } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';
import { ListRow } from '../../../components/ListRow.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { Sheet } from '../../../components/Sheet.js';
import { createSector } from '../../../domain/ftl/createDuty.js';
import { MAX_SECTOR_COUNT } from '../../../domain/ftl/sectors.js';
import { crewRestSectorSelected, dutyEdited } from '../../../store/ftl/dutySlice.js';
import { noticeShown } from '../../../store/notices/noticeSlice.js';
import { useEditDuty } from '../useEditDuty.js';

export function SectorMenu({ duty, index, onClose }) {
  const dispatch = useDispatch();
  const editDuty = useEditDuty(duty);
  const { sectors } = duty;
  const sector = sectors[index];
  const isFull = sectors.length >= MAX_SECTOR_COUNT;

  function insertSector(insertionIndex) {
    editDuty({ sectors: sectors.toSpliced(insertionIndex, 0, createSector({ id: nanoid() })) });
  }

  function togglePositioning() {
    const changes = { isPositioning: !sector.isPositioning, carriesCrewRest: false };
    editDuty({ sectors: sectors.with(index, { ...sector, ...changes }) });
  }

  function deleteSector() {
    editDuty({ sectors: sectors.toSpliced(index, 1) });
    dispatch(
      noticeShown({
        code: 'sectorDeleted',
        sectorNumber: index + 1,
        undoAction: dutyEdited({ id: duty.id, sectors }),
      }),
    );
  }

  const items = [
    {
      icon: 'arrow-up',
      title: 'Insert a sector before',
      disabled: isFull,
      onSelect: () => insertSector(index),
    },
    {
      icon: 'arrow-down',
      title: 'Insert a sector after',
      disabled: isFull,
      onSelect: () => insertSector(index + 1),
    },
    {
      icon: 'bed-outline',
      title: 'Carry the crew rest',
      disabled: sector.carriesCrewRest || sector.isPositioning,
      onSelect: () => dispatch(crewRestSectorSelected(sector.id)),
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
      onSelect: deleteSector,
    },
  ];

  return (
    <Sheet title={`Sector ${index + 1}`} onClose={onClose}>
      <SheetRows>
        {items.map(({ onSelect, ...rowProps }) => (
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
