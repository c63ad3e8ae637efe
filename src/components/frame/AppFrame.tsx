import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { Stack } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ArchiveContext } from "@/hooks/useArchive";
import { DeviceContext } from "@/hooks/useDevice";
import { createQueries } from "@/lib/query";
import { useServices } from "@/services/context";
import { useTheme } from "@/theme";
import { DialogHost } from "@/ui";
import { Runners } from "./_components/Runners";
import { useFontsSettled } from "./_hooks/useFontsSettled";
import { useOpenDevice } from "./_hooks/useOpenDevice";

export function AppFrame() {
  const { storage } = useServices();
  const { colors } = useTheme();
  const [queries] = useState(() => createQueries(storage));
  const opened = useOpenDevice();
  const ready = useFontsSettled() && opened !== undefined;

  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PersistQueryClientProvider {...queries}>
          <DeviceContext value={opened.device}>
            <ArchiveContext value={opened.archive}>
              <StatusBar style="light" />
              <Stack
                screenOptions={{
                  headerShown: false,
                  contentStyle: { backgroundColor: colors.page },
                }}
              />
              <Runners />
              <DialogHost />
            </ArchiveContext>
          </DeviceContext>
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
