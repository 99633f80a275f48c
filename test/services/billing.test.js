import { requireOptionalNativeModule } from 'expo';
import { createBilling } from '../../services/billing.js';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

test('is unavailable without the native module', () => {
  requireOptionalNativeModule.mockReturnValue(null);

  expect(createBilling().isAvailable).toBe(false);
});

test.each(['getProduct', 'purchaseProduct', 'getLatestPurchase', 'finishPurchase'])(
  '%s forwards its id to the native module and returns the result',
  async (methodName) => {
    requireOptionalNativeModule.mockReturnValue({ [methodName]: async (id) => ({ id }) });

    expect(await createBilling()[methodName]('1000')).toEqual({ id: '1000' });
  },
);

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  requireOptionalNativeModule.mockReturnValue({ addListener: () => ({ remove }) });

  const unsubscribe = createBilling().subscribeToPurchases(jest.fn());
  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
