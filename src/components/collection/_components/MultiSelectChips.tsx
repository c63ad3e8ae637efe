import { Chip, Chips } from "@/ui";
import { toggleValue } from "../_lib/filters";

interface Props<Value> {
  label: string;
  options: readonly Value[];
  selectedValues: readonly Value[];
  getLabel(value: Value): string;
  onChange(selectedValues: Value[]): void;
}

export function MultiSelectChips<Value extends string>({
  label,
  options,
  selectedValues,
  getLabel,
  onChange,
}: Props<Value>) {
  return (
    <Chips label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={getLabel(option)}
          selected={selectedValues.includes(option)}
          onPress={() => onChange(toggleValue(selectedValues, option))}
        />
      ))}
    </Chips>
  );
}
