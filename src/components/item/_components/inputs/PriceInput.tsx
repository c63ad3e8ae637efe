import { currencySign } from "@rafta/core/money";
import { StyleSheet } from "react-native";
import { space } from "@/theme";
import { Text, TextField, type TextFieldProps } from "@/ui";

const UNSIGNED_AMOUNT = /^[\d.,\s]*$/;

interface Props extends TextFieldProps {
  value: string;
  currency: string;
}

/** Shows the sign of `currency` unless `value` contains a sign of its own. */
export function PriceInput({ currency, ...props }: Props) {
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      end={
        UNSIGNED_AMOUNT.test(props.value) && (
          <Text color="muted" style={styles.sign}>
            {currencySign(currency)}
          </Text>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ sign: { paddingRight: space.md } });
