import { MAX_DISPLAY_NAME_LENGTH } from "../../../app/account/accountValidation";
import { TextField, type TextFieldProps } from "../../components/TextField";

export function DisplayNameField(fieldProps: Omit<TextFieldProps, "label">) {
  return (
    <TextField
      label="Name"
      hint="Other members see it beside what you switch."
      characterLimit={MAX_DISPLAY_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
