import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import type { DatePickerProps } from "@/services/types";
import { font, size, space } from "@/theme";
import { PickerSheet } from "@/ui";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function DatePicker(props: DatePickerProps) {
  const { mode, label, minimum } = props;
  return (
    <PickerSheet {...props}>
      {(value, change) => (
        <input
          type={mode}
          aria-label={label}
          min={
            mode === "date" && minimum
              ? format(minimum, PATTERNS.date)
              : undefined
          }
          defaultValue={format(value, PATTERNS[mode])}
          onChange={({ target }) => {
            const picked = parse(target.value, PATTERNS[mode], value);
            if (isValid(picked)) change(picked);
          }}
          style={{
            height: size.touch,
            paddingInline: space.md,
            font: `16px ${font.regular}`,
            colorScheme: "light dark",
          }}
        />
      )}
    </PickerSheet>
  );
}
