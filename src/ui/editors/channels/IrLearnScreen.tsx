import { useState } from "react";

import { canSwitchBothWays, getSuggestedSlot, type IrSlot } from "../../../app/channels/irCodes";
import { useIrCapture } from "../../../app/channels/useIrCapture";
import { type Availability, getAvailability } from "../../../app/dashboard/availability";
import { useDeviceConnection } from "../../../app/live/useConnection";
import type { Channel } from "../../../protocol/api/types";
import { Banner } from "../../components/Banner";
import { HeaderTextButton } from "../../components/HeaderTextButton";
import { RaisedButton } from "../../components/RaisedButton";
import { TextLink } from "../../components/TextLink";
import type { RootScreenProps } from "../../navigation/routes";
import { EditorLayout } from "../EditorLayout";
import { CapturedCodeForm } from "./CapturedCodeForm";
import { ChannelLoader } from "./ChannelLoader";
import { IrCaptureStatus } from "./IrCaptureStatus";
import { IrCodeSection } from "./IrCodeSection";

const TITLE = "Learn a code";

export function IrLearnScreen(screenProps: RootScreenProps<"IrLearn">) {
  const { deviceId, channelId } = screenProps.route.params;
  return (
    <ChannelLoader deviceId={deviceId} channelId={channelId} title={TITLE}>
      {(_device, channel) => <IrLearnEditor {...screenProps} channel={channel} />}
    </ChannelLoader>
  );
}

function IrLearnEditor({ navigation, route, channel }: RootScreenProps<"IrLearn"> & { readonly channel: Channel }) {
  const availability = getAvailability(useDeviceConnection(channel.deviceId));
  const { capture, startCapture, discardCapture } = useIrCapture(channel);
  const [selectedSlot, setSelectedSlot] = useState(route.params.slot);
  const slot = selectedSlot ?? getSuggestedSlot(channel);
  const canLearn = availability === "live";
  const { status } = capture;

  function learnSlot(nextSlot: IrSlot): void {
    setSelectedSlot(nextSlot);
    startCapture();
  }

  function handleSaved(): void {
    setSelectedSlot(undefined);
    discardCapture();
  }

  const isComplete = canSwitchBothWays(channel);
  const doneButton = isComplete && status === "idle" && <HeaderTextButton label="Done" onPress={navigation.goBack} />;
  return (
    <EditorLayout
      title={TITLE}
      subtitle={channel.name}
      headerActions={doneButton}
      hasUnsavedChanges={status === "captured"}
    >
      <DeviceStateBanner availability={availability} />
      <IrCaptureStatus capture={capture} slot={slot} isComplete={isComplete} />
      {(status === "idle" || status === "failed") && (
        <RaisedButton label={status === "idle" ? "Learn" : "Try again"} disabled={!canLearn} onPress={startCapture} />
      )}
      {status === "listening" && <RaisedButton label="Cancel" variant="secondary" onPress={discardCapture} />}
      {status === "captured" ? (
        <>
          <CapturedCodeForm channel={channel} payload={capture.payload} initialSlot={slot} onSaved={handleSaved} />
          <TextLink label="Learn again" disabled={!canLearn} onPress={startCapture} />
        </>
      ) : (
        <IrCodeSection channel={channel} canLearn={canLearn} onLearn={learnSlot} />
      )}
    </EditorLayout>
  );
}

function DeviceStateBanner({ availability }: { readonly availability: Availability }) {
  if (availability === "updating") return <Banner icon="sync" message="Getting the latest state…" />;
  if (availability !== "deviceOffline") return null;
  return (
    <Banner
      tone="warning"
      icon="cloud_off"
      title="This device is offline"
      message="It can learn codes once it’s online. Check its power and network."
    />
  );
}
