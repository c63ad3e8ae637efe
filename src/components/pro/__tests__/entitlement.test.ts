import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { openKept } from "@/lib/kept";
import { memoryStorage } from "../../../../test/standIns/memoryStorage";
import {
  entitlementSlot,
  purchasePro,
  restorePurchase,
  verifyEntitlement,
} from "../_lib/entitlement";

const DAY_MS = 86_400_000;
const START_TIME = Date.parse("2026-03-05T12:00:00Z");
let storage, kept, billing, appStore;

const getStatus = () => kept.get(entitlementSlot).status;

function createBillingStub() {
  async function getEntitlement() {
    if (appStore.isOffline) throw new Error("The app store is unreachable.");
    return { isPro: appStore.isPro };
  }
  return {
    getEntitlement,
    restore: getEntitlement,
    async purchasePro() {
      await getEntitlement();
      appStore.isPro = true;
      return "purchased";
    },
  };
}

async function launchApp(time) {
  vi.setSystemTime(time);
  kept = await openKept(storage);
  await verifyEntitlement(billing, kept);
}

beforeEach(async () => {
  storage = memoryStorage();
  appStore = { isPro: false, isOffline: false };
  billing = createBillingStub();
  await launchApp(START_TIME);
});
afterEach(() => vi.useRealTimers());

describe("purchasePro", () => {
  it("persists the entitlement for the next launch", async () => {
    expect(await purchasePro(billing, kept)).toBe("purchased");
    kept = await openKept(storage);
    expect(getStatus()).toBe("pro");
  });

  it("stays free when the purchase is cancelled", async () => {
    billing.purchasePro = async () => "cancelled";
    expect(await purchasePro(billing, kept)).toBe("cancelled");
    expect(getStatus()).toBe("free");
  });

  it("stays free when the app store is unreachable", async () => {
    appStore.isOffline = true;
    expect(await purchasePro(billing, kept)).toBe("unreachable");
    expect(getStatus()).toBe("free");
  });
});

describe("restorePurchase", () => {
  it("restores an existing purchase", async () => {
    appStore.isPro = true;
    expect(await restorePurchase(billing, kept)).toBe("restored");
    expect(getStatus()).toBe("pro");
  });

  it("stays free when there is no purchase", async () => {
    expect(await restorePurchase(billing, kept)).toBe("nothingToRestore");
    expect(getStatus()).toBe("free");
  });

  it("keeps the entitlement when the app store is unreachable", async () => {
    await purchasePro(billing, kept);
    appStore.isOffline = true;
    expect(await restorePurchase(billing, kept)).toBe("unreachable");
    expect(getStatus()).toBe("pro");
  });
});

describe("verifyEntitlement online", () => {
  it("revokes a refunded purchase", async () => {
    await purchasePro(billing, kept);
    appStore.isPro = false;
    await launchApp(START_TIME + 1000);
    expect(getStatus()).toBe("free");
  });

  it("ignores a response that is older than a purchase", async () => {
    let resolveRequest;
    billing.getEntitlement = () =>
      new Promise((resolve) => (resolveRequest = resolve));
    const verification = verifyEntitlement(billing, kept);
    await purchasePro(billing, kept);
    resolveRequest({ isPro: false });
    await verification;
    expect(getStatus()).toBe("pro");
  });
});

describe("verifyEntitlement offline", () => {
  beforeEach(async () => {
    await purchasePro(billing, kept);
    appStore.isOffline = true;
  });

  it("keeps Pro to the end of the seventh day", async () => {
    await launchApp(START_TIME + 7 * DAY_MS);
    expect(getStatus()).toBe("pro");
  });

  it("expires after the seventh day, despite launches in between", async () => {
    await launchApp(START_TIME + 6 * DAY_MS);
    await launchApp(START_TIME + 7 * DAY_MS + 1);
    expect(getStatus()).toBe("expired");
  });

  it("counts the grace period from the latest verification", async () => {
    appStore.isOffline = false;
    await launchApp(START_TIME + 6 * DAY_MS);
    appStore.isOffline = true;
    await launchApp(START_TIME + 12 * DAY_MS);
    expect(getStatus()).toBe("pro");
  });

  it("renews an expired entitlement when the app store responds", async () => {
    await launchApp(START_TIME + 30 * DAY_MS);
    appStore.isOffline = false;
    await verifyEntitlement(billing, kept);
    expect(getStatus()).toBe("pro");
  });

  it("expires when the clock is set a year back", async () => {
    await launchApp(START_TIME - 365 * DAY_MS);
    expect(getStatus()).toBe("expired");
  });
});
