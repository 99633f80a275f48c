import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { SPACING } from '../../constants/layout.js';
import {
  purchaseResultDismissed,
  selectIsPurchaseBusy,
  selectOffer,
  selectPurchaseStatus,
} from '../../store/entitlement/entitlementSlice.js';
import { loadOffer, restorePurchase } from '../../store/entitlement/purchaseThunks.js';
import { OfferButton } from './OfferButton.js';
import { OFFER_MESSAGES, PURCHASE_MESSAGES } from './purchaseMessages.js';

export function OfferCard() {
  const dispatch = useDispatch();
  const offer = useSelector(selectOffer);
  const purchaseStatus = useSelector(selectPurchaseStatus);
  const isBusy = useSelector(selectIsPurchaseBusy);
  const bannerProps = PURCHASE_MESSAGES[purchaseStatus] ?? OFFER_MESSAGES[offer.status];

  useFocusEffect(
    useCallback(() => {
      dispatch(loadOffer());
      return () => dispatch(purchaseResultDismissed());
    }, [dispatch]),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="subheading">Holdover times</AppText>
          <AppText variant="caption" color="textSecondary">
            One-time purchase
          </AppText>
        </View>
        {offer.status === 'available' && <AppText variant="readout">{offer.displayPrice}</AppText>}
      </View>
      {bannerProps && <Banner {...bannerProps} />}
      <View>
        <OfferButton offer={offer} purchaseStatus={purchaseStatus} />
        <Button
          variant="plain"
          label="Restore purchase"
          isBusy={purchaseStatus === 'restoring'}
          disabled={isBusy}
          onPress={() => dispatch(restorePurchase())}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingBottom: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  titles: { maxWidth: '100%' },
});
