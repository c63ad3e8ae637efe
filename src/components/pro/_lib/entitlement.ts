import { millisecondsInDay } from "date-fns/constants";
import { z } from "zod";
import { slot, type Kept } from "@/lib/kept";
import type { BillingService } from "@/services/types";

/** How long the last verified status stays valid while the billing service is unreachable. */
export const GRACE_PERIOD_DAYS = 7;

/** The status "expired" is a purchase that was not verified within the grace period. */
export const entitlementSlot = slot(
  "entitlement",
  z.object({
    status: z.enum(["free", "pro", "expired"]),
    verifiedAt: z.number(),
  }),
  { status: "free", verifiedAt: 0 },
);

export type BillingResult =
  "purchased" | "cancelled" | "restored" | "nothingToRestore" | "unreachable";

function saveVerifiedEntitlement(kept: Kept, isPro: boolean) {
  return kept.set(entitlementSlot, {
    status: isPro ? "pro" : "free",
    verifiedAt: Date.now(),
  });
}

/** Compares the absolute difference, so that setting the clock back does not extend Pro indefinitely. */
function isWithinGracePeriod(verifiedAt: number) {
  const elapsedMs = Math.abs(Date.now() - verifiedAt);
  return elapsedMs <= GRACE_PERIOD_DAYS * millisecondsInDay;
}

/** Refreshes the entitlement without user interaction. Rejects only if the storage write fails. */
export async function verifyEntitlement(
  billing: BillingService,
  kept: Kept,
): Promise<void> {
  const previous = kept.get(entitlementSlot);
  const response = await billing.getEntitlement().catch(() => null);
  // A purchase that completed during the request makes `response` stale.
  if (kept.get(entitlementSlot) !== previous) return;

  if (response) {
    await saveVerifiedEntitlement(kept, response.isPro);
  } else if (
    previous.status === "pro" &&
    !isWithinGracePeriod(previous.verifiedAt)
  ) {
    await kept.set(entitlementSlot, { ...previous, status: "expired" });
  }
}

export async function purchasePro(
  billing: BillingService,
  kept: Kept,
): Promise<BillingResult> {
  const result = await billing.purchasePro().catch(() => null);
  if (result === "purchased") await saveVerifiedEntitlement(kept, true);
  return result ?? "unreachable";
}

export async function restorePurchase(
  billing: BillingService,
  kept: Kept,
): Promise<BillingResult> {
  const response = await billing.restore().catch(() => null);
  if (!response) return "unreachable";
  await saveVerifiedEntitlement(kept, response.isPro);
  return response.isPro ? "restored" : "nothingToRestore";
}
