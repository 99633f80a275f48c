import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { isSeasonOutOfDate, loadGuidelines } from '../../domain/holdover/guidelines.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import packageManifest from '../../package.json' with { type: 'json' };
import { selectHandbookRecords } from '../../store/versions/versionSelectors.js';

const APP_RECORD = {
  id: 'app',
  name: 'Crosscheck',
  installed: packageManifest.version,
  icon: 'checkmark-done-outline',
};

function createHoldoverRecord(now) {
  const guidelines = ['FAA', 'TC'].map((authority) => loadGuidelines(authority));
  return {
    id: 'holdover',
    name: 'Holdover tables',
    installed: guidelines.map(({ authority, season }) => `${authority} ${season}`).join(', '),
    status: guidelines.some(({ season }) => isSeasonOutOfDate(season, now)) ? 'seasonEnded' : null,
    icon: 'snow-outline',
  };
}

/** The read-only rows for the app, its handbooks and its holdover tables. */
export function useBuiltInRecords() {
  const now = useCurrentTime(MINUTE_MS);
  const handbookRecords = useSelector((state) => selectHandbookRecords(state, now));

  return useMemo(
    () =>
      [
        APP_RECORD,
        ...handbookRecords.map((record) => ({
          ...record,
          name: `${record.aircraftType} handbook`,
          icon: 'book-outline',
          screenName: record.latestVersion ? 'Server' : 'Packages',
        })),
        createHoldoverRecord(now),
      ].map((record) => ({ ...record, syncMode: 'builtIn', archived: false })),
    [handbookRecords, now],
  );
}
