import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useArchiveRead } from "@/hooks/useArchive";
import type { Archive } from "@/lib/archive";
import { space } from "@/theme";
import { Button, Notice } from "@/ui";

function hasUnreadableEntries(archive: Archive) {
  return archive.unreadableEntries > 0;
}

export function UnreadableDataNotice() {
  const { t } = useTranslation();
  const hasUnreadableData = useArchiveRead(hasUnreadableEntries);
  const [isDismissed, setIsDismissed] = useState(false);
  if (!hasUnreadableData || isDismissed) return null;
  return (
    <View style={styles.container}>
      <Notice tint="warning" message={t("collection.unreadableData")}>
        <Button
          compact
          kind="secondary"
          label={t("common.hideMessage")}
          onPress={() => setIsDismissed(true)}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: space.lg, paddingTop: space.md },
});
