import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { create } from "zustand";
import { radius, space } from "@/theme";
import { Button, type ButtonKind } from "../components/Button";
import { Column } from "../components/Stack";
import { Text } from "../components/Text";
import { useTopSheet } from "./openSheets";
import { Overlay } from "./Overlay";

interface Question<Answer> {
  title: string;
  message?: string;
  body?: ReactNode;
  /** The first leads, unless its `kind` says otherwise. */
  answers: readonly { value: Answer; label: string; kind?: ButtonKind }[];
  cancelLabel?: string;
}

const useQuestion = create<
  (Question<unknown> & { settle(index: number | null): void }) | null
>(() => null);

/** Resolves to the chosen answer, or to null when the person backs out. */
export function ask<const Answer>(
  question: Question<Answer>,
): Promise<Answer | null> {
  useQuestion.getState()?.settle(null);
  return new Promise((resolve) => {
    const settle = (index: number | null) => {
      useQuestion.setState(null, true);
      resolve(index === null ? null : (question.answers[index]?.value ?? null));
    };
    useQuestion.setState({ ...question, settle }, true);
  });
}

/** Mounted at the root and in each sheet; the topmost one draws the question. */
export function DialogHost({ sheetId }: { sheetId?: string }) {
  const { t } = useTranslation();
  const question = useQuestion();
  if (useTopSheet() !== sheetId || !question) return null;
  const { title, message, body, answers, cancelLabel, settle } = question;
  return (
    <Overlay
      label={title}
      position="center"
      onClose={() => settle(null)}
      style={styles.dialog}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {message ? (
          <Text variant="small" color="muted">
            {message}
          </Text>
        ) : null}
        {body}
        <Column gap="sm" style={styles.answers}>
          {answers.map(({ label, kind }, index) => (
            <Button
              key={label}
              label={label}
              kind={kind ?? (index ? "secondary" : "primary")}
              onPress={() => settle(index)}
            />
          ))}
          <Button
            kind="quiet"
            label={cancelLabel ?? t("common.cancel")}
            onPress={() => settle(null)}
          />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: 380, marginBottom: space.xl, borderRadius: radius.sheet },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.md },
  answers: { marginTop: space.xs },
});
