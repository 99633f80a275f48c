import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { StatusView } from '../../components/StatusView.js';
import { quarantineUnreadableState } from '../../store/persistence/persistenceThunks.js';

export function UnreadableStateScreen({ onReloadStore }) {
  const dispatch = useDispatch();
  const [hasStorageError, setHasStorageError] = useState(false);

  function handleUsePreviousSave() {
    dispatch(quarantineUnreadableState()).then(onReloadStore, () => setHasStorageError(true));
  }

  return (
    <StatusView
      icon="alert-circle-outline"
      tone="caution"
      title="Saved data could not be read"
      message="Nothing has been overwritten. If you continue from the previous save, review your checklists, duty and alarms."
    >
      {hasStorageError && (
        <Banner message="The storage is not available. Restart the device and try again." />
      )}
      <Button label="Try again" onPress={onReloadStore} />
      <Button label="Use the previous save" variant="secondary" onPress={handleUsePreviousSave} />
    </StatusView>
  );
}
