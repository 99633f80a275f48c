import { useSelector } from 'react-redux';
import { HandbookScreen } from '../../components/HandbookScreen.js';
import { IconButton } from '../../components/IconButton.js';
import { SyncStatusButton } from '../../components/sync/SyncStatusButton.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectSectorStartedAt } from '../../store/checklist/checklistSelectors.js';
import { ChecklistSections } from './ChecklistSections.js';
import { NextSectorPrompt } from './NextSectorPrompt.js';

export function ChecklistsScreen() {
  const sectorStartedAt = useSelector(selectSectorStartedAt);
  const resetPrompt = useSheet();

  return (
    <HandbookScreen
      title="Checklists"
      status={<SyncStatusButton topicName="checklist" />}
      actions={<IconButton icon="refresh" label="Next sector" onPress={resetPrompt.open} />}
    >
      {/* The key makes each sector start at the first checklist. */}
      <ChecklistSections key={sectorStartedAt} />
      {resetPrompt.isOpen && <NextSectorPrompt onClose={resetPrompt.close} />}
    </HandbookScreen>
  );
}
