import { readCode } from "@rafta/core/codes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet } from "@/ui";
import { CodeInput } from "./CodeInput";

interface Props {
  onSubmit(code: string): void;
  onClose(): void;
}

export function TypeCodeSheet({ onSubmit, onClose }: Props) {
  const { t } = useTranslation();
  const [codeText, setCodeText] = useState("");

  function submitCode(text: string) {
    const { code } = readCode(text);
    if (code) onSubmit(code);
  }

  return (
    <Sheet
      title={t("scanner.typeCode")}
      onClose={onClose}
      footer={
        <Button
          label={t("quickAdd.typeCode.lookUp")}
          disabled={codeText.trim() === ""}
          onPress={() => submitCode(codeText)}
        />
      }
    >
      <CodeInput
        hint={t("quickAdd.typeCode.comicHint")}
        value={codeText}
        onChange={setCodeText}
        onSubmit={submitCode}
      />
    </Sheet>
  );
}
