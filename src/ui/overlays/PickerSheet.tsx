import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../components/Button";
import { Sheet } from "./Sheet";

interface Props<Value> {
  label: string;
  value: Value;
  onPick(value: Value): void;
  onCancel(): void;
  children(value: Value, change: (value: Value) => void): ReactNode;
}

/** Holds a platform picker's value until Done. */
export function PickerSheet<Value>({
  label,
  value,
  onPick,
  onCancel,
  children,
}: Props<Value>) {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(value);
  return (
    <Sheet
      title={label}
      onClose={onCancel}
      footer={
        <Button label={t("common.done")} onPress={() => onPick(picked)} />
      }
    >
      <View style={styles.picker}>{children(picked, setPicked)}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: "center" } });
