import "@expo/metro-runtime";
import { Platform } from "react-native";
import type { phoneServices } from "@/services/phone";
import { startApp } from "@/startApp";

// Required and not imported, since each set fails to load on the other's platform.
const deviceServices: typeof phoneServices =
  Platform.OS === "web"
    ? require("./standIns/browser").browserServices
    : require("@/services/phone").phoneServices;

startApp({
  ...deviceServices,
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:4000",
  ads: null,
  billing: null,
});
