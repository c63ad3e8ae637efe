import type { BillingService, KeyValueStore } from "@/services/types";

const PURCHASE_KEY = "dev/proPurchase";

/**
 * Grants Pro without payment and records the purchase in `storage`. The
 * simulated app store is reachable only while the server at `apiUrl` responds.
 */
export function createLocalBilling(
  storage: KeyValueStore,
  apiUrl: string,
): BillingService {
  async function assertOnline() {
    await fetch(`${apiUrl}/health`);
  }

  async function getEntitlement() {
    await assertOnline();
    const [purchasedAt] = await storage.read([PURCHASE_KEY]);
    return { isPro: purchasedAt !== null };
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async purchasePro() {
      await assertOnline();
      await storage.write(PURCHASE_KEY, new Date().toISOString());
      return "purchased";
    },
  };
}
