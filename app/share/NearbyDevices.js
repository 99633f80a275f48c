import { ActivityIndicator, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { ListRow } from '../../components/ListRow.js';
import { SheetRows } from '../../components/RowGroup.js';
import { SectionLabel } from '../../components/SectionLabel.js';
import { BluetoothBanner } from '../../components/sync/BluetoothBanner.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { selectDeviceName } from '../../store/pairing/pairingSlice.js';
import { selectIsBluetoothBlocked } from '../../store/pairing/radioSlice.js';
import {
  selectIsShareLocked,
  selectOutgoingShare,
  selectRecipients,
  selectRefusal,
} from '../../store/share/shareSelectors.js';
import { sendShare } from '../../store/share/shareThunks.js';
import { OutgoingDutyRow } from './OutgoingDutyRow.js';
import { RecipientRow } from './RecipientRow.js';
import { REFUSAL_TEXTS, SHARE_TEXTS } from './shareTexts.js';

function RecipientList({ kind }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const recipients = useSelector(selectRecipients);

  return (
    <View>
      <SectionLabel>Send to</SectionLabel>
      <SheetRows>
        {recipients.map(({ device, status }) => (
          <RecipientRow
            key={device.id}
            name={device.name}
            status={status}
            onSend={() => dispatch(sendShare(kind, device))}
          />
        ))}
        <ListRow
          title="Looking for nearby devices"
          titleColor="textSecondary"
          subtitle={SHARE_TEXTS[kind].searchHint}
          trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
        />
      </SheetRows>
    </View>
  );
}

export function NearbyDevices({ kind }) {
  const isBluetoothBlocked = useSelector(selectIsBluetoothBlocked);
  const deviceName = useSelector(selectDeviceName);
  const refusal = useSelector(selectRefusal);
  const share = useSelector((state) => selectOutgoingShare(state, kind));
  const isLocked = useSelector((state) => selectIsShareLocked(state, kind));
  if (isLocked) {
    return (
      <Banner
        icon="lock-closed"
        title="This device needs the holdover add-on"
        message="It cannot send or receive a timer until HOT is unlocked. Read the times from the other device."
      />
    );
  }
  if (isBluetoothBlocked) return <BluetoothBanner verb="share" />;

  return (
    <>
      <BluetoothBanner verb="share" />
      {refusal && <Banner title="A share was refused" message={REFUSAL_TEXTS[refusal]} />}
      <Banner
        tone="primary"
        icon="bluetooth"
        title={`Visible as ${deviceName}`}
        message="Keep this open to receive. Nothing changes until you accept."
      />
      {share && kind === 'duty' && <OutgoingDutyRow share={share} />}
      {share ? (
        <RecipientList kind={kind} />
      ) : (
        <AppText color="textSecondary">{SHARE_TEXTS[kind].emptyMessage}</AppText>
      )}
    </>
  );
}
