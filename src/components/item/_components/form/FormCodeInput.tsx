import { readCode } from "@rafta/core/codes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ScannerSheet } from "@/components/scanner";
import { IconButton, TextField } from "@/ui";
import { useFormValue } from "../../_hooks/useItemForm";
import { useTextInputProps } from "../../_hooks/useTextInputProps";

const EAN_13_LENGTH = 13;

/** Calls `onLookUp` after a scan or Enter. */
export function FormCodeInput({ onLookUp }: { onLookUp(code: string): void }) {
  const { t } = useTranslation();
  const [type] = useFormValue("type");
  const inputProps = useTextInputProps("code");
  const [isScanning, setIsScanning] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const { kind, code } = readCode(inputProps.value);
  const mayBeIncomplete = isFocused && code.length < EAN_13_LENGTH;

  function openScanner() {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function handleScan(scannedCode: string) {
    setIsScanning(false);
    inputProps.onChangeText(scannedCode);
    onLookUp(scannedCode);
  }

  return (
    <>
      <TextField
        {...inputProps}
        placeholder={t("item.form.codePlaceholder")}
        warning={
          kind === "invalid" && !mayBeIncomplete
            ? t("item.form.checksumWarning")
            : undefined
        }
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={() => code !== "" && onLookUp(code)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        end={
          <IconButton
            icon="barcode-outline"
            color="brand"
            label={t("item.form.scanCode")}
            onPress={openScanner}
          />
        }
      />
      {isScanning && (
        <ScannerSheet
          type={type}
          onScan={handleScan}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
