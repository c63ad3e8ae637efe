import { useEffect } from "react";
import { useDevice } from "@/hooks/useDevice";
import { showSaveFailure } from "@/hooks/write";
import { onForeground, onNetworkReturn } from "@/lib/lifecycle";
import { useServices } from "@/services/context";
import { verifyEntitlement } from "./_lib/entitlement";

/** Verifies the entitlement on launch, on foreground and on reconnect. */
export function ProRunner() {
  const { billing } = useServices();
  const { kept } = useDevice();

  useEffect(() => {
    if (!billing) return;
    const runVerification = () =>
      void verifyEntitlement(billing, kept).catch(showSaveFailure);
    runVerification();
    const unsubscribeForeground = onForeground(runVerification);
    const unsubscribeNetwork = onNetworkReturn(runVerification);
    return () => {
      unsubscribeForeground();
      unsubscribeNetwork();
    };
  }, [billing, kept]);

  return null;
}
