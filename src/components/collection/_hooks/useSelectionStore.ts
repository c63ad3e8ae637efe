import { create } from "zustand";

interface SelectionState {
  isSelecting: boolean;
  selectedIds: ReadonlySet<string>;
}

export const useSelectionStore = create<SelectionState>(() => ({
  isSelecting: false,
  selectedIds: new Set(),
}));

/** Enters selection mode with exactly `itemIds` selected. */
export function selectItems(itemIds: Iterable<string>) {
  useSelectionStore.setState({
    isSelecting: true,
    selectedIds: new Set(itemIds),
  });
}

export function toggleItemSelection(itemId: string) {
  const selectedIds = new Set(useSelectionStore.getState().selectedIds);
  if (selectedIds.has(itemId)) selectedIds.delete(itemId);
  else selectedIds.add(itemId);
  useSelectionStore.setState({ selectedIds });
}

export function exitSelection() {
  useSelectionStore.setState(useSelectionStore.getInitialState());
}
