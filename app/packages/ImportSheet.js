import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { describeFailure } from '../../components/failureTexts.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Sheet } from '../../components/Sheet.js';
import { InstallRiskList } from '../revisions/InstallRiskList.js';
import { DefectReport } from './DefectReport.js';

export function ImportSheet({
  request: { status, progress, result, failure },
  onRetry,
  onConfirm,
  onCancel,
}) {
  const cancelButton = <Button label="Cancel" variant="secondary" onPress={onCancel} />;

  if (progress !== null) {
    return (
      <Sheet title="Importing package" onClose={onCancel} footer={cancelButton}>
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
        footer={<Button label="Choose another file" onPress={onRetry} />}
      >
        <AppText color="textSecondary">Nothing on this device has changed.</AppText>
        {failure.code === 'invalidPackage' ? (
          <DefectReport failure={failure} />
        ) : (
          <Banner tone="warning" {...describeFailure(failure)} />
        )}
      </Sheet>
    );
  }
  return null;
}
