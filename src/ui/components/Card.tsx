import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useLanguage } from "@/i18n";
import { radius, space, themedStyles } from "@/theme";
import { Column } from "./Stack";
import { Text } from "./Text";

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().card, style]} />;
}

export function SectionHeading({ title }: { title: string }) {
  // `textTransform` follows the phone's language, not the app's, and so gets the Turkish i wrong.
  const capitals = title.toLocaleUpperCase(useLanguage());
  return (
    <Text
      role="heading"
      aria-level={2}
      aria-label={title}
      variant="overline"
      color="muted"
      style={useStyles().heading}
    >
      {capitals}
    </Text>
  );
}

/** A white card under a small capital heading. */
export function Section({
  title,
  children,
  ...props
}: ViewProps & { title: string; children: ReactNode }) {
  return (
    <Column gap="sm" {...props}>
      <SectionHeading title={title} />
      <Card>{children}</Card>
    </Column>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  heading: { paddingHorizontal: space.xs },
}));
