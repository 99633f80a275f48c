import { Button } from '../../components/Button.js';
import { StatusView } from '../../components/StatusView.js';

const CAUSE_TEXTS = {
  stateNewer: 'A newer version of Crosscheck saved it. Update the app to open all of it.',
  storageFailed: 'The storage is not available. Restarting the device may help.',
};

export function UnreadableStateScreen({ failure, onReloadStore }) {
  const causeText = CAUSE_TEXTS[failure.code] ?? 'The last save is damaged.';

  return (
    <StatusView
      icon="alert-circle-outline"
      tone="caution"
      title="Saved data could not be read"
      message={`${causeText} The previous save keeps your handbook; review your checklists, duty and alarms in it.`}
    >
      <Button label="Use the previous save" onPress={() => onReloadStore({ isRecovery: true })} />
      <Button
        label="Try again"
        variant="secondary"
        onPress={() => onReloadStore({ isRecovery: false })}
      />
    </StatusView>
  );
}
