import { requireOptionalNativeModule } from 'expo';
import { NativeModules } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createCentral } from './central.js';
import { createPeripheral } from './peripheral.js';
import { hasRuntimePermissions, requestRuntimePermissions } from './permissions.js';

const STATES = {
  PoweredOn: 'on',
  PoweredOff: 'off',
  Unauthorized: 'unauthorized',
  Unsupported: 'unsupported',
};

/** The byte transport for both Bluetooth roles. Its only user is peer/radio/createRadio.js. */
export function createBluetooth(logger) {
  const peripheralModule = requireOptionalNativeModule('BlePeripheral');
  let manager;

  // Creating the manager shows the iOS permission prompt.
  function getManager() {
    manager ??= new BleManager();
    return manager;
  }

  /** Reports the current state and each change. Returns a stop function. */
  function watchState(listener) {
    let subscription = null;
    let isStopped = false;

    hasRuntimePermissions().then((hasPermissions) => {
      if (isStopped) return;
      if (!peripheralModule || !NativeModules.BlePlx) listener('unsupported');
      else if (!hasPermissions) listener('unauthorized');
      else {
        subscription = getManager().onStateChange(
          (state) => listener(STATES[state] ?? 'unknown'),
          true,
        );
      }
    });

    return () => {
      isStopped = true;
      subscription?.remove();
    };
  }

  return {
    requestPermission: requestRuntimePermissions,
    watchState,
    ...createCentral(getManager, logger),
    ...createPeripheral(peripheralModule),
  };
}
