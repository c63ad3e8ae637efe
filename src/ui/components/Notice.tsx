import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radius, space, useTheme } from "@/theme";
import { useAnnouncement } from "../useAnnouncement";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

const ICONS = {
  info: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
} as const;

interface Props {
  message: string;
  tint?: keyof typeof ICONS;
  icon?: IconName;
  children?: ReactNode;
}

/** A banner in the page, announced when it appears. */
export function Notice({
  message,
  tint = "info",
  icon = ICONS[tint],
  children,
}: Props) {
  const { fill, ink } = useTheme().tints[tint];
  useAnnouncement(message);
  return (
    <Row top style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} tint={tint} />
      <Column grow gap="sm">
        <Text role="alert" variant="small" style={{ color: ink }}>
          {message}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.tile },
});
