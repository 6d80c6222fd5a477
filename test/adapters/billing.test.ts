import { Platform } from 'react-native';

import { UNLOCK_PRODUCT_ID } from '../../src/constants/store';
import { createBillingAdapter } from '../../src/platform/native/billingAdapter';

const ONE_MINUTE_MS = 60_000;

let mockStoreModule;

jest.mock('../../specs/NativeStoreBilling', () => ({
  __esModule: true,
  get default() {
    return mockStoreModule;
  },
}));

function createBilling(storeModule) {
  mockStoreModule = storeModule;
  const logger = { logError: jest.fn() };
  return { billing: createBillingAdapter(logger), logger };
}

function createSubscribedBilling() {
  const handlers = new Set();
  const { billing } = createBilling({
    onEntitlementChanged(handler) {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    },
  });
  const statuses = [];
  const unsubscribe = billing.subscribeToStatus(status => statuses.push(status));
  return { statuses, unsubscribe, emitEvent: event => handlers.forEach(handler => handler(event)) };
}

const createStoreError = code => Object.assign(new Error('Store error'), { code });

const resolveAfterOneMinute = value =>
  new Promise(resolve => setTimeout(resolve, ONE_MINUTE_MS, value));

async function awaitWithTimers(request) {
  await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);
  return request;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('getProduct', () => {
  test("resolves the store's price string for the unlock product", async () => {
    const prices = { [UNLOCK_PRODUCT_ID]: '7,99 €' };
    const { billing } = createBilling({ getPrice: async productId => prices[productId] });

    expect(await billing.getProduct()).toEqual({ price: '7,99 €' });
  });

  test.each([
    ['rejects', () => Promise.reject(createStoreError('unavailable'))],
    ['returns an empty price', async () => ''],
    ['times out', () => resolveAfterOneMinute('$7.99')],
  ])('resolves null when the lookup %s', async (_description, getPrice) => {
    const { billing } = createBilling({ getPrice });

    expect(await awaitWithTimers(billing.getProduct())).toBeNull();
  });
});

describe('buy', () => {
  test.each(['owned', 'pending', 'cancelled'])('resolves the status %s', async status => {
    const { billing } = createBilling({ purchaseProduct: async () => status });

    expect(await billing.buy()).toBe(status);
  });

  test.each([
    ['failed', 'failed'],
    ['unavailable', 'unavailable'],
    ['EUNSPECIFIED', 'unavailable'],
  ])('maps the rejection code %s to %s', async (code, expectedStatus) => {
    const { billing } = createBilling({
      purchaseProduct: () => Promise.reject(createStoreError(code)),
    });

    expect(await billing.buy()).toBe(expectedStatus);
  });

  test("logs the store's error", async () => {
    const storeError = createStoreError('failed');
    const { billing, logger } = createBilling({
      purchaseProduct: () => Promise.reject(storeError),
    });

    await billing.buy();

    expect(logger.logError).toHaveBeenCalledWith(expect.any(String), storeError);
  });

  test('maps an unknown status to unavailable', async () => {
    const { billing } = createBilling({ purchaseProduct: async () => 'purchased' });

    expect(await billing.buy()).toBe('unavailable');
  });

  test('does not time out the payment sheet', async () => {
    const { billing } = createBilling({ purchaseProduct: () => resolveAfterOneMinute('owned') });

    expect(await awaitWithTimers(billing.buy())).toBe('owned');
  });

  test('overlapping calls share one purchase', async () => {
    const purchaseProduct = jest.fn().mockResolvedValueOnce('owned').mockResolvedValue('cancelled');
    const { billing } = createBilling({ purchaseProduct });

    expect(await Promise.all([billing.buy(), billing.buy()])).toEqual(['owned', 'owned']);
  });

  test('starts a new purchase after the previous one settles', async () => {
    const purchaseProduct = jest.fn().mockResolvedValueOnce('cancelled').mockResolvedValue('owned');
    const { billing } = createBilling({ purchaseProduct });

    await billing.buy();

    expect(await billing.buy()).toBe('owned');
  });
});

describe('restore', () => {
  test('does not time out on iOS, which may present a sign-in sheet', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { billing } = createBilling({ restorePurchase: () => resolveAfterOneMinute('owned') });

    expect(await awaitWithTimers(billing.restore())).toBe('owned');
  });

  test('times out as unavailable on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { billing } = createBilling({ restorePurchase: () => resolveAfterOneMinute('owned') });

    expect(await awaitWithTimers(billing.restore())).toBe('unavailable');
  });
});

describe('isUnlocked', () => {
  test.each(['owned', 'notOwned', 'revoked'])('resolves the status %s', async status => {
    const { billing } = createBilling({ getEntitlement: async () => status });

    expect(await billing.isUnlocked()).toBe(status);
  });

  test('times out as unavailable', async () => {
    const { billing } = createBilling({ getEntitlement: () => resolveAfterOneMinute('owned') });

    expect(await awaitWithTimers(billing.isUnlocked())).toBe('unavailable');
  });
});

describe('subscribeToStatus', () => {
  test('reports a change to the unlock product', () => {
    const { statuses, emitEvent } = createSubscribedBilling();

    emitEvent({ productId: UNLOCK_PRODUCT_ID, status: 'revoked' });

    expect(statuses).toEqual(['revoked']);
  });

  test.each([
    ['another product', { productId: 'com.nameplate.app.other', status: 'owned' }],
    ['an unknown status', { productId: UNLOCK_PRODUCT_ID, status: 'purchased' }],
  ])('ignores an event with %s', (_description, event) => {
    const { statuses, emitEvent } = createSubscribedBilling();

    emitEvent(event);

    expect(statuses).toEqual([]);
  });

  test('reports nothing after unsubscribing', () => {
    const { statuses, emitEvent, unsubscribe } = createSubscribedBilling();

    unsubscribe();
    emitEvent({ productId: UNLOCK_PRODUCT_ID, status: 'owned' });

    expect(statuses).toEqual([]);
  });
});

describe('without the native module', () => {
  test.each([
    ['getProduct', null],
    ['buy', 'unavailable'],
    ['restore', 'unavailable'],
    ['isUnlocked', 'unavailable'],
  ])('%s resolves %p', async (methodName, expectedResult) => {
    const { billing } = createBilling(null);

    expect(await billing[methodName]()).toBe(expectedResult);
  });

  test('subscribing and unsubscribing do not throw', () => {
    const { billing } = createBilling(null);

    expect(() => billing.subscribeToStatus(jest.fn())()).not.toThrow();
  });
});
