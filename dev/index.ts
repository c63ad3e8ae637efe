import "@expo/metro-runtime";
import { Platform } from "react-native";
import type { phoneServices } from "@/services/phone";
import type { Services } from "@/services/types";
import { startApp } from "@/startApp";
import { loadSampleCollection } from "./samples/collection/loadSampleCollection";
import { ads } from "./standIns/ads";
import { createLocalBilling } from "./standIns/billing";

// Required and not imported, since each set fails to load on the other's platform.
const deviceServices: typeof phoneServices =
  Platform.OS === "web"
    ? require("./standIns/browser").browserServices
    : require("@/services/phone").phoneServices;

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:4000";

const services: Services = {
  ...deviceServices,
  apiUrl,
  ads,
  billing: createLocalBilling(deviceServices.storage, apiUrl),
};

const isSampleRequested =
  Platform.OS === "web" && new URLSearchParams(location.search).has("sample");
if (isSampleRequested) {
  void loadSampleCollection(services).then(() => startApp(services));
} else {
  startApp(services);
}
