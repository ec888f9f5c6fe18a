import { StyleSheet, View } from "react-native";

import { useRemoveDevice, useRenameDevice } from "../../../app/deviceSetup/deviceMutations";
import { MAX_DEVICE_NAME_LENGTH, validateDeviceName } from "../../../app/deviceSetup/deviceValidation";
import { getRemovalTexts } from "../../../app/deviceSetup/removalTexts";
import { normalizeText } from "../../../app/forms/textInput";
import { useForm } from "../../../app/forms/useForm";
import { useIsOffline } from "../../../app/live/useIsOffline";
import type { Device } from "../../../protocol/api/types";
import { Banner } from "../../components/Banner";
import { showToast } from "../../components/showToast";
import { TextField } from "../../components/TextField";
import type { RootScreenProps } from "../../navigation/routes";
import { SPACING } from "../../theme/metrics";
import { ConfirmedActionRow } from "../ConfirmedActionRow";
import { EditorLayout } from "../EditorLayout";
import { DeviceAboutSection } from "./DeviceAboutSection";
import { DeviceConnectionSection } from "./DeviceConnectionSection";
import { DeviceLoader } from "./DeviceLoader";

const TITLE = "Device settings";
const OPERATOR_NOTE = "Only the owner can rename this device or change its connection.";
const TEST_DEVICE_NOTE = "Everyone shares the test device, so its settings can’t be changed.";

type ScreenProps = RootScreenProps<"DeviceSettings">;

export function DeviceSettingsScreen(screenProps: ScreenProps) {
  return (
    <DeviceLoader deviceId={screenProps.route.params.deviceId} title={TITLE}>
      {(device) => <DeviceSettingsEditor {...screenProps} device={device} />}
    </DeviceLoader>
  );
}

function DeviceSettingsEditor({ navigation, device }: ScreenProps & { readonly device: Device }) {
  const renameDevice = useRenameDevice(device.id);
  const removeDevice = useRemoveDevice(device);
  const form = useForm({
    initialValues: { name: device.name },
    validate: ({ name }) => ({ name: validateDeviceName(name) }),
    onSubmit: ({ name }) => renameDevice.mutateAsync(normalizeText(name), { onSuccess: () => navigation.goBack() }),
  });
  const isOffline = useIsOffline();
  const isOwner = device.role === "owner";
  const { successMessage, ...removalTexts } = getRemovalTexts(device);

  function handleRemoval(): void {
    navigation.popToTop();
    showToast({ title: successMessage, tone: "success" });
  }

  return (
    <EditorLayout
      title={TITLE}
      subtitle={device.name}
      saveForm={isOwner ? form : undefined}
      hasUnsavedChanges={isOwner && form.hasUnsavedChanges && !removeDevice.isPending}
    >
      {isOwner ? (
        <TextField
          {...form.getFieldProps("name")}
          label="Name"

          characterLimit={MAX_DEVICE_NAME_LENGTH}
          autoComplete="off"
          returnKeyType="done"
          onSubmitEditing={form.submit}
        />
      ) : (
        <Banner icon="lock" message={device.isShared ? TEST_DEVICE_NOTE : OPERATOR_NOTE} />
      )}
      <DeviceConnectionSection device={device} />
      <DeviceAboutSection device={device} />
      {device.role && (
        // The key closes an open dialog when the role changes, so that a confirmation to leave never deletes.
        <View key={device.role} style={styles.removal}>
          <ConfirmedActionRow
            {...removalTexts}
            icon={isOwner ? "delete" : "logout"}
            disabled={isOffline}
            onConfirm={() => removeDevice.mutateAsync(undefined, { onSuccess: handleRemoval })}
          />
        </View>
      )}
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  removal: { marginTop: SPACING.gap },
});
