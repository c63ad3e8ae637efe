import type { Account } from "@rafta/core/accounts";
import { useEffect } from "react";
import { useAccount } from "@/hooks/useAccount";
import { useApi } from "@/hooks/useApi";
import { useDevice } from "@/hooks/useDevice";
import { showSaveFailure, runWrite } from "@/hooks/write";
import { i18n } from "@/i18n";
import type { Device } from "@/lib/device";
import { openArchiveSlot } from "@/lib/settings";
import {
  copyItems,
  findArchiveOwner,
  listCopyableIds,
  openAccountArchive,
} from "@/lib/sync";
import { ask } from "@/ui";

/** Shows the archive of `account`. Returns false if the user cancels or the copy fails. */
async function switchArchive(device: Device, account: Account) {
  const source = await device.openArchive(device.kept.get(openArchiveSlot));
  const target = await openAccountArchive(device, account);
  if (target === source) return true;

  const itemIds = listCopyableIds(source, target);
  if (itemIds.length > 0) {
    const answer = await ask({
      title: i18n.t("sync.switch.title", { count: itemIds.length }),
      message: i18n.t("sync.switch.message", {
        sourceEmail: findArchiveOwner(device, source)?.email,
        targetEmail: account.email,
      }),
      answers: [
        { value: "keep", label: i18n.t("sync.switch.keep") },
        { value: "copy", label: i18n.t("sync.switch.copy") },
      ],
      cancelLabel: i18n.t("sync.switch.cancel"),
    });
    if (answer === null) return false;
    if (answer === "copy") {
      const isCopied = await runWrite((reportProgress) =>
        copyItems(device, { source, target, itemIds }, reportProgress),
      );
      if (!isCopied) return false;
    }
  }
  await device.kept.set(openArchiveSlot, target.name);
  return true;
}

/** Follows the session rather than the sign-in form, so a restart mid-question asks again. */
export function useAccountArchive() {
  const device = useDevice();
  const { session } = useApi();
  const { account } = useAccount();
  useEffect(() => {
    if (!account) return;
    switchArchive(device, account)
      .then((isSwitched) => (isSwitched ? undefined : session.signOut()))
      .catch(showSaveFailure);
  }, [device, session, account]);
}
