import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { noticeShown } from '../../store/notices/noticeSlice.js';
import {
  selectActivePackageId,
  selectInstalledPackageOfType,
} from '../../store/packages/packagesSlice.js';

/**
 * Returns the function to call after an installation. It shows what an update changed, and asks
 * for an aircraft first when one is needed.
 */
export function useFinishInstall() {
  const navigation = useNavigation();
  const store = useStore();

  return ({ id, aircraftType, qrhVersion }) => {
    const activePackageId = selectActivePackageId(store.getState());
    const { previousQrhVersion } = selectInstalledPackageOfType(store.getState(), aircraftType);
    const isNewType = activePackageId !== id && !previousQrhVersion;

    if (previousQrhVersion) navigation.navigate('WhatChanged', { aircraftType });
    if (isNewType || !activePackageId) navigation.navigate('AircraftPicker', { packageId: id });
    else store.dispatch(noticeShown({ code: 'packageInstalled', qrhVersion }));
  };
}
