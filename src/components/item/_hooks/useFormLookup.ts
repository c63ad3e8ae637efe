import { isSeriesCode, readCode } from "@rafta/core/codes";
import type { ItemFields, ItemType } from "@rafta/core/item";
import type { LookupResult } from "@rafta/core/lookup";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { useArchive } from "@/hooks/useArchive";
import { useDevice } from "@/hooks/useDevice";
import { useLookup } from "@/hooks/useLookup";
import { inferFromShelf } from "@/lib/inference";
import { showSnack } from "@/ui";
import { appendPhoto, removePhoto } from "../_lib/photoUpdates";
import {
  applyLookupResult,
  clearLookupResult,
  prefillFields,
} from "../_lib/prefill";
import { useFormValue, useItemForm } from "./useItemForm";
import { useLocale } from "./useLocale";

export type FormLookup = ReturnType<typeof useFormLookup>;

/** Whether `code` identifies a comic's series but not its issue. */
function isComicSeriesCode(code: string | null, type: ItemType): boolean {
  return code !== null && type === "comic" && isSeriesCode(code, type);
}

/** Looks up `initialCode`, and later each code passed to `lookUpCode`, and prefills the form. */
export function useFormLookup(initialCode: string | null) {
  const archive = useArchive();
  const { photos } = useDevice();
  const { language, t } = useLocale();
  const { form, updateValues } = useItemForm();
  const [type] = useFormValue("type");
  const [code, setCode] = useState(initialCode);
  const { status, result } = useLookup(code, type);
  const coverIdRef = useRef<string>(undefined);

  function isIssueMissing(): boolean {
    const values = form.getValues();
    return isComicSeriesCode(code, values.type) && values.issueNumber === "";
  }

  const applyResult = useEffectEvent(
    (matchedCode: string, match: LookupResult) => {
      updateValues((values) =>
        applyLookupResult(values, matchedCode, match, language),
      );
    },
  );
  const addCover = useEffectEvent(
    async (coverUrl: string, signal: AbortSignal) => {
      if (form.getValues("photoIds").length > 0) return;
      try {
        const cover = await photos.add(coverUrl);
        if (signal.aborted) return;
        coverIdRef.current = cover.id;
        updateValues((values) => appendPhoto(values, cover));
      } catch {
        if (!signal.aborted)
          showSnack({ message: t("item.lookup.coverFailed") });
      }
    },
  );
  useEffect(() => {
    if (!code || !result) return;
    const controller = new AbortController();
    applyResult(code, result);
    if (result.coverUrl) void addCover(result.coverUrl, controller.signal);
    return () => controller.abort();
  }, [code, result]);

  const focusMissingIssue = useEffectEvent(() => {
    // Moving the focus would interrupt a user who has started typing.
    const hasTyped = form
      .getValues("enteredFields")
      .some((name) => name !== "code");
    if (isIssueMissing() && !hasTyped) form.setFocus("issueNumber");
  });
  // Depends on `type` because a match may change it, which mounts the input one render later.
  useEffect(() => {
    if (result && type === "comic") focusMissingIssue();
  }, [result, type]);

  const hasNoMatch = status === "notFound" || status === "unreachable";
  const inference = useMemo(
    () =>
      code && hasNoMatch ? inferFromShelf(archive, code, type, language) : null,
    [archive, code, hasNoMatch, language, type],
  );

  function lookUpCode(text: string) {
    const nextCode = readCode(text).code || null;
    if (nextCode === null || nextCode === code) return;
    const coverId = coverIdRef.current;
    if (result) updateValues((values) => clearLookupResult(values, language));
    if (coverId) updateValues((values) => removePhoto(values, coverId));
    setCode(nextCode);
  }

  function acceptSuggestion(fields: Partial<ItemFields>) {
    updateValues((values) => prefillFields(values, fields, language));
    if (isIssueMissing()) form.setFocus("issueNumber");
    else if (form.getValues("title") === "") form.setFocus("title");
  }

  return {
    status,
    inference,
    isSeriesCode: isComicSeriesCode(code, type),
    lookUpCode,
    acceptSuggestion,
  };
}
