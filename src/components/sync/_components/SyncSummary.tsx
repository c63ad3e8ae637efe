import { useTranslation } from "react-i18next";
import { Column, IconDisc, Row, Text } from "@/ui";
import { useSyncDescription } from "../_hooks/useSyncDescription";

const STATUS_ICONS = {
  syncing: { icon: "sync", tint: "info" },
  incomplete: { icon: "cloud-upload-outline", tint: "warning" },
  complete: { icon: "cloud-done-outline", tint: "success" },
} as const;

export function SyncSummary() {
  const { t } = useTranslation();
  const description = useSyncDescription();
  if (!description) return null;
  const { status, details } = description;
  return (
    <Row top gap="md">
      <IconDisc size={44} {...STATUS_ICONS[status]} />
      <Column grow gap="none">
        <Text role="status" variant="strong">
          {t(`sync.status.${status}`)}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="small" color="muted">
            {detail}
          </Text>
        ))}
      </Column>
    </Row>
  );
}
