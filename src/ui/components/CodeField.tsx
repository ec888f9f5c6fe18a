import type { Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { RADII, SPACING } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { FieldFrame, getFieldBorderColor, type FieldProps } from "./FieldFrame";
import { ThemedText } from "./ThemedText";
import { useInputFocus } from "./useInputFocus";

const DIGIT_COUNT = 6;

interface CodeFieldProps extends FieldProps, Omit<TextInputProps, "style" | "maxLength" | "onFocus" | "onBlur"> {
  readonly value: string;
  readonly onChangeText: (digits: string) => void;
  readonly onComplete?: (digits: string) => void;
  readonly ref?: Ref<TextInput>;
}

/** One invisible input covers the boxes, so that paste, autofill and backspace work as in any field. */
export function CodeField({
  label,
  hideLabel,
  hint,
  error,
  value,
  onChangeText,
  onComplete,
  ...inputProps
}: CodeFieldProps) {
  const { colors, isDark } = useTheme();
  const { isFocused, focusProps } = useInputFocus();
  const activeIndex = isFocused ? Math.min(value.length, DIGIT_COUNT - 1) : undefined;

  function handleChangeText(text: string) {
    const digits = text.normalize("NFKC").replace(/\D/g, "").slice(0, DIGIT_COUNT);
    onChangeText(digits);
    if (digits.length === DIGIT_COUNT && digits !== value) {
      onComplete?.(digits);
    }
  }

  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View style={styles.boxes}>
        {Array.from({ length: DIGIT_COUNT }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              index === activeIndex && styles.activeBox,
              {
                backgroundColor: colors.surface,
                borderColor: getFieldBorderColor(colors, error, index === activeIndex),
              },
            ]}
          >
            <ThemedText variant="title" weight="regular" style={styles.digit}>
              {value[index]}
            </ThemedText>
          </View>
        ))}
        <TextInput
          aria-label={label}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoCorrect={false}
          caretHidden
          keyboardAppearance={isDark ? "dark" : "light"}
          {...inputProps}
          value={value}
          onChangeText={handleChangeText}
          {...focusProps}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: SPACING.small },
  box: {
    flex: 1,
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  activeBox: { borderWidth: 2 },
  digit: { fontSize: 22, lineHeight: 28 },
  // iOS delivers no touches to a view with an opacity below 0.01. The tiny text keeps a tap from putting the caret
  // between two digits.
  input: { opacity: 0.02, color: "transparent", fontSize: 1 },
});
