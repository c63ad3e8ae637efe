import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useArchiveRead } from "@/hooks/useArchive";
import type { Archive } from "@/lib/archive";
import { EXPORT_SCOPES, FILE_FORMATS } from "@/lib/transfer";
import {
  Button,
  Choice,
  EmptyState,
  goBack,
  Screen,
  Section,
  Text,
} from "@/ui";
import { ExportParts } from "./_components/ExportParts";
import { useExport } from "./_hooks/useExport";

function countItemsByScope(archive: Archive) {
  const owned = archive.countItems("owned");
  const wishlist = archive.countItems("wishlist");
  return { all: owned + wishlist, owned, wishlist };
}

export function ExportScreen() {
  const { t } = useTranslation();
  const itemCounts = useArchiveRead(countItemsByScope);
  const { options, changeOptions, parts, sharedIndexes, isBusy, sharePart } =
    useExport();
  const nextPartIndex = parts.findIndex(
    (_, index) => !sharedIndexes.includes(index),
  );
  const hasNextPart = nextPartIndex >= 0;

  if (itemCounts.all === 0) {
    return (
      <Screen title={t("transfer.export.title")}>
        <EmptyState
          icon="share-outline"
          title={t("transfer.export.emptyTitle")}
          message={t("transfer.export.emptyMessage")}
        >
          <Button
            icon="add"
            label={t("transfer.export.addItem")}
            onPress={() => router.dismissTo("/add")}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t("transfer.export.title")}
      footer={
        parts.length > 0 && !hasNextPart ? (
          <Button label={t("common.done")} onPress={goBack} />
        ) : (
          <Button
            icon="share-outline"
            label={
              hasNextPart
                ? t("transfer.export.nextPart", {
                    number: nextPartIndex + 1,
                    count: parts.length,
                  })
                : t("transfer.export.confirm")
            }
            busy={isBusy}
            disabled={itemCounts[options.scope] === 0}
            onPress={() => sharePart(hasNextPart ? nextPartIndex : 0)}
          />
        )
      }
    >
      {parts.length > 0 && (
        <ExportParts
          parts={parts}
          sharedIndexes={sharedIndexes}
          onShare={sharePart}
        />
      )}
      <Section title={t("transfer.export.format")}>
        <View role="radiogroup" aria-label={t("transfer.export.format")}>
          {FILE_FORMATS.map((format) => (
            <Choice
              key={format}
              kind="radio"
              label={t(`transfer.export.formats.${format}`)}
              detail={t(`transfer.export.formatDetails.${format}`)}
              checked={options.format === format}
              disabled={isBusy}
              onChange={() => changeOptions({ format })}
            />
          ))}
        </View>
      </Section>
      <Section title={t("transfer.export.scope")}>
        <View role="radiogroup" aria-label={t("transfer.export.scope")}>
          {EXPORT_SCOPES.map((scope) => (
            <Choice
              key={scope}
              kind="radio"
              label={t(`transfer.export.scopes.${scope}`)}
              detail={t("common.items", { count: itemCounts[scope] })}
              checked={options.scope === scope}
              disabled={isBusy || itemCounts[scope] === 0}
              onChange={() => changeOptions({ scope })}
            />
          ))}
        </View>
      </Section>
      <Text variant="small" color="muted">
        {t("transfer.export.photos")}
      </Text>
    </Screen>
  );
}
