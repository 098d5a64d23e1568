import { PREMIUM_PRODUCT_ID } from '../../../src/domain/freeTier';
import type { PurchaseResult, PurchaseService } from '../../../src/ports/purchaseService';
import { controls } from '../controls';

const PAST_THE_TIMEOUT_MS = 30_000;

/** Puts the dev panel's choice of answer in front of `store`. */
export function controlledStore(store: PurchaseService): PurchaseService {
  const answer = async (request: 'purchase' | 'restore'): Promise<PurchaseResult> => {
    const choice = controls.store;
    if (choice === 'is slow')
      await new Promise(resolve => setTimeout(resolve, PAST_THE_TIMEOUT_MS));
    if (choice === 'is slow' || choice === 'succeeds') return store[request]();
    return {
      productId: PREMIUM_PRODUCT_ID,
      purchased: false,
      cancelled: choice === 'is cancelled',
    };
  };
  return {
    isAvailable: async () => navigator.onLine && controls.store !== 'is unavailable',
    purchase: () => answer('purchase'),
    restore: () => answer('restore'),
  };
}
