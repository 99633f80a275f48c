import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { RowGroup } from '../../components/RowGroup.js';
import { StatusView } from '../../components/StatusView.js';
import { formatCount } from '../../domain/text/formatNumber.js';
import { useFinishInstall } from '../packages/useFinishInstall.js';
import { SharePackageRow } from './ShareRows.js';

export function InstalledView({ qrhPackage }) {
  const navigation = useNavigation();
  const finishInstall = useFinishInstall();
  const { aircraftType, qrhVersion, documentCount } = qrhPackage;

  function leaveScreen() {
    navigation.goBack();
    finishInstall(qrhPackage);
  }

  return (
    <StatusView
      icon="checkmark-circle-outline"
      tone="success"
      title={`${aircraftType} · QRH ${qrhVersion}`}
      message={`Installed with ${formatCount(documentCount, 'document')}.`}
    >
      <RowGroup>
        <SharePackageRow qrhPackage={qrhPackage} />
      </RowGroup>
      <Button label="Done" onPress={leaveScreen} />
    </StatusView>
  );
}
