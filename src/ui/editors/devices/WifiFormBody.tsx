import { formatFailureTitle } from "../../../app/commands/commandMessages";
import type { WifiProgress } from "../../../app/deviceSetup/useFollowedWifiCommand";
import type { WifiValues } from "../../../app/deviceSetup/useWifiForm";
import { formatConnection, formatWifiFailure } from "../../../app/deviceSetup/wifiMessages";
import type { Form } from "../../../app/forms/useForm";
import { useDeviceConnection } from "../../../app/live/useConnection";
import type { Device } from "../../../protocol/api/types";
import { Banner } from "../../components/Banner";
import { SkeletonList } from "../../components/SkeletonList";
import { SubmitButton } from "../../components/SubmitButton";
import { SetupModeSteps } from "./SetupModeSteps";
import { WifiFields } from "./WifiFields";
import { WifiPendingCard } from "./WifiPendingCard";

interface WifiFormBodyProps {
  readonly device: Device;
  readonly form: Form<WifiValues>;
  readonly progress: Exclude<WifiProgress, { status: "done" }> | undefined;
}

export function WifiFormBody({ device, form, progress }: WifiFormBodyProps) {
  const { status, canControl } = useDeviceConnection(device.id);

  if (progress?.status === "loading") return <SkeletonList count={2} />;
  if (progress?.status === "pending") {
    return (
      <>
        {progress.command ? (
          <Banner icon="send" title="Sent to the module" message={formatConnection(progress.command)} />
        ) : (
          <WifiFields form={form} canSend={false} />
        )}
        <WifiPendingCard startedAt={progress.startedAt} />
      </>
    );
  }
  return (
    <>
      {status !== "offline" && !device.online && <SetupModeSteps hasConnected={device.lastSeen !== null} />}
      <WifiFields form={form} canSend={canControl} />
      {progress && (
        <Banner
          tone="danger"
          icon={progress.status === "timeout" ? "timer_off" : "error"}
          title={formatFailureTitle("Setup", progress)}
          message={formatWifiFailure(progress)}
        />
      )}
      <SubmitButton form={form} label={progress ? "Send again" : "Send to module"} disabled={!canControl} />
    </>
  );
}
