import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { SPACING } from '../../constants/layout.js';
import { isHoldoverOfferExpired } from '../../domain/share/holdoverPayload.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { acceptDutyOffer, acceptHoldoverOffer } from '../../store/share/offerThunks.js';
import { offerAnswered } from '../../store/share/shareSlice.js';

// The buttons appear where the device list was, so a tap meant for a device must not answer.
const ENABLE_DELAY_MS = 800;

const ACCEPT_THUNKS = { duty: acceptDutyOffer, holdover: acceptHoldoverOffer };

export function OfferButtons({ kind, offer, onAccepted }) {
  const dispatch = useDispatch();
  const now = useCurrentTime(SECOND_MS);
  const [isEnabled, setIsEnabled] = useState(false);
  const isExpired = kind === 'holdover' && isHoldoverOfferExpired(offer, now);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function handleAccept() {
    dispatch(ACCEPT_THUNKS[kind]());
    onAccepted();
  }

  return (
    <View style={styles.row}>
      <Button
        label={isExpired ? 'Dismiss' : 'Decline'}
        variant="secondary"
        disabled={!isEnabled}
        onPress={() => dispatch(offerAnswered(kind))}
        style={styles.button}
      />
      {!isExpired && (
        <Button label="Accept" disabled={!isEnabled} onPress={handleAccept} style={styles.button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
