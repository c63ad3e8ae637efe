import { useWindowDimensions } from "react-native";
import { size, space, typeScale } from "@/theme";
import { Text } from "@/ui";

/** The screen's and the card's padding, on both sides. */
const HORIZONTAL_PADDING = 4 * space.lg;
/** An upper bound on the mean character width of a formatted amount in Inter Bold. */
const CHARACTER_WIDTH_EM = 0.62;

/** Reduces the font size so that `text` fits the card on one line. */
export function TotalValue({ text }: { text: string }) {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, size.column) - HORIZONTAL_PADDING;
  const fontSize = Math.min(
    typeScale.display.fontSize,
    availableWidth / (text.length * CHARACTER_WIDTH_EM * fontScale),
  );
  return (
    <Text
      tabular
      testID="total-value"
      variant="display"
      color="accent"
      style={{ fontSize }}
    >
      {text}
    </Text>
  );
}
