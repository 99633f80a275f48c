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
  dismissPurchaseResult,
  loadProduct,
  restorePurchase,
  selectIsPurchaseBusy,
  selectProductRequest,
  selectPurchaseStatus,
} from '../../store/entitlement/purchaseThunks.js';
import { PurchaseButton } from './PurchaseButton.js';
import { NO_PRICE_MESSAGES, PURCHASE_MESSAGES } from './purchaseMessages.js';

export function PurchaseCard() {
  const dispatch = useDispatch();
  const productRequest = useSelector(selectProductRequest);
  const product = productRequest.result;
  const purchaseStatus = useSelector(selectPurchaseStatus);
  const isBusy = useSelector(selectIsPurchaseBusy);
  const bannerProps =
    PURCHASE_MESSAGES[purchaseStatus] ?? (!product && NO_PRICE_MESSAGES[productRequest.status]);

  useFocusEffect(
    useCallback(() => {
      dispatch(loadProduct());
      return () => dispatch(dismissPurchaseResult());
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
        {product && <AppText variant="readout">{product.displayPrice}</AppText>}
      </View>
      {bannerProps && <Banner {...bannerProps} />}
      <View>
        <PurchaseButton productRequest={productRequest} purchaseStatus={purchaseStatus} />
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
