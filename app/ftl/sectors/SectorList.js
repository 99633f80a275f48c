import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/RowGroup.js';
import { insertSector } from '../../../domain/ftl/editSectors.js';
import { MAX_SECTOR_COUNT } from '../../../domain/ftl/sectors.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { formatRoute } from '../dutyText.js';
import { useDutyClocks } from '../useDutyClocks.js';
import { useEditDuty } from '../useEditDuty.js';
import { SectorMenu } from './SectorMenu.js';
import { SectorRow } from './SectorRow.js';

/** `progress` is from useSectorProgress. With `hasButtons`, the current sector shows its buttons. */
export function SectorList({ evaluation, progress, hasButtons, onEditTime }) {
  const { sectors } = evaluation.duty;
  const { isRunning, currentIndex, buttons, remainingDurationsMs } = progress;
  const editDuty = useEditDuty(evaluation.duty);
  const { isUtc, report } = useDutyClocks(evaluation);
  const menu = useSheet();
  const menuIndex = sectors.findIndex(({ id }) => id === menu.value);

  const renderSector = (sector, index) => (
    <SectorRow
      key={sector.id}
      evaluation={evaluation}
      index={index}
      remainingMs={remainingDurationsMs[index]}
      isCurrent={index === currentIndex && buttons.length > 0}
      buttons={hasButtons ? buttons : null}
      onEditTime={onEditTime}
      onOpenMenu={() => menu.open(sector.id)}
    />
  );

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
    </>
  );
}
