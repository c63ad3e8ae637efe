import type { ExpoConfig } from "expo/config";
import appJson from "../app.json";

// The root config's plugin and asset paths are relative, so it cannot be spread here.
const { name, slug, scheme, version } = appJson.expo;

export default {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle: "automatic",
  plugins: [["expo-router", { sitemap: false }]],
  web: { output: "single", favicon: "../assets/icon.png" },
} satisfies ExpoConfig;
