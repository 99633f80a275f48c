import { useState } from 'react';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { UnsavedChangesPrompt } from '../../components/UnsavedChangesPrompt.js';
import { nameAircraft } from '../../domain/conversion/createDraft.js';
import { stageDraft } from '../../store/conversion/conversionThunks.js';
import { ImportSheet } from '../packages/ImportSheet.js';
import { useInstallation } from '../packages/useInstallation.js';
import { AircraftForm } from './AircraftForm.js';
import { ColumnsForm } from './ColumnsForm.js';
import { InstalledView } from './InstalledView.js';
import { ReviewView } from './ReviewView.js';
import { useAircraftForm } from './useAircraftForm.js';
import { useReview } from './useReview.js';

export function ConversionScreen() {
  const review = useReview();
  const { fileName, draft } = review;
  const aircraftForm = useAircraftForm(review);
  const [chosenRange, setChosenRange] = useState(null);
  const [installedPackage, setInstalledPackage] = useState(null);
  const installation = useInstallation(setInstalledPackage);
  const range = chosenRange ?? draft.ranges.find(({ isDecided }) => !isDecided);

  function mapColumns(keys) {
    review.mapColumns(range, keys);
    setChosenRange(null);
  }

  const installDraft = () =>
    installation.startInstall((options) =>
      stageDraft(nameAircraft(draft, aircraftForm.details), options),
    );

  function getStep() {
    if (installedPackage) {
      return { title: 'Import complete', body: <InstalledView qrhPackage={installedPackage} /> };
    }
    if (!aircraftForm.details) {
      return {
        title: 'Name the aircraft',
        body: <AircraftForm form={aircraftForm.form} fleet={draft.fleet} />,
      };
    }
    if (range) {
      return {
        title: 'Map the columns',
        body: <ColumnsForm key={range.id} range={range} onSubmit={mapColumns} />,
      };
    }
    return {
      title: 'Review import',
      actions: (
        <>
          {review.canUndo && (
            <IconButton icon="arrow-undo-outline" label="Undo" onPress={review.undoChange} />
          )}
          <IconButton
            icon="airplane-outline"
            label="Edit aircraft"
            onPress={aircraftForm.reopenForm}
          />
        </>
      ),
      body: (
        <ReviewView
          draft={draft}
          onChangeRows={review.changeRows}
          onMapColumns={setChosenRange}
          onInstall={installDraft}
        />
      ),
    };
  }

  const { title, actions, body } = getStep();
  return (
    <Screen title={title} subtitle={fileName} actions={actions}>
      {body}
      <ImportSheet installation={installation} />
      <UnsavedChangesPrompt
        hasChanges={!installedPackage && (aircraftForm.form.dirty || review.canUndo)}
      />
    </Screen>
  );
}
