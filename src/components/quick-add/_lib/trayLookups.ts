import type { ItemType } from "@rafta/core/item";
import type { LookupResult } from "@rafta/core/lookup";
import type { Kept } from "@/lib/kept";
import { changeRow, TRAY, type TrayRow } from "./tray";

const AT_ONCE = 4;

type LookUp = (code: string, type: ItemType) => Promise<LookupResult | null>;

/** Looks up each row that enters the tray, until stopped. */
export function startTrayLookups(
  kept: Kept,
  lookUp: LookUp,
  onStorageFailure: () => void,
) {
  const asking = new Set<string>();
  const dueAgain = new Set<string>();
  let isStopped = false;

  async function ask({ id, code, type }: TrayRow) {
    asking.add(id);
    dueAgain.delete(id);
    const answer = await lookUp(code, type).then(
      (result) => result ?? ("unknown" as const),
      () => "unreachable" as const,
    );
    asking.delete(id);
    if (isStopped) return;
    // One failure shows that the rest of a retry would fail too.
    if (answer === "unreachable") dueAgain.clear();
    // A comic's add-on may have been read meanwhile, which makes it another code.
    const row = kept.get(TRAY).find((held) => held.id === id);
    if (row?.code === code && row.answer !== answer) {
      changeRow(kept, id, { answer }).catch(onStorageFailure);
    } else askNext();
  }

  function askNext() {
    // The newest first: that is the one on the screen.
    for (const row of [...kept.get(TRAY)].reverse()) {
      if (asking.size >= AT_ONCE) return;
      const isDue = row.answer === "waiting" || dueAgain.has(row.id);
      if (isDue && !asking.has(row.id)) void ask(row);
    }
  }

  function retry() {
    for (const { id, answer } of kept.get(TRAY)) {
      if (answer === "unreachable" && !asking.has(id)) dueAgain.add(id);
    }
    askNext();
  }

  const unsubscribe = kept.subscribe(askNext);
  retry();
  return {
    retry,
    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}
