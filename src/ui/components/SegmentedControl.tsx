import { View } from "react-native";
import { radius, size, space, themedStyles } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TEXT_COLORS = {
  card: { selected: "onFill", unselected: "text" },
  header: { selected: "fill", unselected: "onFill" },
} as const;

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  /** The background that the control is drawn on. */
  surface?: keyof typeof TEXT_COLORS;
  getLabel(option: Value): string;
  getIcon?(option: Value): IconName;
  onChange(value: Value): void;
}

/** Radio buttons that stay on one row. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  surface = "card",
  getLabel,
  getIcon,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, styles[`${surface}Track`]]}
    >
      {options.map((option) => {
        const isSelected = option === value;
        const color =
          TEXT_COLORS[surface][isSelected ? "selected" : "unselected"];
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[
              styles.segment,
              !getIcon && styles.textOnly,
              isSelected && styles[`${surface}Selected`],
            ]}
          >
            {getIcon && (
              <Icon
                name={getIcon(option)}
                size={18}
                color={isSelected ? color : "muted"}
              />
            )}
            <Text
              center
              variant={getIcon ? "caption" : "label"}
              color={color}
              maxFontSizeMultiplier={getIcon ? 1.2 : 1.4}
            >
              {getLabel(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { flexDirection: "row", padding: 2, borderRadius: radius.tile },
  cardTrack: { backgroundColor: colors.sunken },
  headerTrack: { backgroundColor: colors.shadow },
  segment: {
    minWidth: 50,
    minHeight: size.touch,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: space.xs + 2,
    borderRadius: radius.cover,
  },
  textOnly: { flexBasis: 0, justifyContent: "center" },
  cardSelected: { backgroundColor: colors.fill },
  headerSelected: { backgroundColor: colors.onFill },
}));
