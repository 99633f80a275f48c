import { useDispatch, useSelector } from 'react-redux';
import { ButtonRow } from '../../components/ButtonRow.js';
import { isHoldoverOfferExpired } from '../../domain/share/holdoverPayload.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { offerAnswered } from '../../store/share/offersSlice.js';
import { acceptDutyOffer, acceptHoldoverOffer } from '../../store/share/offerThunks.js';
import { selectNeedsRoleForOffer } from '../../store/share/shareSelectors.js';

const ACCEPT_THUNKS = { duty: acceptDutyOffer, holdover: acceptHoldoverOffer };

export function OfferButtons({ kind, offer, onAccepted }) {
  const dispatch = useDispatch();
  const now = useCurrentTime(SECOND_MS);
  const needsRole = useSelector(selectNeedsRoleForOffer) && kind === 'duty';
  const isExpired = kind === 'holdover' && isHoldoverOfferExpired(offer, now);

  function handleAccept() {
    dispatch(ACCEPT_THUNKS[kind]());
    onAccepted();
  }

  const buttons = [
    {
      label: isExpired ? 'Dismiss' : 'Decline',
      variant: 'secondary',
      onPress: () => dispatch(offerAnswered(kind)),
    },
    !isExpired && { label: 'Accept', disabled: needsRole, onPress: handleAccept },
  ];
  return <ButtonRow buttons={buttons.filter(Boolean)} />;
}
