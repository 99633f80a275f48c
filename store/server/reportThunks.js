import { listReportedPackages } from '../../domain/server/deviceReport.js';
import packageManifest from '../../package.json' with { type: 'json' };
import { selectInstalledPackages } from '../packages/packagesSlice.js';
import { selectDeviceName } from '../pairing/pairingSlice.js';
import { runRequest } from '../requests/runRequest.js';
import { selectDeviceId } from '../settings/settingsSlice.js';
import { REPORT_KEY } from './serverRequests.js';
import {
  deviceReported,
  selectHasListings,
  selectListings,
  selectPublisher,
} from './serverSlice.js';

/** Tells the airline which revisions this device holds. After a failure, the next check does. */
export const reportDevice =
  () =>
  async (dispatch, getState, { airlineServer }) => {
    const state = getState();
    if (!selectHasListings(state)) return;
    const installedPackages = selectInstalledPackages(state);
    const publisherId = selectPublisher(state).id;

    async function sendReport({ signal }) {
      await airlineServer.saveDeviceReport({
        deviceId: selectDeviceId(state),
        deviceName: selectDeviceName(state),
        appVersion: packageManifest.version,
        packages: listReportedPackages(installedPackages, selectListings(state), publisherId),
      });
      const isStillTrue = selectInstalledPackages(getState()) === installedPackages;
      if (isStillTrue && !signal.aborted) dispatch(deviceReported(Date.now()));
    }

    await dispatch(runRequest(REPORT_KEY, sendReport));
  };
