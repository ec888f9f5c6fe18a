import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { IconName } from "../theme/icons";
import { Chip } from "./Chip";
import { FieldFrame, type FieldProps } from "./FieldFrame";

export interface ChoiceOption<Value> {
  readonly value: Value;
  readonly label: string;
  readonly icon?: IconName;
  /** Shown in option lists only. */
  readonly description?: string;
}

export interface ChoiceProps<Value> {
  readonly options: readonly ChoiceOption<Value>[];
  readonly value: Value | undefined;
  readonly onChange: (value: NoInfer<Value>) => void;
}

interface ChoiceChipsProps<Value> extends FieldProps, ChoiceProps<Value> {
  readonly disabled?: boolean;
  readonly chipStyle?: StyleProp<ViewStyle>;
}

export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  disabled,
  chipStyle,
  ...fieldProps
}: ChoiceChipsProps<Value>) {
  return (
    <FieldFrame {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            highlighted={option.value === value}
            label={option.label}
            icon={option.icon}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.chip, chipStyle]}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  chip: { flexGrow: 1 },
});
