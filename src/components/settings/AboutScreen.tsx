import { SOURCE_CREDITS } from "@rafta/core/lookup";
import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, space, themedStyles } from "@/theme";
import {
  Column,
  IconDisc,
  Logo,
  Menu,
  MenuTile,
  openWebPage,
  Row,
  Screen,
  Section,
  Text,
} from "@/ui";

const PRIVACY_TOPICS = [
  { topic: "device", icon: "phone-portrait-outline" },
  { topic: "server", icon: "barcode-outline" },
  { topic: "account", icon: "cloud-outline" },
  { topic: "tracking", icon: "eye-off-outline" },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen title={t("settings.about.title")}>
      <Column gap="xs" style={styles.identity}>
        <View style={styles.appIcon}>
          <Logo size={88} />
        </View>
        <Text variant="headline">Rafta</Text>
        <Text center color="muted">
          {t("settings.about.tagline")}
        </Text>
        <Text variant="caption" color="muted">
          {t("settings.about.version", {
            version: Constants.expoConfig?.version,
          })}
        </Text>
      </Column>
      <Section title={t("settings.about.privacy")}>
        {PRIVACY_TOPICS.map(({ topic, icon }) => (
          <Row top key={topic} gap="md">
            <IconDisc icon={icon} />
            <Text grow variant="small">
              {t(`settings.about.privacyTopics.${topic}`)}
            </Text>
          </Row>
        ))}
      </Section>
      <Menu title={t("settings.about.credits")}>
        {Object.values(SOURCE_CREDITS).map(({ name, url, licence }) => (
          <MenuTile
            key={name}
            icon="open-outline"
            label={name}
            detail={licence}
            onPress={() => openWebPage(url)}
          />
        ))}
      </Menu>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  identity: { alignItems: "center", paddingVertical: space.md },
  appIcon: {
    marginBottom: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.fill,
  },
}));
