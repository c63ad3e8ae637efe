import { StyleSheet, useColorScheme } from "react-native";
import {
  dark,
  darkTints,
  light,
  lightTints,
  type Palette,
  type Tint,
  type TintName,
} from "./palettes";

export interface Theme {
  colors: Palette;
  tints: Record<TintName, Tint>;
  /** A `boxShadow`. */
  shadow: string;
}

function themeOf(colors: Palette, tints: Theme["tints"]): Theme {
  return { colors, tints, shadow: `0 2px 8px -2px ${colors.shadow}` };
}

const lightTheme = themeOf(light, lightTints);
const darkTheme = themeOf(dark, darkTints);

export function useTheme(): Theme {
  return useColorScheme() === "dark" ? darkTheme : lightTheme;
}

/** Gives a hook for a style sheet that is built once per theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets = new Map<Theme, T>();
  function sheetFor(theme: Theme): T {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
