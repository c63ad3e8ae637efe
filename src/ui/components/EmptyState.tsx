import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { space, type TintName } from "@/theme";
import type { IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { Column } from "./Stack";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tint?: TintName;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tint, children }: Props) {
  return (
    <Column gap="sm" style={styles.state}>
      <IconDisc icon={icon} size={88} tint={tint} />
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        center
        style={styles.title}
      >
        {title}
      </Text>
      {message ? (
        <Text variant="small" color="muted" center style={styles.message}>
          {message}
        </Text>
      ) : null}
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

/** For a parent that does not scroll, where large text would be clipped. */
export function ScrollingEmptyState(props: Props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.xl,
  },
  title: { marginTop: space.sm },
  message: { maxWidth: 320 },
  actions: { marginTop: space.md, minWidth: 200, maxWidth: "100%" },
});
