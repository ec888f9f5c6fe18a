import { renderHook, waitFor } from "@testing-library/react-native";

import { useDevice } from "../../../src/app/devices/deviceQueries";
import { useDeviceConnection } from "../../../src/app/live/useConnection";
import { ServicesProvider } from "../../../src/app/services/ServicesProvider";
import { createAccount, createDevice } from "../../support/backend";
import { renderApp } from "../../support/renderApp";
import { updateModule } from "../../support/simulator";

async function observeLiveDevice() {
  const account = await createAccount();
  const device = await createDevice(account, { reportOverrides: { temp: 4 } });
  const { services, network } = await renderApp({ account });
  const { result } = renderHook(() => ({ device: useDevice(device.id).data, ...useDeviceConnection(device.id) }), {
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await waitFor(() => expect(result.current.canControl).toBe(true));
  const { connection } = services.liveConnection;
  const statuses: string[] = [];
  connection.subscribe(() => statuses.push(connection.get().status));
  return { account, device, network, result, statuses };
}

it("applies a report as it arrives", async () => {
  const { device, result } = await observeLiveDevice();

  await updateModule(device.serial, { reportOverrides: { temp: 9 } });

  await waitFor(() => expect(result.current.device?.temperature).toBe(9));
});

it("keeps the last state and disables control when the phone goes offline", async () => {
  const { network, result } = await observeLiveDevice();

  network.disconnect();

  await waitFor(() =>
    expect(result.current).toMatchObject({ status: "offline", canControl: false, device: { temperature: 4 } }),
  );
});

it("replaces a connection whose heartbeats have stopped", async () => {
  const { network, statuses } = await observeLiveDevice();

  network.stallConnections();

  await waitFor(() => expect(statuses).toEqual(["offline", "live"]));
});

it("disables control when the device goes offline", async () => {
  const { device, result } = await observeLiveDevice();

  await updateModule(device.serial, { online: false });

  await waitFor(() => expect(result.current).toMatchObject({ isFresh: true, canControl: false }));
});

it("fetches the changes that it missed after a reconnect", async () => {
  const { account, device, network, result } = await observeLiveDevice();
  network.disconnect();
  await account.api.PATCH("/api/v1/devices/{id}", { params: { path: { id: device.id } }, body: { name: "Freezer" } });

  network.reconnect();

  await waitFor(() => expect(result.current).toMatchObject({ canControl: true, device: { name: "Freezer" } }));
});
