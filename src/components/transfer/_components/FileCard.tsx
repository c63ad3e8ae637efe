import { useTranslation } from "react-i18next";
import { Card, Column, IconButton, IconDisc, Row, Text } from "@/ui";

interface Props {
  fileName: string;
  rowCount: number;
  onChangeFile(): void;
}

export function FileCard({ fileName, rowCount, onChangeFile }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <IconDisc icon="document-text-outline" />
        <Column grow gap="none">
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
          <Text variant="small" color="muted">
            {t("transfer.import.rows", { count: rowCount })}
          </Text>
        </Column>
        <IconButton
          icon="folder-open-outline"
          color="accent"
          label={t("transfer.import.changeFile")}
          onPress={onChangeFile}
        />
      </Row>
    </Card>
  );
}
