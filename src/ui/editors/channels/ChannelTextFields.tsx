import { useRef } from "react";
import type { TextInput } from "react-native";

import { MAX_CHANNEL_NAME_LENGTH, MAX_STATE_TEXT_LENGTH } from "../../../app/channels/channelFormValues";
import type { ChannelForm } from "../../../app/channels/useChannelForm";
import { TextField } from "../../components/TextField";

interface ChannelTextFieldsProps {
  readonly form: ChannelForm;
  readonly hasStateTexts: boolean;
  readonly isNew: boolean;
}

export function ChannelTextFields({ form, hasStateTexts, isNew }: ChannelTextFieldsProps) {
  const onTextRef = useRef<TextInput>(null);
  const offTextRef = useRef<TextInput>(null);
  return (
    <>
      <TextField
        {...form.getFieldProps("name")}
        label="Name"
        placeholder={isNew ? "Such as Air conditioner" : undefined}
        characterLimit={MAX_CHANNEL_NAME_LENGTH}
        autoComplete="off"
        autoFocus={isNew}
        returnKeyType={hasStateTexts ? "next" : "done"}
        submitBehavior={hasStateTexts ? "submit" : "blurAndSubmit"}
        onSubmitEditing={() => onTextRef.current?.focus()}
      />
      {hasStateTexts && (
        <>
          <TextField
            {...form.getFieldProps("onText")}
            ref={onTextRef}
            label="Text when on"
            characterLimit={MAX_STATE_TEXT_LENGTH}
            autoComplete="off"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => offTextRef.current?.focus()}
          />
          <TextField
            {...form.getFieldProps("offText")}
            ref={offTextRef}
            label="Text when off"
            characterLimit={MAX_STATE_TEXT_LENGTH}
            autoComplete="off"
            returnKeyType="done"
          />
        </>
      )}
    </>
  );
}
