import { blankItem, TYPE_LAYOUTS, type ItemFields } from "@rafta/core/item";
import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useArchive } from "@/hooks/useArchive";
import { useDefaultCurrency, useKept } from "@/hooks/useKept";
import { lastItemTypeSlot } from "@/lib/lastItemType";
import { ItemForm } from "./_components/form/ItemForm";
import { useDraft } from "./_hooks/useDraft";
import { useLocale } from "./_hooks/useLocale";
import { itemDraftsSlot, type ItemDraft } from "./_lib/drafts";
import type { InputName } from "./_lib/formLayout";
import { enterText } from "./_lib/formUpdates";
import {
  createFormValues,
  loadFormValues,
  type FormValues,
} from "./_lib/formValues";
import { createNextValues, listRepeatedInputs } from "./_lib/nextItem";
import { routeParamsSchema } from "./_lib/routeParams";

interface FormSetup {
  draft: ItemDraft;
  focusOrder?: InputName[];
  lookupCode?: string;
}

function createDraft(values: FormValues): ItemDraft {
  return {
    itemId: randomUUID(),
    original: null,
    initialValues: values,
    values,
  };
}

export function NewItemScreen() {
  const { type, status, code, number, duplicate } = routeParamsSchema.parse(
    useLocalSearchParams(),
  );
  const archive = useArchive();
  const locale = useLocale();
  const currency = useDefaultCurrency();
  const [lastType] = useKept(lastItemTypeSlot);
  const source = duplicate ? archive.getItem(duplicate) : undefined;
  const draftHandle = useDraft(
    itemDraftsSlot,
    duplicate ? `/item/new?duplicate=${duplicate}` : "/item/new",
  );

  function createInitialSetup(): FormSetup {
    if (draftHandle.restored) return { draft: draftHandle.restored };
    if (source)
      return { draft: createDraft(loadFormValues(source, locale.language)) };

    const fields = {
      ...blankItem(type ?? lastType, currency),
      status,
      code: code ?? null,
    };
    const blankValues = createFormValues(fields, locale.language);
    const numberField = TYPE_LAYOUTS[fields.type].number;
    const draft = createDraft(
      number && numberField
        ? enterText(blankValues, numberField, number, locale)
        : blankValues,
    );
    return code
      ? { draft, lookupCode: code }
      : { draft, focusOrder: ["title"] };
  }
  const [setup, setSetup] = useState(createInitialSetup);

  function startNextItem(saved: ItemFields, savedValues: FormValues) {
    const values = createNextValues(saved, locale.language);
    setSetup({
      draft: createDraft(values),
      focusOrder: listRepeatedInputs(savedValues, values),
    });
  }

  /** Does nothing if the user has started on the next item, which would be lost. */
  function reopenUndoneItem(draft: ItemDraft) {
    if (!draftHandle.hasStoredDraft()) setSetup({ draft });
  }

  return (
    <ItemForm
      key={setup.draft.itemId}
      {...setup}
      draftHandle={draftHandle}
      sourceId={duplicate}
      onAddNext={startNextItem}
      onUndoAddNext={reopenUndoneItem}
    />
  );
}
