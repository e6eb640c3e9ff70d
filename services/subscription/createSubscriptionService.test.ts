import { Linking, Platform } from 'react-native';

import { AppError } from '@/domain/AppError';
import type { FunctionsClient } from '@/services/functions/FunctionsClient';

import { createSubscriptionService } from './createSubscriptionService';
import type { StoreBilling } from './StoreBilling';

const store = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';

function setUp() {
  const submitPurchase = jest.fn(async (_request: unknown) => ({ status: 'active', accessEndsAt: Infinity }));
  const functions = {
    call: async ({ name }: { name: string }, request: unknown) =>
      name === 'submitPurchase' ? submitPurchase(request) : { accountToken: 'account-1' },
  } as FunctionsClient;
  const billing: jest.Mocked<StoreBilling> = {
    getPrice: jest.fn(async (productId) => `price of ${productId}`),
    checkOut: jest.fn().mockResolvedValue({ status: 'purchased', receipt: 'receipt-1' }),
    getCurrentReceipt: jest.fn().mockResolvedValue('receipt-1'),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
  return { submitPurchase, functions, billing, service: createSubscriptionService(functions, billing) };
}

it("returns the store's price of each plan", async () => {
  expect(await setUp().service.getPrices()).toEqual({
    value: 'price of moonread.value.monthly',
    smart: 'price of moonread.smart.monthly',
  });
});

it.each([
  ['startTrial', true],
  ['purchase', false],
] as const)("%s opens the checkout with the account's token", async (method, isTrial) => {
  const { service, billing } = setUp();

  await service[method]('smart');

  expect(billing.checkOut).toHaveBeenCalledWith({
    productId: 'moonread.smart.monthly',
    isTrial,
    accountToken: 'account-1',
  });
});

it("sends the receipt to the server as this platform's, then finishes the purchase", async () => {
  const { service, billing, submitPurchase } = setUp();

  await service.purchase('value');

  expect(submitPurchase).toHaveBeenCalledWith({ store, token: 'receipt-1' });
  expect(billing.finishPurchase).toHaveBeenCalledWith('receipt-1');
});

it('leaves a purchase unfinished if the server has not recorded it', async () => {
  const { service, billing, submitPurchase } = setUp();
  submitPurchase.mockRejectedValue(new AppError('offline', 'No network.'));

  await expect(service.purchase('value')).rejects.toMatchObject({ code: 'offline' });
  expect(billing.finishPurchase).not.toHaveBeenCalled();
});

it.each([
  ['canceled', 'canceled'],
  ['refused', 'purchaseRefused'],
] as const)('rejects a %s checkout with %s', async (status, code) => {
  const { service, billing } = setUp();
  billing.checkOut.mockResolvedValue({ status });

  await expect(service.purchase('value')).rejects.toMatchObject({ code });
});

it('reports a failure of the module as an unavailable store', async () => {
  const { service, billing } = setUp();
  billing.getPrice.mockRejectedValue(new Error('SERVICE_DISCONNECTED'));

  await expect(service.getPrices()).rejects.toMatchObject({ code: 'storeUnavailable' });
});

it('refuses a purchase in a build without the module', () =>
  expect(createSubscriptionService(setUp().functions, null).purchase('value')).rejects.toMatchObject({
    code: 'storeUnavailable',
  }));

it.each([
  ['receipt-1', true],
  [null, false],
])('restores with the current receipt %s to %s', async (receipt, expected) => {
  const { service, billing } = setUp();
  billing.getCurrentReceipt.mockResolvedValue(receipt);

  expect(await service.restore()).toBe(expected);
});

it('emits an event once the server has its receipt', async () => {
  const { service, billing, submitPurchase } = setUp();
  const emittedEvent = new Promise((resolve) => service.onEvent(resolve));

  billing.addListener.mock.calls[0]![1]({ type: 'charged', receipt: 'receipt-2' });

  expect(await emittedEvent).toEqual({ type: 'charged' });
  expect(submitPurchase).toHaveBeenCalledWith({ store, token: 'receipt-2' });
});

it('opens the subscription page of the store that bills', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await setUp().service.manage('googlePlay');

  expect(openUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
});
