import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { createElement } from "react";

import { createServices } from "./src/app/services/createServices";
import { getApiUrl } from "./src/config/environment";
import { createCrashlyticsReporter } from "./src/protocol/crash/createCrashlyticsReporter";
import { SystemPushGateway } from "./src/protocol/push/SystemPushGateway";
import { FarpanelApp } from "./src/ui/FarpanelApp";

const services = createServices({
  apiUrl: getApiUrl(),
  storage: AsyncStorage,
  pushGateway: new SystemPushGateway(),
  crashReporter: createCrashlyticsReporter(),
});

registerRootComponent(() => createElement(FarpanelApp, { services }));
