/** A pale fill and the ink that reads on it. */
export interface Tint {
  fill: string;
  ink: string;
}

export const light = {
  page: "#F5F5F7",
  card: "#FFFFFF",
  /** Chips, tracks and other quiet fills on a card. */
  sunken: "#F0F1F3",
  hairline: "#E5E7EB",
  outline: "#C9CDD4",
  text: "#1A1A1A",
  muted: "#666666",
  /** For icons and lines. Too light to carry text. */
  brand: "#EA580C",
  /** Orange text. */
  accent: "#C2410C",
  /** Orange behind white text. */
  fill: "#C2410C",
  onFill: "#FFFFFF",
  header: "#C2410C",
  danger: "#B91C1C",
  dangerFill: "#B91C1C",
  success: "#15803D",
  warning: "#92400E",
  star: "#D97706",
  scrim: "rgba(0, 0, 0, 0.55)",
  /** Behind the camera and a full-screen photo. */
  stage: "#000000",
  snackbar: "#111827",
  snackbarAction: "#FDBA74",
  shadow: "rgba(0, 0, 0, 0.08)",
};

export type Palette = typeof light;

export const dark: Palette = {
  ...light,
  page: "#111113",
  card: "#1D1D21",
  sunken: "#2A2A30",
  hairline: "#303036",
  outline: "#4B4B54",
  text: "#F4F4F5",
  muted: "#A8A8B1",
  brand: "#FB923C",
  accent: "#FB923C",
  header: "#7C2D12",
  danger: "#FCA5A5",
  success: "#4ADE80",
  warning: "#FCD34D",
  star: "#FBBF24",
  scrim: "rgba(0, 0, 0, 0.7)",
  snackbar: "#3A3A42",
  shadow: "rgba(0, 0, 0, 0.4)",
};

export const lightTints = {
  neutral: { fill: "#ECEDF0", ink: "#3F4652" },
  brand: { fill: "#FFEDD5", ink: "#9A3412" },
  success: { fill: "#DCFCE7", ink: "#166534" },
  warning: { fill: "#FEF3C7", ink: "#92400E" },
  danger: { fill: "#FEE2E2", ink: "#991B1B" },
  info: { fill: "#DBEAFE", ink: "#1E40AF" },
  comic: { fill: "#FFE8CC", ink: "#9A3412" },
  manga: { fill: "#FCE1EC", ink: "#9D174D" },
  figure: { fill: "#E9E3FD", ink: "#5B21B6" },
  card: { fill: "#D9EAFE", ink: "#1E40AF" },
  model_car: { fill: "#D1F3E8", ink: "#115E59" },
};

export type TintName = keyof typeof lightTints;

export const darkTints: Record<TintName, Tint> = {
  neutral: { fill: "#2F2F36", ink: "#D4D4D8" },
  brand: { fill: "#43220F", ink: "#FDBA74" },
  success: { fill: "#14351F", ink: "#86EFAC" },
  warning: { fill: "#3D2E0C", ink: "#FCD34D" },
  danger: { fill: "#451A1A", ink: "#FCA5A5" },
  info: { fill: "#182B4D", ink: "#93C5FD" },
  comic: { fill: "#43250F", ink: "#FDBA74" },
  manga: { fill: "#451A2E", ink: "#F9A8D4" },
  figure: { fill: "#2E2352", ink: "#C4B5FD" },
  card: { fill: "#182B4D", ink: "#93C5FD" },
  model_car: { fill: "#113733", ink: "#5EEAD4" },
};
