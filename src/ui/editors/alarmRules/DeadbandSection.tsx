import { formatClearingValue } from "../../../app/alarmRules/ruleSummary";
import { CollapsibleSection } from "../../components/CollapsibleSection";
import { NumberField } from "../../components/NumberField";
import { ThemedText } from "../../components/ThemedText";
import type { RuleFieldProps } from "./RuleConditionFields";

export function DeadbandSection({ form, channel }: RuleFieldProps) {
  const clearingText = formatClearingValue(form.values, channel);
  return (
    <CollapsibleSection hasError={Boolean(form.fieldErrors.deadband)}>
      <NumberField
        {...form.getFieldProps("deadband")}
        signed={false}
        label="Margin to clear"
        placeholder="0"
        unit={channel.unit}
        hint="The alarm ends only once the value is back by this much, so a value that hovers at the threshold raises one alarm instead of many."
      />
      {clearingText && <ThemedText variant="name">{clearingText}</ThemedText>}
    </CollapsibleSection>
  );
}
