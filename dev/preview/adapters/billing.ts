import type { StoreStatus } from '../../../src/platform/billing';
import { createFakeBilling } from '../../../test/fakes/billing';
import { settingsStore, waitWhileStalled } from '../settingsStore';

/** The fake store, answering as the `store` setting says. */
export function createBrowserBilling(isOwned: boolean) {
  const billing = createFakeBilling(isOwned);

  async function requestStatus(sendRequest: () => Promise<StoreStatus>): Promise<StoreStatus> {
    const answer = await waitWhileStalled('store');
    if (answer !== 'normal' && answer !== 'stalled') {
      billing.setNextAnswer(answer);
    }
    return sendRequest();
  }

  return {
    ...billing,
    buy: () => requestStatus(billing.buy),
    restore: () => requestStatus(billing.restore),

    async getProduct() {
      await waitWhileStalled('store');
      return settingsStore.getState().store === 'unavailable' ? null : billing.getProduct();
    },
  };
}
