import { z } from "zod";
import { SORT_FIELDS } from "@/lib/archive";
import { slot } from "@/lib/kept";

export const VIEW_MODES = ["rows", "grid", "series"] as const;
export type ViewMode = (typeof VIEW_MODES)[number];

export const viewModeSlot = slot("collectionView", z.enum(VIEW_MODES), "rows");

export const sortSlot = slot(
  "collectionSort",
  z.object({ by: z.enum(SORT_FIELDS), descending: z.boolean() }),
  { by: "added", descending: true },
);
