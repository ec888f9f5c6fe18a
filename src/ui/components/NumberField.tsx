import { StyleSheet } from "react-native";

import { Chip } from "./Chip";
import { TextField, type TextFieldProps } from "./TextField";

interface NumberFieldProps extends Omit<TextFieldProps, "suffix" | "leading"> {
  readonly unit?: string;
  /** Shows the sign button, which stands in for the minus key that the iOS number pad lacks. */
  readonly signed?: boolean;
  readonly integer?: boolean;
}

/** Keeps the text as typed. The form parses it on submit. */
export function NumberField({ unit, signed = true, integer = false, ...fieldProps }: NumberFieldProps) {
  const { label, value, onChangeText, editable } = fieldProps;
  return (
    <TextField
      inputMode={integer ? "numeric" : "decimal"}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
      suffix={unit}
      leading={
        signed && (
          <Chip
            label="+/−"
            textVariant="title"
            aria-label={`Change sign of ${label}`}
            disabled={editable === false}
            onPress={() => onChangeText(toggleSign(value))}
            style={styles.signButton}
          />
        )
      }
    />
  );
}

function toggleSign(text: string): string {
  const trimmedText = text.trim();
  return /^[-−–—]/.test(trimmedText) ? trimmedText.slice(1) : `-${trimmedText.replace(/^\+/, "")}`;
}

const styles = StyleSheet.create({
  signButton: { minWidth: 56 },
});
