import { TextField, type TextFieldProps } from "./TextField";

export function EmailField(fieldProps: Omit<TextFieldProps, "label">) {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      spellCheck={false}
      {...fieldProps}
    />
  );
}
