import { View } from "react-native";
import { useLanguage } from "@/i18n";
import { themedStyles } from "@/theme";
import { Text } from "@/ui";

const LABELS = { en: "Sample ad", tr: "Örnek reklam" };
const STANDARD_BANNER_HEIGHT = 50;

function PlaceholderBanner() {
  const styles = useStyles();
  const language = useLanguage();
  return (
    <View testID="ad-banner" style={styles.banner}>
      <Text variant="caption" color="muted">
        {LABELS[language]}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    height: STANDARD_BANNER_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.sunken,
  },
}));

export const ads = { Banner: PlaceholderBanner };
