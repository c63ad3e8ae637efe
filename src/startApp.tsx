import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { watchNetwork } from "@/lib/lifecycle";
import { ServicesContext } from "@/services/context";
import type { Services } from "@/services/types";
import { Routes } from "./Routes";

export function startApp(services: Services) {
  void preventAutoHideAsync();
  watchNetwork(services.apiUrl);
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <Routes />
      </ServicesContext>
    );
  });
}
