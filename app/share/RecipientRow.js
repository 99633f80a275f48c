import { Icon } from '../../components/Icon.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { DELIVERY_TEXTS } from './shareTexts.js';

const APPEARANCES = {
  unsent: { icon: 'phone-portrait-outline', tone: 'primary', label: 'Send' },
  sending: { icon: 'radio-outline', tone: 'primary', label: 'Sending…' },
  delivered: { icon: 'checkmark-circle', tone: 'success', label: 'Delivered' },
  deliveredPartly: { icon: 'alert-circle', tone: 'caution', label: 'Partly delivered' },
};
const FAILURE_APPEARANCE = { icon: 'alert-circle', tone: 'caution', label: 'Not delivered' };

/** A nearby device with the `status` of the last delivery to it. A press sends again. */
export function RecipientRow({ name, status = 'unsent', onSend }) {
  const { icon, tone, label } = APPEARANCES[status] ?? FAILURE_APPEARANCE;

  return (
    <ListRow
      aria-live="polite"
      leading={<IconTile icon={icon} tone={tone} />}
      title={name}
      titleWeight="medium"
      subtitle={DELIVERY_TEXTS[status]}
      value={label}
      valueColor={tone}
      trailing={status in APPEARANCES ? null : <Icon name="refresh" color="primary" />}
      onPress={status === 'sending' ? undefined : onSend}
    />
  );
}
