import { useRef } from "react";
import type { TextInput, TextInputProps } from "react-native";

import { getWhitespaceHint } from "../../../app/deviceSetup/deviceValidation";
import type { WifiValues } from "../../../app/deviceSetup/useWifiForm";
import type { Form } from "../../../app/forms/useForm";
import { Banner } from "../../components/Banner";
import { ChoiceChips, type ChoiceOption } from "../../components/ChoiceChips";
import { PasswordField } from "../../components/PasswordField";
import { TextField } from "../../components/TextField";

const CONNECTION_OPTIONS: ChoiceOption<WifiValues["connType"]>[] = [
  { value: "ap", label: "Access point", icon: "wifi" },
  { value: "modem", label: "Mobile modem", icon: "cell_tower" },
];

// Keeps the keyboard from altering the text, and password managers from storing it as this app's sign-in.
const VERBATIM_INPUT_PROPS = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  importantForAutofill: "no",
  smartInsertDelete: false,
  spellCheck: false,
  textContentType: "none",
} satisfies TextInputProps;

interface WifiFieldsProps {
  readonly form: Form<WifiValues>;
  readonly canSend: boolean;
}

export function WifiFields({ form, canSend }: WifiFieldsProps) {
  const passwordRef = useRef<TextInput>(null);
  const { connType, ssid, password } = form.values;
  return (
    <>
      <ChoiceChips
        label="Connection"
        hideLabel
        options={CONNECTION_OPTIONS}
        value={connType}
        disabled={form.isSubmitting}
        onChange={(value) => form.setValue("connType", value)}
      />
      {connType === "modem" ? (
        <Banner
          icon="sim_card"
          title="For sites with no Wi-Fi"
          message="Connect the carrier’s modem to the module first, with a SIM card that has a data plan."
        />
      ) : (
        <>
          <TextField
            {...VERBATIM_INPUT_PROPS}
            {...form.getFieldProps("ssid")}
            label="Network name (SSID)"
            hint={getWhitespaceHint(ssid)}
            editable={!form.isSubmitting}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
          <PasswordField
            {...VERBATIM_INPUT_PROPS}
            {...form.getFieldProps("password")}
            ref={passwordRef}
            label="Password"
            hint={getWhitespaceHint(password) ?? "Leave empty for an open network."}
            editable={!form.isSubmitting}
            returnKeyType={canSend ? "send" : "done"}
            onSubmitEditing={canSend ? form.submit : undefined}
          />
        </>
      )}
    </>
  );
}
