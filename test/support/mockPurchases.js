/** A store whose answers a test sets. */
export function mockPurchases() {
  const store = {
    available: true,
    purchased: true,
    isAvailable: async () => store.available,
    purchase: async () => ({ productId: 'premium_unlock', purchased: store.purchased }),
    restore: () => store.purchase(),
  };
  return store;
}
