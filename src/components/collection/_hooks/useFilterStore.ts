import { create } from "zustand";
import { NO_FILTERS, type Filters } from "../_lib/filters";

interface FilterState {
  searchText: string;
  filters: Filters;
}

export const useFilterStore = create<FilterState>(() => ({
  searchText: "",
  filters: NO_FILTERS,
}));

export function setSearchText(searchText: string) {
  useFilterStore.setState({ searchText });
}

export function updateFilters(changes: Partial<Filters>) {
  useFilterStore.setState(({ filters }) => ({
    filters: { ...filters, ...changes },
  }));
}

export function clearSearchAndFilters() {
  useFilterStore.setState(useFilterStore.getInitialState());
}
