import { useKept } from "@/hooks/useKept";
import { useServices } from "@/services/context";
import { entitlementSlot } from "./_lib/entitlement";

/** The last child of a list screen. Renders nothing for a Pro user, or in a build with no ad provider. */
export function AdBanner() {
  const { ads } = useServices();
  const [{ status }] = useKept(entitlementSlot);
  return ads && status !== "pro" ? <ads.Banner /> : null;
}
