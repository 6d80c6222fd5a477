import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { z } from 'zod';

import NativeStoreBilling, { type Spec } from '../../../specs/NativeStoreBilling';
import { UNLOCK_PRODUCT_ID } from '../../constants/store';
import type { Billing, StoreStatus } from '../billing';
import type { Logger } from '../logger';

const LOOKUP_TIMEOUT_MS = 15_000;

const priceSchema = z.string().min(1);
const statusSchema = z.enum(['owned', 'notOwned', 'pending', 'cancelled', 'revoked']);
const failedPaymentSchema = z.object({ code: z.literal('failed') });

function getStoreModule(): Spec {
  if (!NativeStoreBilling) {
    throw new Error('The NativeStoreBilling module is not registered.');
  }
  return NativeStoreBilling;
}

/** For calls that present no sheet. A sheet stays open for as long as the user needs. */
function applyLookupTimeout(lookup: Promise<string>): Promise<string> {
  return pTimeout(lookup, { milliseconds: LOOKUP_TIMEOUT_MS });
}

export function createBillingAdapter(logger: Logger): Billing {
  let activePurchase: Promise<StoreStatus> | null = null;

  async function requestStatus(
    methodName: keyof Billing,
    callStore: (store: Spec) => Promise<string>,
  ): Promise<StoreStatus> {
    try {
      return statusSchema.parse(await callStore(getStoreModule()));
    } catch (error) {
      logger.logError(`Billing.${methodName} failed.`, error);
      return failedPaymentSchema.safeParse(error).success ? 'failed' : 'unavailable';
    }
  }

  return {
    async getProduct() {
      try {
        const price = await applyLookupTimeout(getStoreModule().getPrice(UNLOCK_PRODUCT_ID));
        return { price: priceSchema.parse(price) };
      } catch (error) {
        logger.logError('Billing.getProduct failed.', error);
        return null;
      }
    },

    buy() {
      activePurchase ??= requestStatus('buy', store =>
        store.purchaseProduct(UNLOCK_PRODUCT_ID),
      ).finally(() => {
        activePurchase = null;
      });
      return activePurchase;
    },

    restore: () =>
      requestStatus('restore', store => {
        const request = store.restorePurchase(UNLOCK_PRODUCT_ID);
        // StoreKit may present a sign-in sheet; Play only runs a query.
        return Platform.OS === 'ios' ? request : applyLookupTimeout(request);
      }),

    isUnlocked: () =>
      requestStatus('isUnlocked', store =>
        applyLookupTimeout(store.getEntitlement(UNLOCK_PRODUCT_ID)),
      ),

    subscribeToStatus(listener) {
      const subscription = NativeStoreBilling?.onEntitlementChanged(({ productId, status }) => {
        const parsedStatus = statusSchema.safeParse(status);
        if (!parsedStatus.success) {
          logger.logError('onEntitlementChanged sent an invalid status.', parsedStatus.error);
        } else if (productId === UNLOCK_PRODUCT_ID) {
          listener(parsedStatus.data);
        }
      });
      return () => subscription?.remove();
    },
  };
}
