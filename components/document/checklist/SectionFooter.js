import { useProgress } from '../../../hooks/useProgress.js';
import { Button } from '../../Button.js';
import { ProgressEndMarker } from './ProgressEndMarker.js';
import { ResetButton } from './ResetButton.js';

export function SectionFooter({ document, nextDocument, onContinue }) {
  const { startedAt, completedAt, requiredCount } = useProgress(document);

  return (
    <>
      <ProgressEndMarker document={document} label="End of checklist" />
      {nextDocument && onContinue && (
        <Button
          label={`Next: ${nextDocument.title}`}
          variant="secondary"
          disabled={!completedAt && requiredCount > 0}
          onPress={() => onContinue(document, nextDocument)}
        />
      )}
      <ResetButton
        document={document}
        label="Reset section"
        icon="refresh"
        disabled={!startedAt}
        prompt={{
          title: `Reset ${document.title}?`,
          message: 'Every item in this section is unchecked.',
          label: 'Reset',
        }}
      />
    </>
  );
}
