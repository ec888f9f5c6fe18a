import { useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";

import { useDeleteIrEntry } from "../../../app/channels/channelMutations";
import { type ChannelForm, useChannelForm } from "../../../app/channels/useChannelForm";
import { useChannelRules } from "../../../app/channels/useChannelRules";
import { isBinaryKind } from "../../../app/format/channelValues";
import { useDeviceConnection } from "../../../app/live/useConnection";
import type { Channel, Device } from "../../../protocol/api/types";
import { Banner } from "../../components/Banner";
import { FormContainer } from "../../components/FormContainer";
import { ScreenLayout } from "../../components/ScreenLayout";
import { showToast } from "../../components/showToast";
import type { RootNavigation } from "../../navigation/routes";
import { ChangesOfflineBanner } from "../ChangesOfflineBanner";
import { SaveErrorBanner } from "../SaveErrorBanner";
import { UnsavedChangesGuard } from "../UnsavedChangesGuard";
import { ChannelEditorHeader } from "./ChannelEditorHeader";
import { ChannelRuleSection, RuleChangeDialog } from "./channelRules";
import { ChannelTextFields } from "./ChannelTextFields";
import { ChannelValueCard } from "./ChannelValueCard";
import { IrCodeSection } from "./IrCodeSection";
import { IrDetectionFields } from "./IrDetectionFields";
import { IrEntryDeleteRow } from "./IrEntryDeleteRow";
import { RelayOptionFields } from "./RelayOptionFields";
import { ScaleFields } from "./ScaleFields";

const TEST_DEVICE_NOTE =
  "Everyone shares the test device, so you can change only names and texts. They stay on this phone.";

interface ChannelEditorProps {
  readonly device: Device;
  /** Without it, the editor adds an IR entry. */
  readonly channel?: Channel;
}

export function ChannelEditor({ device, channel }: ChannelEditorProps) {
  const navigation = useNavigation<RootNavigation>();
  const { status, canControl: isLive } = useDeviceConnection(device.id);
  const rules = useChannelRules(device.id, channel?.id);
  const form = useChannelForm(device, channel, closeEditor);
  const deleteIrEntry = useDeleteIrEntry(device.id);

  const kind = channel?.kind ?? "ir";
  const isOffline = status === "offline";
  const canSave = !isOffline || device.isShared;
  const isLocked = device.role !== "owner" && rules.length > 0;

  function closeEditor(newEntry?: Channel): void {
    // The user can leave while a request is pending.
    if (!navigation.isFocused()) return;
    if (newEntry) navigation.replace("IrLearn", { deviceId: device.id, channelId: newEntry.id });
    else navigation.goBack();
  }

  function submitForm(): void {
    Keyboard.dismiss();
    void form.submit();
  }

  async function deleteEntry({ id, name }: Channel): Promise<void> {
    await deleteIrEntry.mutateAsync({ id, confirmRuleChange: rules.length > 0 });
    closeEditor();
    showToast({ title: `${name} deleted`, tone: "success" });
  }

  const saveAction = { label: "Save", busy: form.isSubmitting, disabled: !canSave, onPress: submitForm };
  const isDeleting = deleteIrEntry.isPending || deleteIrEntry.isSuccess;
  return (
    <ScreenLayout header={<ChannelEditorHeader device={device} channel={channel} saveAction={saveAction} />}>
      <SaveErrorBanner message={getSaveErrorMessage(form)} />
      <FormContainer>
        {!canSave && <ChangesOfflineBanner />}
        {device.isShared && <Banner icon="smartphone" message={TEST_DEVICE_NOTE} />}
        {channel && (kind !== "adc" || device.isShared) && (
          <ChannelValueCard channel={channel} values={form.values} isLive={isLive} />
        )}
        <ChannelTextFields form={form} hasStateTexts={isBinaryKind(kind)} isNew={!channel} />
        {!device.isShared && (
          <>
            {kind === "relay" && <RelayOptionFields form={form} device={device} isLive={isLive} />}
            {kind === "ir" && <IrDetectionFields form={form} device={device} isLive={isLive} isLocked={isLocked} />}
            {channel?.kind === "adc" && (
              <ScaleFields form={form} rawValue={channel.state.rawValue} isLive={isLive} isLocked={isLocked} />
            )}
            {channel?.kind === "ir" && (
              <IrCodeSection
                channel={{ ...channel, linkedCtIndex: form.values.linkedCtIndex }}
                canLearn={!isOffline}
                onLearn={(slot) => navigation.navigate("IrLearn", { deviceId: device.id, channelId: channel.id, slot })}
              />
            )}
            {channel && device.role === "owner" && (
              <ChannelRuleSection channel={channel} rules={rules} disabled={isOffline} />
            )}
            {channel?.kind === "ir" && !isLocked && (
              <IrEntryDeleteRow
                channel={channel}
                rules={rules}
                disabled={isOffline}
                onDelete={() => deleteEntry(channel)}
              />
            )}
          </>
        )}
      </FormContainer>
      {channel && <RuleChangeDialog form={form} channel={channel} rules={rules} />}
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges && !isDeleting} />
    </ScreenLayout>
  );
}

function getSaveErrorMessage({ fieldErrors, formError, isConfirmingRuleChange }: ChannelForm): string | undefined {
  if (isConfirmingRuleChange) return undefined;
  // An invalid field can be outside the visible part of the form.
  return Object.values(fieldErrors).some(Boolean) ? "Check the marked fields." : formError;
}
