import { MAIN_PRICE_FIELDS } from "@rafta/core/item";
import { useTranslation } from "react-i18next";
import {
  ConditionPicker,
  PriceAndCurrencyInput,
  TagInput,
} from "@/components/item";
import { useKept } from "@/hooks/useKept";
import { Button, Sheet } from "@/ui";
import { batchInputSlot, traySlot } from "../_lib/tray";

interface Props {
  currency: string;
  priceError: string | undefined;
  onClose(): void;
}

/** Edits the condition, price and tags that apply to every tray row. */
export function BatchFieldsSheet({ currency, priceError, onClose }: Props) {
  const { t } = useTranslation();
  const [input, setInput] = useKept(batchInputSlot);
  const [rows] = useKept(traySlot);
  const hasOwnedRow = rows.some(({ status }) => status === "owned");
  const priceField = MAIN_PRICE_FIELDS[hasOwnedRow ? "owned" : "wishlist"];
  return (
    <Sheet
      title={t("quickAdd.review.applyToAll")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <ConditionPicker
        value={input.condition}
        onChange={(condition) => setInput({ ...input, condition })}
      />
      <PriceAndCurrencyInput
        label={t(`common.fields.${priceField}`)}
        hint={t("quickAdd.review.priceHint")}
        error={priceError}
        value={{ priceText: input.priceText, currency }}
        onChange={(price) => setInput({ ...input, ...price })}
      />
      <TagInput
        value={input.tags}
        onChange={(tags) => setInput({ ...input, tags })}
      />
    </Sheet>
  );
}
