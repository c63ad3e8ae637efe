import { distinctTags, splitTags } from "@rafta/core/item";
import { caseless } from "@rafta/core/text";
import { useState, type Ref } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { Chip, Chips, Column, IconButton, TextField } from "@/ui";
import { useUsedValues } from "../../_hooks/useUsedValues";
import { validateTags } from "../../_lib/validateTags";
import { SuggestionChips } from "./SuggestionChips";

const THROUGH_LAST_SEPARATOR = /^.*[,;]\s*/;

interface Props {
  ref?: Ref<TextInput>;
  /** Includes the tag being typed, so saving without pressing Enter keeps it. */
  value: readonly string[];
  onChange(tags: string[]): void;
  error?: string;
  /** Called when Enter is pressed while the input is empty. */
  onSubmitEmpty?(): void;
}

export function TagInput({
  ref,
  value,
  onChange,
  error,
  onSubmitEmpty,
}: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [pendingTag, setPendingTag] = useState<string>();
  const committedTags = value.filter((tag) => tag !== pendingTag);
  const committedKeys = committedTags.map(caseless);
  const suggestions = useUsedValues("tags", text).filter(
    (tag) => !committedKeys.includes(caseless(tag)),
  );

  function updateTags(completedTags: string[], remainingText = "") {
    const committed = distinctTags([...committedTags, ...completedTags]);
    const tags = distinctTags([...committed, ...splitTags(remainingText)]);
    setText(remainingText);
    setPendingTag(tags[committed.length]);
    onChange(tags);
  }

  function handleChangeText(nextText: string) {
    const completedText = THROUGH_LAST_SEPARATOR.exec(nextText)?.[0] ?? "";
    updateTags(splitTags(completedText), nextText.slice(completedText.length));
  }

  const commitText = () => updateTags(splitTags(text));

  return (
    <Column gap="none">
      <TextField
        ref={ref}
        label={t("common.fields.tags")}
        placeholder={t("item.tags.placeholder")}
        value={text}
        error={validateTags(value, t) ?? error}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={text === "" ? onSubmitEmpty : commitText}
        end={
          text !== "" && (
            <IconButton
              icon="add-circle"
              color="brand"
              label={t("item.tags.add")}
              onPress={commitText}
            />
          )
        }
      />
      <SuggestionChips
        icon="add"
        suggestions={suggestions}
        onSelect={(tag) => updateTags([tag])}
      />
      <Chips>
        {committedTags.map((tag) => (
          <Chip
            key={tag}
            tinted
            aria-label={t("item.tags.remove", { tag })}
            label={tag}
            endIcon="close"
            onPress={() => onChange(value.filter((other) => other !== tag))}
          />
        ))}
      </Chips>
    </Column>
  );
}
