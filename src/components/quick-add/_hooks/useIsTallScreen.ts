import { useWindowDimensions } from "react-native";

/** Below this window height, the Add tab needs small tiles to fit without scrolling. */
const MIN_TALL_HEIGHT = 760;

export function useIsTallScreen(): boolean {
  return useWindowDimensions().height >= MIN_TALL_HEIGHT;
}
