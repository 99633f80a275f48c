import { useNavigation } from '@react-navigation/native';
import { ActionCard } from '../../components/ActionCard.js';
import { getFileExtension, isPackageFile } from '../../domain/conversion/fileFormats.js';
import { rethrowAsSourceFailure } from '../../domain/conversion/limits.js';
import { rethrowAs } from '../../domain/failure.js';
import { assertZipSize } from '../../domain/qrh/limits.js';
import { stagePackage } from '../../store/packages/packageThunks.js';
import { readPickedSource } from '../conversion/pickedSource.js';
import { ImportSheet } from './ImportSheet.js';
import { useFinishInstall } from './useFinishInstall.js';
import { useInstallation } from './useInstallation.js';

function readFileBytes({ name, sizeBytes, readBytes }) {
  try {
    assertZipSize(sizeBytes);
  } catch (error) {
    if (getFileExtension(name) === 'zip') throw error;
    rethrowAsSourceFailure(error);
  }
  return readBytes().catch(rethrowAs('fileUnreadable'));
}

export function ImportZipCard() {
  const navigation = useNavigation();
  const installation = useInstallation(useFinishInstall());

  const stagePickedFile =
    (options) =>
    async (dispatch, _getState, { filePicker }) => {
      const file = await filePicker.pickFile().catch(rethrowAs('fileUnreadable'));
      if (!file) return null;
      options.onProgress(0);
      const bytes = await readFileBytes(file);
      if (isPackageFile(file.name, bytes)) {
        return dispatch(stagePackage(bytes, { source: 'zip', ...options }));
      }
      await dispatch(readPickedSource({ name: file.name, bytes }, options));
      navigation.navigate('Conversion');
      return null;
    };
  const importFile = () => installation.startInstall(stagePickedFile);

  return (
    <>
      <ActionCard
        icon="folder-open-outline"
        title="Import ZIP"
        subtitle="Or a Word, Excel or CSV file"
        onPress={importFile}
      />
      <ImportSheet installation={installation} onChooseFile={importFile} />
    </>
  );
}
