import { ITEM_LIMITS, type Condition } from "@rafta/core/item";
import { useState } from "react";
import { ConditionPicker, SuggestingInput } from "@/components/item";
import { setTextField, type BulkTextField } from "../../_lib/itemUpdates";
import { ApplyButton } from "./ApplyButton";

export function ConditionEditor() {
  const [condition, setCondition] = useState<Condition | null>(null);
  return (
    <>
      <ConditionPicker value={condition} onChange={setCondition} />
      <ApplyButton
        update={() => ({ condition })}
        isClearing={condition === null}
      />
    </>
  );
}

export function TextFieldEditor({ field }: { field: BulkTextField }) {
  const [text, setText] = useState("");
  const value = text.trim() || null;
  return (
    <>
      <SuggestingInput
        autoFocus
        field={field}
        maxLength={ITEM_LIMITS.line}
        value={text}
        onChangeText={setText}
      />
      <ApplyButton
        update={(item) => setTextField(item, field, value)}
        skipReason="otherType"
        isClearing={value === null}
      />
    </>
  );
}
