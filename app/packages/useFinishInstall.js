import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { noticeShown } from '../../store/notices/noticeSlice.js';
import { selectActivePackageId } from '../../store/packages/packagesSlice.js';

/** Returns the function to call after an installation: it asks for an aircraft when one is needed. */
export function useFinishInstall() {
  const navigation = useNavigation();
  const store = useStore();

  return (qrhPackage) => {
    const isInUse = selectActivePackageId(store.getState()) === qrhPackage.id;
    if (isInUse) store.dispatch(noticeShown({ message: `QRH ${qrhPackage.qrhVersion} installed` }));
    else navigation.navigate('AircraftPicker', { packageId: qrhPackage.id });
  };
}
