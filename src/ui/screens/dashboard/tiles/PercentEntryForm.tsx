import { formatNumberInput, parseValidNumber, validateNumber } from "../../../../app/forms/numberInput";
import { useForm } from "../../../../app/forms/useForm";
import { NumberField } from "../../../components/NumberField";
import { RaisedButton } from "../../../components/RaisedButton";

interface PercentEntryFormProps {
  readonly initialValue: number | null;
  /** Keeps the typed text, and prevents sending it. */
  readonly disabled: boolean;
  readonly onSubmit: (value: number) => void;
}

export function PercentEntryForm({ initialValue, disabled, onSubmit }: PercentEntryFormProps) {
  const form = useForm({
    initialValues: { level: formatNumberInput(initialValue) },
    validate: ({ level }) => ({ level: validateNumber(level, { min: 0, max: 100, isInteger: true }) }),
    onSubmit: async ({ level }) => onSubmit(parseValidNumber(level)),
  });
  return (
    <>
      <NumberField
        label="Level"
        hint={disabled ? "You can set this once the connection is back." : "From 0 to 100."}
        unit="%"
        integer
        signed={false}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={disabled ? undefined : form.submit}
        {...form.getFieldProps("level")}
      />
      <RaisedButton label="Set level" disabled={disabled} onPress={form.submit} />
    </>
  );
}
