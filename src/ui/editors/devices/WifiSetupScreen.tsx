import { useWifiForm } from "../../../app/deviceSetup/useWifiForm";
import type { Device } from "../../../protocol/api/types";
import { EmptyListMessage } from "../../components/EmptyListMessage";
import { TextLink } from "../../components/TextLink";
import type { RootScreenProps } from "../../navigation/routes";
import { EditorLayout } from "../EditorLayout";
import { DeviceLoader } from "./DeviceLoader";
import { WifiFormBody } from "./WifiFormBody";

const TITLE = "Wi-Fi setup";

export function WifiSetupScreen(screenProps: RootScreenProps<"WifiSetup">) {
  return (
    <DeviceLoader deviceId={screenProps.route.params.deviceId} title={TITLE}>
      {(device) => <WifiSetupEditor {...screenProps} device={device} />}
    </DeviceLoader>
  );
}

function WifiSetupEditor({ navigation, route, device }: RootScreenProps<"WifiSetup"> & { readonly device: Device }) {
  const { isNewDevice } = route.params;
  const { form, progress } = useWifiForm(device);
  const subtitle = isNewDevice ? "Step 2 of 2" : device.name;
  const dashboardAction = {
    label: isNewDevice && !progress ? "Skip for now" : "Go to dashboard",
    onPress: () => navigation.popTo("Device", { deviceId: device.id, screen: "Dashboard" }),
  };

  return (
    <EditorLayout
      title={TITLE}
      subtitle={subtitle}
      hasUnsavedChanges={form.hasUnsavedChanges && progress?.status !== "done"}
    >
      {progress?.status === "done" ? (
        <EmptyListMessage
          icon="check_circle"
          iconTone="success"
          title="The module is set up"
          message={`${device.name} now connects through ${progress.command.ssid ?? "its mobile modem"}.`}
          action={dashboardAction}
        />
      ) : (
        <>
          <WifiFormBody device={device} form={form} progress={progress} />
          <TextLink {...dashboardAction} />
        </>
      )}
    </EditorLayout>
  );
}
