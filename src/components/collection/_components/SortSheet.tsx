import { useTranslation } from "react-i18next";
import { useKept } from "@/hooks/useKept";
import { SORT_FIELDS } from "@/lib/archive";
import { Button, Chip, Chips, Choice, Column, Sheet } from "@/ui";
import { sortSlot } from "../_lib/preferences";

const DIRECTIONS = ["ascending", "descending"] as const;

export function SortSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const [sort, setSort] = useKept(sortSlot);
  const currentDirection = sort.descending ? "descending" : "ascending";
  const title = t("collection.sort.title");
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <Column role="radiogroup" aria-label={title} gap="none">
        {SORT_FIELDS.map((field) => (
          <Choice
            key={field}
            kind="radio"
            label={t(`collection.sort.fields.${field}`)}
            checked={field === sort.by}
            onChange={() =>
              setSort({ by: field, descending: field !== "title" })
            }
          />
        ))}
      </Column>
      <Chips role="radiogroup" label={t("collection.sort.direction")}>
        {DIRECTIONS.map((direction) => (
          <Chip
            key={direction}
            icon={direction === "ascending" ? "arrow-up" : "arrow-down"}
            label={t(`collection.sort.${direction}.${sort.by}`)}
            selected={direction === currentDirection}
            onPress={() =>
              setSort({ ...sort, descending: direction === "descending" })
            }
          />
        ))}
      </Chips>
    </Sheet>
  );
}
