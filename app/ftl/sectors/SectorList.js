import { nanoid } from '@reduxjs/toolkit';
import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/RowGroup.js';
import { createSector } from '../../../domain/ftl/createDuty.js';
import { MAX_SECTOR_COUNT } from '../../../domain/ftl/sectors.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { useEditDuty } from '../useEditDuty.js';
import { useEntryZone } from '../useEntryZone.js';
import { SectorMenu } from './SectorMenu.js';
import { SectorRow } from './SectorRow.js';

export function SectorList({ duty, onEditTime }) {
  const editDuty = useEditDuty(duty);
  const zone = useEntryZone(duty);
  const menu = useSheet();
  const menuIndex = duty.sectors.findIndex(({ id }) => id === menu.value);
  const addSector = () => editDuty({ sectors: [...duty.sectors, createSector({ id: nanoid() })] });

  return (
    <>
      <RowGroup label={`Sectors · ${zone.fullLabel}`}>
        {duty.sectors.map((sector, index) => (
          <SectorRow
            key={sector.id}
            duty={duty}
            index={index}
            onEditTime={onEditTime}
            onOpenMenu={() => menu.open(sector.id)}
          />
        ))}
        {duty.sectors.length < MAX_SECTOR_COUNT && (
          <ListRow
            icon="add"
            title="Add sector"
            titleColor="primary"
            titleWeight="medium"
            trailing={null}
            onPress={addSector}
          />
        )}
      </RowGroup>
      {menuIndex !== -1 && <SectorMenu duty={duty} index={menuIndex} onClose={menu.close} />}
    </>
  );
}
