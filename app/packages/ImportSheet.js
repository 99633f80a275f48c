import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Sheet } from '../../components/Sheet.js';
import { InstallRiskList } from './InstallRiskList.js';

export function ImportSheet({ importState, onRetry, onConfirm, onCancel }) {
  const cancelButton = <Button label="Cancel" variant="secondary" onPress={onCancel} />;

  switch (importState.status) {
    case 'running':
      return (
        <Sheet title="Importing package" onClose={onCancel} footer={cancelButton}>
          <ProgressBar label="Import progress" fraction={importState.fraction} />
          <AppText color="textSecondary">
            Checking every document · {Math.round(importState.fraction * 100)} %
          </AppText>
        </Sheet>
      );
    case 'confirming':
      return (
        <Sheet
          prompt={{
            title: `Install QRH ${importState.stagedPackage.qrhPackage.qrhVersion}?`,
            children: <InstallRiskList risks={importState.risks} />,
            actions: [{ label: 'Install', onPress: onConfirm }],
            onCancel,
          }}
        />
      );
    case 'failed':
      return (
        <Sheet
          title="Import failed"
          onClose={onCancel}
          footer={<Button label="Choose another file" onPress={onRetry} />}
        >
          <Banner tone="warning" message={importState.errorMessage} />
          <AppText color="textSecondary">Nothing on this device has changed.</AppText>
        </Sheet>
      );
    default:
      return null;
  }
}
