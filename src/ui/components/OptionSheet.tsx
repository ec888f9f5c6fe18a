import { BottomSheet, type SheetProps } from "./BottomSheet";
import type { ChoiceProps } from "./ChoiceChips";
import { Icon } from "./Icon";
import { ListGroup } from "./ListGroup";
import { ListRow } from "./ListRow";

export function OptionSheet<Value>({ options, value, onChange, ...sheetProps }: SheetProps & ChoiceProps<Value>) {
  function selectValue(selectedValue: Value) {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={option.value === value}
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            value={option.value === value && <Icon name="check" tone="link" />}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
