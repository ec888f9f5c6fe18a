import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { MIN_TOUCH_SIZE, RADII, SPACING } from "../theme/metrics";
import { MAX_FONT_SCALE, TEXT_STYLES } from "../theme/typography";
import { useTheme } from "../theme/useTheme";
import { FieldFrame, getFieldBorderColor, type FieldProps } from "./FieldFrame";
import { ThemedText } from "./ThemedText";
import { useInputFocus } from "./useInputFocus";

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "onFocus" | "onBlur"> {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  readonly characterLimit?: number;
  readonly suffix?: string;
  /** A control before the input's border. */
  readonly leading?: ReactNode;
  /** A control inside the input's border. */
  readonly trailing?: ReactNode;
  readonly ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  characterLimit,
  suffix,
  leading,
  trailing,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const { isFocused, focusProps } = useInputFocus();
  const isReadOnly = inputProps.editable === false;
  const boxColors = { backgroundColor: colors.surface, borderColor: getFieldBorderColor(colors, error, isFocused) };

  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View style={styles.row}>
        {leading}
        <View style={[styles.box, boxColors, isReadOnly && styles.readOnlyBox]}>
          <TextInput
            aria-label={label}
            keyboardAppearance={isDark ? "dark" : "light"}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.link}
            {...inputProps}
            {...focusProps}
            style={[styles.input, { color: isReadOnly ? colors.secondaryText : colors.text }, style]}
          />
          {suffix ? (
            <ThemedText variant="note" tone="secondary" style={styles.suffix}>
              {suffix}
            </ThemedText>
          ) : null}
          {characterLimit !== undefined && <CharacterCounter text={inputProps.value} limit={characterLimit} />}
          {trailing}
        </View>
      </View>
    </FieldFrame>
  );
}

function CharacterCounter({ text, limit }: { readonly text: string; readonly limit: number }) {
  // The limit applies to the stored text, which is trimmed and in NFC.
  const codePointCount = [...text.trim().normalize("NFC")].length;
  return (
    <ThemedText
      variant="caption"
      tone={codePointCount > limit ? "danger" : "secondary"}
      aria-label={`${codePointCount} of ${limit} characters`}
      style={styles.suffix}
    >
      {codePointCount}/{limit}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  box: { flex: 1, flexDirection: "row", alignItems: "center", borderWidth: 1, borderRadius: RADII.control },
  readOnlyBox: { borderStyle: "dashed" },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
    fontFamily: TEXT_STYLES.lead.fontFamily,
    fontSize: TEXT_STYLES.lead.fontSize,
    // The border of the box shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  suffix: { paddingRight: SPACING.card },
});
