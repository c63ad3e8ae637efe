import { Tabs } from "expo-router/js-tabs";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { TabBar } from "./_components/TabBar";

/** A browser only stacks a tab behind the others, where the keyboard would still reach it. */
function TabPage({ children }: { children: ReactNode }) {
  const behind = !useIsFocused() && Platform.OS === "web";
  return <View style={[styles.page, behind && styles.behind]}>{children}</View>;
}

export function TabsFrame() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      tabBar={({ state, navigation }) => (
        <TabBar
          current={state.routes[state.index]?.name}
          onChoose={(name) => navigation.navigate(name)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  behind: { display: "none" },
});
