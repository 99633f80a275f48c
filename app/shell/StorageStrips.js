import { useDispatch, useSelector } from 'react-redux';
import { StatusStrip } from '../../components/StatusStrip.js';
import {
  damageAcknowledged,
  selectDamagedFeatures,
} from '../../store/persistence/damagedDataSlice.js';
import { selectSaveFailure } from '../../store/persistence/persistenceSlice.js';
import { flushState } from '../../store/persistence/persistenceThunks.js';

/** What to review, for each `feature` of the stored slices. */
export const FEATURE_LABELS = {
  altitude: 'altitude inputs and approaches',
  checklist: 'checklists',
  ftl: 'duties and rest alarms',
  holdover: 'holdover timer and log',
  packages: 'aircraft and QRH version',
  pairing: 'paired device',
  server: 'airline login',
  settings: 'settings',
  share: 'received shares',
  versions: 'version records',
};

// A longer list would take the space of the procedure above the bar.
const MAX_LISTED_FEATURE_COUNT = 3;

const formatFeatures = (features) =>
  features.length > MAX_LISTED_FEATURE_COUNT
    ? 'alarms and every tab'
    : features.map((name) => FEATURE_LABELS[name]).join(', ');

export function StorageStrips() {
  const dispatch = useDispatch();
  const saveFailure = useSelector(selectSaveFailure);
  const damagedFeatures = useSelector(selectDamagedFeatures);
  const remedy =
    saveFailure?.code === 'storageFailed'
      ? 'Free some storage and keep the app open.'
      : 'Keep the app open, and share the error log from SET.';

  return (
    <>
      {damagedFeatures.length > 0 && (
        <StatusStrip
          tone="caution"
          message={`Some saved data could not be read. Review your ${formatFeatures(damagedFeatures)}.`}
          actionLabel="OK"
          onPress={() => dispatch(damageAcknowledged())}
        />
      )}
      {saveFailure && (
        <StatusStrip
          tone="caution"
          message={`Changes are not saved. ${remedy}`}
          actionLabel="Retry"
          onPress={() => dispatch(flushState())}
        />
      )}
    </>
  );
}
