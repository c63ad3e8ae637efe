import { StyleSheet } from "react-native";
import { space } from "@/theme";
import { Column, IconDisc, Text, type IconName } from "@/ui";

interface Props {
  icon: IconName;
  heading: string;
  description: string;
}

export function FormIntro({ icon, heading, description }: Props) {
  return (
    <Column gap="sm" style={styles.intro}>
      <IconDisc icon={icon} size={64} />
      <Text center role="heading" aria-level={2} variant="title">
        {heading}
      </Text>
      <Text center variant="small" color="muted" style={styles.description}>
        {description}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: "center", paddingVertical: space.sm },
  description: { maxWidth: 340 },
});
