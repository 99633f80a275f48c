import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { HandbookScreen } from '../../components/HandbookScreen.js';
import { IconButton } from '../../components/IconButton.js';
import { selectSectorStartedAt } from '../../store/checklist/checklistSelectors.js';
import { startNextSector } from '../../store/checklist/checklistThunks.js';
import { ChecklistSections } from './ChecklistSections.js';
import { StaleChecksBanner } from './StaleChecksBanner.js';

export function ChecklistsScreen() {
  const dispatch = useDispatch();
  const sectorStartedAt = useSelector(selectSectorStartedAt);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const requestReset = () => setIsConfirmingReset(true);

  return (
    <HandbookScreen
      title="Checklists"
      actions={<IconButton icon="refresh" label="Next sector" onPress={requestReset} />}
    >
      {/* The key makes each sector start at the first checklist. */}
      <ChecklistSections
        key={sectorStartedAt}
        banners={<StaleChecksBanner onReset={requestReset} />}
      />
      {isConfirmingReset && (
        <ConfirmSheet
          title="Next sector"
          message="Every checklist is unchecked and the CG is cleared."
          confirmLabel="Reset for next sector"
          onConfirm={() => dispatch(startNextSector())}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </HandbookScreen>
  );
}
