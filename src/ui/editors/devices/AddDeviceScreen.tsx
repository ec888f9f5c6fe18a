import { useRef } from "react";
import { StyleSheet, type TextInput } from "react-native";

import { useClaimDevice } from "../../../app/deviceSetup/deviceMutations";
import {
  MAX_DEVICE_NAME_LENGTH,
  normalizeSerial,
  SERIAL_LENGTH,
  validatePairingCode,
  validateSerial,
} from "../../../app/deviceSetup/deviceValidation";
import { normalizeText, validateText } from "../../../app/forms/textInput";
import { useForm } from "../../../app/forms/useForm";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { CodeField } from "../../components/CodeField";
import { SubmitButton } from "../../components/SubmitButton";
import { TextField } from "../../components/TextField";
import type { RootScreenProps } from "../../navigation/routes";
import { EditorLayout } from "../EditorLayout";
import { ModuleLabelCard } from "./ModuleLabelCard";

export function AddDeviceScreen({ navigation }: RootScreenProps<"AddDevice">) {
  const claimDevice = useClaimDevice();
  const isOffline = useIsOffline();
  const pairingCodeRef = useRef<TextInput>(null);
  const nameRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { serial: "", pairingCode: "", name: "" },
    validate: ({ serial, pairingCode, name }) => ({
      serial: validateSerial(serial),
      pairingCode: validatePairingCode(pairingCode),
      name: validateText(name, { maxLength: MAX_DEVICE_NAME_LENGTH }),
    }),
    onSubmit: ({ serial, pairingCode, name }) =>
      claimDevice.mutateAsync(
        { serial: normalizeSerial(serial), pairingCode, name: normalizeText(name) || undefined },
        { onSuccess: ({ id }) => navigation.replace("WifiSetup", { deviceId: id, isNewDevice: true }) },
      ),
    errorCodeFields: { alreadyClaimed: "serial" },
  });

  return (
    <EditorLayout title="Add device" subtitle="Step 1 of 2" hasUnsavedChanges={form.hasUnsavedChanges}>
      <ModuleLabelCard />
      <TextField
        {...form.getFieldProps("serial")}
        label="Serial"
        suffix={`${normalizeSerial(form.values.serial).length}/${SERIAL_LENGTH}`}
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => pairingCodeRef.current?.focus()}
        style={styles.serial}
      />
      <CodeField
        {...form.getFieldProps("pairingCode")}
        ref={pairingCodeRef}
        label="Pairing code"
        autoComplete="off"
        onComplete={() => nameRef.current?.focus()}
      />
      <TextField
        {...form.getFieldProps("name")}
        ref={nameRef}
        label="Name"
        hint="Optional. Alarms show this name."
        placeholder="Such as Cold room 2"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Add device" disabled={isOffline} />
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  serial: { letterSpacing: 1.5 },
});
