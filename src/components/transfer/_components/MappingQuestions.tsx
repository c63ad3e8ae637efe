import { ITEM_TYPES } from "@rafta/core/item";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TYPE_ICONS } from "@/components/shelf";
import {
  assignField,
  findDuplicateHeaders,
  isDefaultTypeUsed,
  setNotation,
  type Ambiguity,
} from "@/lib/transfer";
import { Card, Chip, Chips, Choice, Text } from "@/ui";
import {
  formatSampleValues,
  getColumnLabel,
  getFieldLabel,
} from "../_lib/labels";
import type { MappingEditorProps } from "../_lib/types";

const NOTATION_OPTIONS = {
  decimalMark: [
    { valueNotation: ".", labelKey: "decimalPoint", example: "1,234.50" },
    { valueNotation: ",", labelKey: "decimalComma", example: "1.234,50" },
  ],
  dateOrder: [
    { valueNotation: "dayFirst", labelKey: "dayFirst", example: "31/12/2024" },
    {
      valueNotation: "monthFirst",
      labelKey: "monthFirst",
      example: "12/31/2024",
    },
  ],
} as const;

function QuestionCard({
  question,
  children,
}: {
  question: string;
  children: ReactNode;
}) {
  return (
    <Card>
      <Text variant="strong">{question}</Text>
      <View role="radiogroup" aria-label={question}>
        {children}
      </View>
    </Card>
  );
}

function TypeQuestion({ table, mapping, onChange }: MappingEditorProps) {
  const { t } = useTranslation();
  const isRequired = useMemo(
    () => isDefaultTypeUsed(table, mapping),
    [table, mapping],
  );
  if (!isRequired) return null;
  const hasTypeColumn = mapping.columns.some(({ field }) => field === "type");
  return (
    <QuestionCard
      question={t(
        `transfer.questions.${hasTypeColumn ? "typeForSomeRows" : "type"}`,
      )}
    >
      <Chips>
        {ITEM_TYPES.map((type) => (
          <Chip
            key={type}
            icon={TYPE_ICONS[type]}
            label={t(`common.types.${type}`)}
            selected={mapping.defaultType === type}
            onPress={() => onChange({ ...mapping, defaultType: type })}
          />
        ))}
      </Chips>
    </QuestionCard>
  );
}

function NotationQuestion({
  table,
  mapping,
  onChange,
  ambiguity: { kind, columnIndex, value },
}: MappingEditorProps & { ambiguity: Ambiguity }) {
  const { t } = useTranslation();
  const column = getColumnLabel(t, table, columnIndex);
  return (
    <QuestionCard question={t(`transfer.questions.${kind}`, { column, value })}>
      {NOTATION_OPTIONS[kind].map(({ valueNotation, labelKey, example }) => (
        <Choice
          key={valueNotation}
          kind="radio"
          label={t(`transfer.questions.${labelKey}`)}
          detail={example}
          checked={
            mapping.columns[columnIndex]?.valueNotation === valueNotation
          }
          onChange={() =>
            onChange(setNotation(mapping, columnIndex, valueNotation))
          }
        />
      ))}
    </QuestionCard>
  );
}

function DuplicateHeaderQuestions({
  table,
  mapping,
  onChange,
}: MappingEditorProps) {
  const { t } = useTranslation();
  const duplicates = useMemo(
    () => findDuplicateHeaders(table, mapping),
    [table, mapping],
  );
  return duplicates.map(({ field, selectedIndex, columnIndexes }) => (
    <QuestionCard
      key={columnIndexes[0]}
      question={t("transfer.questions.duplicateHeader", {
        column: getColumnLabel(t, table, selectedIndex),
        field: getFieldLabel(t, field),
      })}
    >
      {columnIndexes.map((columnIndex) => (
        <Choice
          key={columnIndex}
          kind="radio"
          label={t("transfer.columns.numbered", { number: columnIndex + 1 })}
          detail={formatSampleValues(table, columnIndex)}
          checked={columnIndex === selectedIndex}
          onChange={() => onChange(assignField(mapping, columnIndex, field))}
        />
      ))}
    </QuestionCard>
  ));
}

/** The choices that the file's content cannot settle. */
export function MappingQuestions({
  ambiguities,
  ...editorProps
}: MappingEditorProps & { ambiguities: readonly Ambiguity[] }) {
  return (
    <>
      <TypeQuestion {...editorProps} />
      <DuplicateHeaderQuestions {...editorProps} />
      {ambiguities.map((ambiguity) => (
        <NotationQuestion
          key={ambiguity.columnIndex}
          {...editorProps}
          ambiguity={ambiguity}
        />
      ))}
    </>
  );
}
