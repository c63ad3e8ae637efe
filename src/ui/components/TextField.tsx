import { useState, type ReactNode, type Ref } from "react";
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";
import { font, radius, size, space, themedStyles, useTheme } from "@/theme";
import { useAnnouncement } from "../useAnnouncement";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Stack";
import { Text } from "./Text";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves the label to screen readers, as in a search box. */
  hideLabel?: boolean;
  /** One line shows under the field: the error, else the warning, else the hint. */
  error?: string;
  warning?: string;
  hint?: string;
  icon?: IconName;
  /** A button or a unit inside the field's right edge. */
  end?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hideLabel,
  error,
  warning,
  hint,
  icon,
  end,
  style,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const problem = error || warning;
  const note = problem || hint;
  useAnnouncement(problem);
  return (
    <Column gap="xs" style={style}>
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={note}
          placeholderTextColor={colors.muted}
          cursorColor={colors.brand}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            props.onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.afterIcon,
            props.multiline && styles.multiline,
          ]}
        />
        {end}
      </View>
      {note ? (
        <Text
          role={problem ? "alert" : undefined}
          variant="caption"
          color={error ? "danger" : warning ? "warning" : "muted"}
        >
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.brand,
    boxShadow: `0 0 0 1px ${colors.brand}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  icon: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    fontFamily: font.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  afterIcon: { paddingLeft: space.sm },
  multiline: {
    minHeight: 96,
    maxHeight: 240,
    paddingVertical: space.md,
    textAlignVertical: "top",
  },
}));
