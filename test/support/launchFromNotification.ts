import { FakePushGateway } from "../../dev/app/FakePushGateway";
import { MemoryStorage } from "./MemoryStorage";
import { renderApp } from "./renderApp";
import { createStorageItems, type InstallOptions } from "./storageItems";

/** Cold-starts the app with a tap on an alarm's notification. */
export async function launchFromNotification(options: InstallOptions = {}, pushData: object = {}) {
  const storage = new MemoryStorage(createStorageItems(options));
  const pushGateway = new FakePushGateway(storage);
  const data = { type: "alarm", ...pushData };
  await pushGateway.deliverNotification({ title: "Cold room 2", body: "Temperature is 9 °C", data });
  pushGateway.tapNotification();
  return renderApp({ storage, pushGateway });
}
