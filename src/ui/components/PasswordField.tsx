import { useState } from "react";

import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

export function PasswordField(fieldProps: Omit<TextFieldProps, "secureTextEntry" | "trailing">) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      spellCheck={false}
      {...fieldProps}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? "visibility_off" : "visibility"}
          label={isRevealed ? "Hide password" : "Show password"}
          tone="secondary"
          size={22}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
