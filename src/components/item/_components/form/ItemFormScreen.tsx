import type { ItemFields } from "@rafta/core/item";
import { router } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { Button, Row, Screen } from "@/ui";
import type { DraftHandle } from "../../_hooks/useDraft";
import { useFormLookup } from "../../_hooks/useFormLookup";
import { useFormSubmit } from "../../_hooks/useFormSubmit";
import { usePhotoPicker } from "../../_hooks/usePhotoPicker";
import type { ItemDraft } from "../../_lib/drafts";
import type { FormValues } from "../../_lib/formValues";
import { AddRunButton } from "./AddRunButton";
import { BasicsSection } from "./BasicsSection";
import { DetailsSection } from "./DetailsSection";
import { ItemDraftGuard } from "./ItemDraftGuard";
import { LookupStatus } from "./LookupStatus";
import { NotesSection } from "./NotesSection";
import { PhotoSection } from "./PhotoSection";
import { PriceSection } from "./PriceSection";
import { SaveAndAddNextButton } from "./SaveAndAddNextButton";
import { SuggestionCard } from "./SuggestionCard";
import { WishlistNotice } from "./WishlistNotice";

export interface ItemFormScreenProps {
  draft: ItemDraft;
  draftHandle: DraftHandle<ItemDraft>;
  /** A code to look up when the form opens. */
  lookupCode?: string;
  /** The item being duplicated, whose detail screen is below the form. */
  sourceId?: string;
  /** Enables "Save and add next", and is called once that has saved `fields`. */
  onAddNext?(fields: ItemFields, values: FormValues): void;
  /** Called with the submitted form once Undo has reverted "Save and add next". */
  onUndoAddNext?(draft: ItemDraft): void;
}

export function ItemFormScreen({
  draft,
  draftHandle,
  lookupCode,
  sourceId,
  onAddNext,
  onUndoAddNext,
}: ItemFormScreenProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const lookup = useFormLookup(lookupCode ?? null);
  const photoPicker = usePhotoPicker({
    isRestored: draft === draftHandle.restored,
  });
  const { isSubmitting, submitForm } = useFormSubmit(draft, scrollRef);
  const isNew = draft.original === null;
  const isBusy = isSubmitting || photoPicker.pendingCount > 0;

  function saveAndClose() {
    submitForm({
      getMessage: ({ status }) =>
        t(isNew ? `item.form.added.${status}` : "item.form.changesSaved"),
      async onSaved({ itemId }) {
        await draftHandle.close();
        if (isNew && itemId !== sourceId) router.replace(`/item/${itemId}`);
        else router.dismissTo(`/item/${itemId}`);
      },
    });
  }

  function saveAndAddNext() {
    submitForm({
      getMessage: ({ title }) => t("item.form.addedByTitle", { title }),
      onSaved: ({ fields, values }) => onAddNext?.(fields, values),
      onUndone: onUndoAddNext,
    });
  }

  function lookUpCode(code: string) {
    lookup.lookUpCode(code);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      title={t(isNew ? "item.form.newTitle" : "item.form.editTitle")}
      scrollRef={scrollRef}
      actions={
        isNew && (
          <AddRunButton
            initialValues={draft.initialValues}
            draftHandle={draftHandle}
          />
        )
      }
      footer={
        <Row wrap>
          {onAddNext && (
            <SaveAndAddNextButton disabled={isBusy} onPress={saveAndAddNext} />
          )}
          <Button
            grow
            label={t("common.save")}
            disabled={isBusy}
            onPress={saveAndClose}
          />
        </Row>
      }
    >
      <ItemDraftGuard
        draft={draft}
        handle={draftHandle}
        isAddingPhotos={photoPicker.isActive}
      />
      <LookupStatus status={lookup.status} />
      {lookup.inference?.card && (
        <SuggestionCard
          fields={lookup.inference.card}
          onAccept={lookup.acceptSuggestion}
        />
      )}
      {isNew && <WishlistNotice />}
      <PhotoSection picker={photoPicker} />
      <BasicsSection lookup={lookup} />
      <PriceSection />
      <NotesSection />
      <DetailsSection onLookUp={lookUpCode} />
    </Screen>
  );
}
