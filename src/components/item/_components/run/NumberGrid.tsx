import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { radius, size, themedStyles } from "@/theme";
import { Icon, Text, Touchable } from "@/ui";
import type { RunEntry } from "../../_lib/run";

const MAX_COLUMN_COUNT = 5;
const CELL_SPACING = 3;
const CELL_BASE_WIDTH = 32;
const CHARACTER_WIDTH = 9;

interface Props {
  entries: readonly RunEntry[];
  onToggle(entry: RunEntry): void;
}

/** Checkboxes in equal columns, as many as the longest number allows. */
export function NumberGrid({ entries, onToggle }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(windowWidth);
  const characterCount = Math.max(
    2,
    ...entries.map(({ number }) => number.length),
  );
  const minCellWidth =
    CELL_BASE_WIDTH + characterCount * CHARACTER_WIDTH * fontScale;
  const columnCount = Math.max(
    1,
    Math.min(MAX_COLUMN_COUNT, Math.floor(gridWidth / minCellWidth)),
  );
  return (
    <View
      role="group"
      aria-label={t("item.run.numbers")}
      onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}
      style={styles.grid}
    >
      {entries.map((entry) => (
        <Touchable
          key={entry.number}
          role="checkbox"
          aria-checked={entry.isSelected}
          onPress={() => onToggle(entry)}
          style={[styles.cell, { width: Math.floor(gridWidth / columnCount) }]}
        >
          <View style={[styles.box, entry.isSelected && styles.selected]}>
            {entry.isSelected && (
              <Icon name="checkmark" size={14} color="accent" />
            )}
            <Text
              tabular
              variant="label"
              color={entry.isSelected ? "text" : "muted"}
              numberOfLines={1}
            >
              {entry.number}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tints }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_SPACING },
  cell: { minHeight: size.touch, padding: CELL_SPACING },
  box: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
  },
  selected: { borderColor: colors.brand, backgroundColor: tints.brand.fill },
}));
