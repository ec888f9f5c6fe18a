import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../theme/metrics";
import { InlineError } from "./InlineError";
import { RaisedButton } from "./RaisedButton";

interface SubmitButtonProps extends Omit<ComponentProps<typeof RaisedButton>, "onPress" | "busy"> {
  readonly form: {
    readonly formError?: string;
    readonly isSubmitting: boolean;
    readonly submit: () => void;
  };
}

/** A form's main button, below the error that belongs to no field. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps) {
  return (
    <View style={styles.container}>
      {form.formError ? <InlineError message={form.formError} /> : null}
      <RaisedButton {...buttonProps} busy={form.isSubmitting} onPress={form.submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gap, marginTop: SPACING.small },
});
