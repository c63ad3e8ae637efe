import { useTranslation } from "react-i18next";
import { useKept } from "@/hooks/useKept";
import { Choice, Column, Sheet, type IconName } from "@/ui";
import { VIEW_MODES, viewModeSlot, type ViewMode } from "../_lib/preferences";

export const VIEW_MODE_ICONS: Record<ViewMode, IconName> = {
  rows: "list",
  grid: "grid-outline",
  series: "albums-outline",
};

export function ViewModeSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const [currentMode, setViewMode] = useKept(viewModeSlot);
  const title = t("collection.view.title");
  return (
    <Sheet title={title} onClose={onClose}>
      <Column role="radiogroup" aria-label={title} gap="xs">
        {VIEW_MODES.map((mode) => (
          <Choice
            key={mode}
            kind="radio"
            label={t(`collection.view.modes.${mode}`)}
            detail={t(`collection.view.details.${mode}`)}
            checked={mode === currentMode}
            onChange={() => {
              onClose();
              setViewMode(mode);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
