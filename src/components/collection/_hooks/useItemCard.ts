import type { Item } from "@rafta/core/records";
import { selectionAsync } from "expo-haptics";
import { router } from "expo-router";
import { useArchive } from "@/hooks/useArchive";
import { runWrite } from "@/hooks/write";
import type { TouchableProps } from "@/ui";
import { toggleItemSelection, useSelectionStore } from "./useSelectionStore";

type PressProps = Pick<
  TouchableProps,
  "role" | "aria-checked" | "onPress" | "onLongPress"
>;

/** The selection state and press handlers that row and grid cards share. */
export function useItemCard({ id }: Item) {
  const archive = useArchive();
  const isSelecting = useSelectionStore((state) => state.isSelecting);
  const isSelected = useSelectionStore((state) => state.selectedIds.has(id));

  function toggleFavorite() {
    void selectionAsync();
    void runWrite(() =>
      archive.updateItems([id], (item) => ({ favorite: !item.favorite })),
    );
  }

  const pressProps: PressProps = isSelecting
    ? {
        role: "checkbox",
        "aria-checked": isSelected,
        onPress: () => toggleItemSelection(id),
      }
    : {
        role: "button",
        onPress: () => router.navigate(`/item/${id}`),
        onLongPress: toggleFavorite,
      };

  return { isSelecting, isSelected, pressProps, toggleFavorite };
}
