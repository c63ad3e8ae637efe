import { Tabs } from "expo-router/js-tabs";
import { dismissSuccessSnack } from "@/ui";
import { TabBar } from "./_components/TabBar";

export function TabsFrame() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({
        // The system back gesture bypasses the header and the tab bar.
        focus() {
          if (route.name === "add") dismissSuccessSnack();
        },
      })}
      tabBar={({ state, navigation }) => (
        <TabBar
          current={state.routes[state.index]?.name}
          onChoose={(name) => {
            dismissSuccessSnack();
            navigation.navigate(name);
          }}
        />
      )}
    />
  );
}
