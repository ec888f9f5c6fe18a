import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";

import { createServices } from "../../src/app/services/createServices";
import { FarpanelApp } from "../../src/ui/FarpanelApp";
import { consoleCrashReporter } from "./consoleCrashReporter";
import { apiUrl, simulatorUrl } from "./devServerUrls";
import { FakePushGateway } from "./FakePushGateway";
import { NotificationOverlay } from "./NotificationOverlay";
import { pollCapturedPushes } from "./pollCapturedPushes";

const pushGateway = new FakePushGateway(AsyncStorage);
const services = createServices({ apiUrl, storage: AsyncStorage, pushGateway, crashReporter: consoleCrashReporter });
pollCapturedPushes(simulatorUrl, pushGateway);

// For the JavaScript console, as in `pushGateway.updateSettings({ permission: "denied" })`.
Object.assign(globalThis, { pushGateway });

function DevApp() {
  return (
    <>
      <FarpanelApp services={services} />
      <NotificationOverlay gateway={pushGateway} />
    </>
  );
}

registerRootComponent(DevApp);
