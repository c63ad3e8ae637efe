export type { Palette, TintName } from "./palettes";
export * from "./scale";
export * from "./useTheme";
