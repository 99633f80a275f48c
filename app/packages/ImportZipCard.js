import { ActionCard } from '../../components/ActionCard.js';
import { ImportSheet } from './ImportSheet.js';
import { useFinishInstall } from './useFinishInstall.js';
import { useZipImport } from './useZipImport.js';

export function ImportZipCard() {
  const { request, startImport, confirmImport, cancelImport } = useZipImport(useFinishInstall());

  return (
    <>
      <ActionCard
        icon="folder-open-outline"
        title="Import ZIP"
        subtitle="Use a package on this device"
        onPress={startImport}
      />
      <ImportSheet
        request={request}
        onRetry={startImport}
        onConfirm={confirmImport}
        onCancel={cancelImport}
      />
    </>
  );
}
