import { View } from "react-native";

import type { ExportJob } from "../../../app/exports/exportQueries";
import type { ChoiceOption, ChoiceProps } from "../../components/ChoiceChips";
import { FieldFrame } from "../../components/FieldFrame";
import { Icon } from "../../components/Icon";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";

const KIND_OPTIONS: readonly ChoiceOption<ExportJob["kind"]>[] = [
  { value: "readings", icon: "bar_chart", label: "Readings", description: "Every sensor, every 5 minutes" },
  { value: "alarms", icon: "warning", label: "Alarms", description: "With acknowledgements and notes" },
  { value: "history", icon: "history", label: "History", description: "Who did what, and the result" },
];

export function ExportKindField({ value, onChange }: Omit<ChoiceProps<ExportJob["kind"]>, "options">) {
  function renderOption(option: ChoiceOption<ExportJob["kind"]>) {
    const isChecked = option.value === value;
    return (
      <ListRow
        key={option.value}
        role="radio"
        aria-checked={isChecked}
        icon={option.icon}
        title={option.label}
        subtitle={option.description}
        value={
          isChecked ? (
            <Icon name="radio_button_checked" tone="link" />
          ) : (
            <Icon name="radio_button_unchecked" tone="secondary" />
          )
        }
        onPress={() => onChange(option.value)}
      />
    );
  }

  return (
    <FieldFrame label="Records">
      <View role="radiogroup" aria-label="Records">
        <ListGroup>{KIND_OPTIONS.map(renderOption)}</ListGroup>
      </View>
    </FieldFrame>
  );
}
