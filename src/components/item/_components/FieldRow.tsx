import { Children, isValidElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Row } from "@/ui";

const MIN_COLUMN_WIDTH = 120;

/** Equal columns that wrap to full width on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const columnStyle = {
    flexBasis: MIN_COLUMN_WIDTH * fontScale,
    flexGrow: 1,
    flexShrink: 1,
  };
  return (
    <Row wrap top gap="md">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={columnStyle}>
            {child}
          </View>
        ))}
    </Row>
  );
}
