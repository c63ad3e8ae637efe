import { radius, space, themedStyles } from "@/theme";
import { Column, Icon, Text, Touchable, type IconName } from "@/ui";
import { useIsTallScreen } from "../_hooks/useIsTallScreen";

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  isPrimary?: boolean;
  onPress(): void;
}

export function MethodTile({ icon, label, detail, isPrimary, onPress }: Props) {
  const styles = useStyles();
  const isTallScreen = useIsTallScreen();
  const textColor = isPrimary ? "onFill" : "text";
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      onPress={onPress}
      style={[
        styles.tile,
        isTallScreen && styles.tallTile,
        isPrimary ? styles.primary : styles.secondary,
      ]}
    >
      <Icon
        name={icon}
        size={isPrimary ? 40 : 24}
        color={isPrimary ? "onFill" : "brand"}
      />
      <Column gap="none" style={styles.text}>
        <Text variant={isPrimary ? "title" : "strong"} color={textColor}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" color={textColor}>
            {detail}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  tile: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    justifyContent: "center",
    gap: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.card,
    boxShadow: shadow,
  },
  tallTile: { paddingVertical: space.xl },
  primary: { backgroundColor: colors.fill },
  secondary: { flex: 1, backgroundColor: colors.card },
  text: { flexShrink: 1 },
}));
