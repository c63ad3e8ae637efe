import { Tabs } from "expo-router/js-tabs";
import { TabBar } from "./_components/TabBar";

export function TabsFrame() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          current={state.routes[state.index]?.name}
          onChoose={(name) => navigation.navigate(name)}
        />
      )}
    />
  );
}
