import { PREMIUM_PRODUCT_ID } from '../../src/domain/freeTier';
import type { DatabaseConnection } from '../../src/ports/databases';
import type { Services } from '../../src/ports/platform';
import type { PurchaseService } from '../../src/ports/purchaseService';

/**
 * Adds a store that sells the unlock for nothing. Its only receipt is `isPremium` in the settings
 * table, which the app sets after a purchase and which a restore reads back.
 */
export function withLocalPurchases<Given extends Services>(services: Given) {
  let connection: DatabaseConnection | undefined;

  const purchases: PurchaseService = {
    isAvailable: async () => true,
    purchase: async () => ({ productId: PREMIUM_PRODUCT_ID, purchased: true }),
    async restore() {
      const rows = await connection?.run('select value from settings where key = ?', ['isPremium']);
      return { productId: PREMIUM_PRODUCT_ID, purchased: rows?.[0]?.value === 'true' };
    },
  };
  const databases: Services['databases'] = {
    ...services.databases,
    open: async name => (connection = await services.databases.open(name)),
  };
  return { ...services, databases, purchases };
}
