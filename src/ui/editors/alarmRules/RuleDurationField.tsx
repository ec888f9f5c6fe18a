import { useState } from "react";

import { getFieldNumber, NUMBER_CONSTRAINTS } from "../../../app/alarmRules/ruleFormValues";
import { ChoiceChips } from "../../components/ChoiceChips";
import { NumberField } from "../../components/NumberField";
import type { RuleFieldProps } from "./RuleConditionFields";

const OTHER_OPTION = { value: "other", label: "Other" } as const;

const FIELDS = {
  holdSec: {
    label: "Hold time",
    unit: "seconds",
    maximumText: "1 hour",
    presets: [
      { value: 0, label: "None" },
      { value: 60, label: "1 min" },
      { value: 300, label: "5 min" },
      { value: 1800, label: "30 min" },
    ],
  },
  repeatMin: {
    label: "Repeat",
    unit: "minutes",
    maximumText: "24 hours",
    presets: [
      { value: 0, label: "Never" },
      { value: 5, label: "5 min" },
      { value: 15, label: "15 min" },
      { value: 60, label: "1 h" },
    ],
  },
};

export function RuleDurationField({
  form,
  name,
}: Pick<RuleFieldProps, "form"> & { readonly name: keyof typeof FIELDS }) {
  const { label, unit, maximumText, presets } = FIELDS[name];
  const matchingPreset = presets.find(({ value }) => value === getFieldNumber(form.values, name));
  // The input stays open when its text passes through a preset, as "600" does through "60".
  const [isOther, setIsOther] = useState(!matchingPreset);
  const [hasPressedChip, setHasPressedChip] = useState(false);

  function selectOption(value: number | typeof OTHER_OPTION.value): void {
    setHasPressedChip(true);
    setIsOther(value === OTHER_OPTION.value);
    if (value !== OTHER_OPTION.value) form.setValue(name, String(value));
  }

  return (
    <>
      <ChoiceChips<number | typeof OTHER_OPTION.value>
        label={label}
        options={[...presets, OTHER_OPTION]}
        value={isOther ? OTHER_OPTION.value : matchingPreset?.value}
        error={isOther ? undefined : form.fieldErrors[name]}
        onChange={selectOption}
      />
      {isOther && (
        <NumberField
          {...form.getFieldProps(name)}
          hideLabel
          integer
          selectTextOnFocus
          autoFocus={hasPressedChip}
          signed={false}
          label={`${label} in ${unit}`}
          unit={unit}
          hint={`Up to ${NUMBER_CONSTRAINTS[name].max} ${unit} (${maximumText}).`}
        />
      )}
    </>
  );
}
