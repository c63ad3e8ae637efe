export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = {
  control: 6,
  cover: 8,
  tile: 10,
  card: 12,
  sheet: 20,
  pill: 999,
} as const;

export const size = {
  /** The least that a thumb needs. */
  touch: 44,
  chip: 32,
  tabBar: 56,
  /** Content is a centred column no wider than this. */
  column: 640,
} as const;

export const font = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const typeScale = {
  display: { fontFamily: font.bold, fontSize: 30, lineHeight: 38 },
  headline: { fontFamily: font.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: font.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: font.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: font.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: font.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
  },
} as const;
