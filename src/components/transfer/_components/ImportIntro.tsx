import { useTranslation } from "react-i18next";
import type { ImportFileError } from "@/lib/transfer";
import { Button, EmptyState, Notice, Screen, Text } from "@/ui";
import { LIMIT_VALUES } from "../_lib/limitValues";

interface Props {
  isLoading: boolean;
  error: ImportFileError | undefined;
  onChooseFile(): void;
}

export function ImportIntro({ isLoading, error, onChooseFile }: Props) {
  const { t } = useTranslation();
  return (
    <Screen title={t("transfer.import.title")}>
      {error && (
        <Notice
          tint="danger"
          message={t(`transfer.errors.${error.code}`, {
            ...LIMIT_VALUES,
            row: error.rowNumber,
          })}
        />
      )}
      <EmptyState
        icon="download-outline"
        title={t("transfer.import.introTitle")}
        message={t("transfer.import.introMessage")}
      >
        <Button
          icon="document-text-outline"
          label={t("transfer.import.chooseFile")}
          busy={isLoading}
          onPress={onChooseFile}
        />
        <Text center variant="caption" color="muted">
          {t("transfer.import.limits", LIMIT_VALUES)}
        </Text>
      </EmptyState>
    </Screen>
  );
}
