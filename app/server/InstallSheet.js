import { Button } from '../../components/Button.js';
import { Sheet } from '../../components/Sheet.js';
import { InstallRiskList } from '../packages/InstallRiskList.js';

export function InstallSheet({ qrhPackage, risks, onConfirm, onClose }) {
  const buttons = (
    <>
      <Button label="Install now" onPress={onConfirm} />
      <Button label="Later" variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <Sheet title={`Install QRH ${qrhPackage.qrhVersion}?`} onClose={onClose} footer={buttons}>
      <InstallRiskList risks={risks} />
    </Sheet>
  );
}
