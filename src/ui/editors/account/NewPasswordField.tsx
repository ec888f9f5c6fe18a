import { MIN_PASSWORD_LENGTH } from "../../../app/account/accountValidation";
import { PasswordField } from "../../components/PasswordField";
import type { TextFieldProps } from "../../components/TextField";

export function NewPasswordField(fieldProps: TextFieldProps) {
  return (
    <PasswordField
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      autoComplete="new-password"
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
