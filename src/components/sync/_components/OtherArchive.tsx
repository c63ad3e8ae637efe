import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useArchive, useArchiveRead } from "@/hooks/useArchive";
import { useDevice } from "@/hooks/useDevice";
import { runWrite } from "@/hooks/write";
import type { Archive } from "@/lib/archive";
import { copyItems, listCopyableIds, type ArchiveOwner } from "@/lib/sync";
import { Button, Section, Text } from "@/ui";

/** Keeps another account's items reachable, even if that account no longer exists. */
export function OtherArchive({ owner }: { owner: ArchiveOwner }) {
  const { t } = useTranslation();
  const device = useDevice();
  const target = useArchive();
  const [source, setSource] = useState<Archive | null>(null);
  useEffect(() => {
    device
      .openArchive(owner.archiveName)
      .then(setSource, () => setSource(null));
  }, [device, owner.archiveName]);
  const itemIds = useArchiveRead(
    useCallback(
      (archive: Archive) =>
        (source ? listCopyableIds(source, archive) : []).filter(
          (id) => !archive.records.getRecord("item", id),
        ),
      [source],
    ),
  );
  if (!source || itemIds.length === 0) return null;

  const count = itemIds.length;
  return (
    <Section title={t("sync.otherArchive.title")}>
      <Text variant="small" color="muted">
        {t("sync.otherArchive.message", { count, email: owner.email })}
      </Text>
      <Button
        kind="secondary"
        label={t("sync.switch.copy")}
        onPress={() =>
          void runWrite(
            (reportProgress) =>
              copyItems(device, { source, target, itemIds }, reportProgress),
            t("sync.otherArchive.copied", { count }),
          )
        }
      />
    </Section>
  );
}
