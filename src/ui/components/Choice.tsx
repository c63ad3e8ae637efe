import { View } from "react-native";
import { radius, size, space, themedStyles } from "@/theme";
import { Icon } from "./Icon";
import { Column } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Kind = "radio" | "checkbox" | "switch";

export function ChoiceMark({
  kind,
  checked,
}: {
  kind: Kind;
  checked: boolean;
}) {
  const styles = useStyles();
  if (kind === "switch") {
    return (
      <View style={[styles.track, checked && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    );
  }
  const [on, off] =
    kind === "radio"
      ? (["radio-button-on", "radio-button-off"] as const)
      : (["checkbox", "square-outline"] as const);
  return (
    <Icon
      name={checked ? on : off}
      size={24}
      color={checked ? "brand" : "muted"}
    />
  );
}

interface Props {
  kind: Kind;
  label: string;
  detail?: string;
  checked: boolean;
  disabled?: boolean;
  onChange(checked: boolean): void;
}

/** A whole line that acts as a radio button, a checkbox or a switch. */
export function Choice({
  kind,
  label,
  detail,
  checked,
  disabled,
  onChange,
}: Props) {
  return (
    <Touchable
      role={kind}
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(kind === "radio" || !checked)}
      style={useStyles().line}
    >
      <Column grow gap="none">
        <Text>{label}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      <ChoiceMark kind={kind} checked={checked} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.sm,
  },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.fill },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
  },
}));
