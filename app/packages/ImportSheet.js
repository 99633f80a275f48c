import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { describeFailure } from '../../components/failureTexts.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { SheetRows } from '../../components/RowGroup.js';
import { Sheet } from '../../components/Sheet.js';
import { ShareTemplateRow } from '../conversion/ShareRows.js';
import { SourceDefectReport } from '../conversion/SourceDefectReport.js';
import { SOURCE_FAILURE_TEXTS } from '../conversion/sourceFailureTexts.js';
import { InstallRiskList } from '../revisions/InstallRiskList.js';
import { DefectReport } from './DefectReport.js';

function FailureReport({ failure }) {
  if (failure.code === 'invalidPackage') return <DefectReport failure={failure} />;
  if (failure.code === 'invalidSource') return <SourceDefectReport failure={failure} />;
  return <Banner tone="warning" {...describeFailure(failure, SOURCE_FAILURE_TEXTS)} />;
}

/** Shows the progress, question or failure of `installation`, a result of useInstallation. */
export function ImportSheet({ installation, onChooseFile }) {
  const { request, confirmInstall: onConfirm, cancelInstall: onCancel } = installation;
  const { status, progress, result, failure } = request;
  const cancelButton = <Button label="Cancel" variant="secondary" onPress={onCancel} />;

  if (progress !== null) {
    return (
      <Sheet title="Importing handbook" onClose={onCancel} footer={cancelButton}>
        <ProgressBar label="Import progress" fraction={progress} />
        <AppText color="textSecondary">
          Checking every document · {Math.round(progress * 100)} %
        </AppText>
      </Sheet>
    );
  }
  if (result) {
    return (
      <Sheet
        prompt={{
          title: `Install QRH ${result.stagedPackage.qrhPackage.qrhVersion}?`,
          children: <InstallRiskList risks={result.risks} />,
          actions: [{ label: 'Install', onPress: onConfirm }],
          onCancel,
        }}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Sheet
        title="Import failed"
        onClose={onCancel}
        footer={onChooseFile && <Button label="Choose another file" onPress={onChooseFile} />}
      >
        <AppText color="textSecondary">Nothing on this device has changed.</AppText>
        <FailureReport failure={failure} />
        {failure.code === 'unsupportedFormat' && (
          <SheetRows>
            <ShareTemplateRow />
          </SheetRows>
        )}
      </Sheet>
    );
  }
  return null;
}
