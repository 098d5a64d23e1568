import { PREMIUM_PRODUCT_ID } from '../domain/freeTier';
import type { Context } from './context';
import { changeSettings } from './settings';

const STORE_TIMEOUT_MS = 20_000;

export type StoreRequest = 'purchase' | 'restore';
export type StoreOutcome = 'unlocked' | 'refused' | 'cancelled' | 'unavailable';

async function answerOf({ purchases }: Context, request: StoreRequest): Promise<StoreOutcome> {
  try {
    if (!purchases || !(await purchases.isAvailable())) return 'unavailable';
    const { productId, purchased, cancelled } = await purchases[request]();
    if (purchased && productId === PREMIUM_PRODUCT_ID) return 'unlocked';
    return cancelled ? 'cancelled' : 'refused';
  } catch {
    return 'unavailable';
  }
}

/** Gives up waiting after 20 seconds, but a purchase that succeeds later still unlocks. */
export function askStore(context: Context, request: StoreRequest): Promise<StoreOutcome> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve('unavailable'), STORE_TIMEOUT_MS);
    answerOf(context, request)
      .then(async outcome => {
        clearTimeout(timer);
        if (outcome === 'unlocked') await changeSettings(context, { isPremium: true });
        resolve(outcome);
      })
      .catch(reject);
  });
}
