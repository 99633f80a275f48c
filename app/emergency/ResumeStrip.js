import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { StatusStrip } from '../../components/StatusStrip.js';
import { useCatalog } from '../../hooks/useHandbook.js';
import { selectCurrentStepId } from '../../store/checklist/currentStepsSlice.js';

/** Reopens a procedure at its marked step. Renders nothing once the mark is gone. */
export function ResumeStrip({ documentId }) {
  const navigation = useNavigation();
  const itemId = useSelector((state) => selectCurrentStepId(state, documentId));
  const summary = useCatalog().currentData?.documents.find(({ id }) => id === documentId);
  if (!itemId || !summary) return null;

  return (
    <StatusStrip
      icon="bookmark"
      message={summary.title}
      actionLabel="Resume"
      onPress={() =>
        navigation.push('Document', { documentIds: [documentId], initialItemId: itemId })
      }
    />
  );
}
