import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { UnsavedChangesPrompt } from '../../components/UnsavedChangesPrompt.js';
import { nameAircraft } from '../../domain/conversion/createDraft.js';
import { listEditedRows } from '../../domain/conversion/editRows.js';
import { stageDraft } from '../../store/conversion/conversionThunks.js';
import { discardReview, saveReview } from '../../store/conversion/savedReview.js';
import { ImportSheet } from '../packages/ImportSheet.js';
import { useInstallation } from '../packages/useInstallation.js';
import { AircraftForm } from './AircraftForm.js';
import { ColumnsForm } from './ColumnsForm.js';
import { InstalledView } from './InstalledView.js';
import { ReviewView } from './ReviewView.js';
import { useAircraftForm } from './useAircraftForm.js';
import { useReview } from './useReview.js';

export function ConversionScreen() {
  const dispatch = useDispatch();
  const review = useReview();
  const { fileName, draft, mappings, savedReview } = review;
  const aircraftForm = useAircraftForm(review);
  const [chosenRange, setChosenRange] = useState(null);
  const [installedPackage, setInstalledPackage] = useState(null);
  const installation = useInstallation(setInstalledPackage);
  const range = chosenRange ?? draft.ranges.find(({ isDecided }) => !isDecided);

  const { values: aircraftValues, dirty: isFormDirty } = aircraftForm.form;
  const isResumed = savedReview.aircraftValues !== null;
  const hasChanges = isFormDirty || review.canUndo || isResumed;

  useEffect(() => {
    if (!hasChanges) return;
    const editedRows = listEditedRows(draft.rows);
    dispatch(saveReview({ ...savedReview, mappings, aircraftValues, editedRows }));
  }, [dispatch, hasChanges, savedReview, mappings, aircraftValues, draft.rows]);

  async function mapColumns(keys) {
    await review.mapColumns(range, keys);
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
        body: (
          <ColumnsForm
            key={range.id}
            range={range}
            isBusy={review.isMapping}
            onSubmit={mapColumns}
          />
        ),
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
          isResumed={isResumed}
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
        hasChanges={hasChanges && !installedPackage}
        onDiscard={() => dispatch(discardReview())}
      />
    </Screen>
  );
}
