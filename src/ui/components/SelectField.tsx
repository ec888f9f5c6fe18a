import { useState } from "react";
import { Pressable, StyleSheet } from "react-native";

import { OPACITIES, RADII, SPACING } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import type { ChoiceProps } from "./ChoiceChips";
import { FieldFrame, getFieldBorderColor, type FieldProps } from "./FieldFrame";
import { Icon } from "./Icon";
import { OptionSheet } from "./OptionSheet";
import { ThemedText } from "./ThemedText";

interface SelectFieldProps<Value> extends FieldProps, ChoiceProps<Value> {
  readonly disabled?: boolean;
}

export function SelectField<Value>({ options, value, onChange, disabled, ...fieldProps }: SelectFieldProps<Value>) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const valueText = selectedOption?.label ?? "Choose";
  const boxColors = {
    backgroundColor: colors.surface,
    borderColor: getFieldBorderColor(colors, fieldProps.error, isOpen),
  };

  return (
    <>
      <FieldFrame {...fieldProps}>
        <Pressable
          role="button"
          aria-label={`${fieldProps.label}: ${valueText}`}
          aria-expanded={isOpen}
          disabled={disabled}
          onPress={() => setIsOpen(true)}
          style={({ pressed }) => [styles.box, boxColors, pressed && styles.pressed, disabled && styles.disabled]}
        >
          <ThemedText variant="lead" tone={selectedOption && !disabled ? "default" : "secondary"} style={styles.value}>
            {valueText}
          </ThemedText>
          <Icon name="expand_more" tone={disabled ? "secondary" : "default"} />
        </Pressable>
      </FieldFrame>
      <OptionSheet
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  value: { flex: 1 },
  pressed: { opacity: OPACITIES.pressed },
  disabled: { borderStyle: "dashed" },
});
