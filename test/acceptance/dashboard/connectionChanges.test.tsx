import { fireEvent, screen } from "@testing-library/react-native";

import { setAppState } from "../../support/appState";
import { createAccount, createDevice, waitForDevice } from "../../support/backend";
import { openDashboard } from "../../support/openAppScreens";
import { listModuleCommands, updateModule } from "../../support/simulator";
import { withholdResponse } from "../../support/stubApiRoutes";

/** Cuts the network after the app has accepted the tap, and before it has sent the request. */
function disconnectAtNextCommand({ services, network }: Awaited<ReturnType<typeof openDashboard>>) {
  const unsubscribe = services.queryClient.getMutationCache().subscribe(({ type }) => {
    if (type !== "added") return;
    network.disconnect();
    unsubscribe();
  });
}

it.each([
  ["before", "Switching…", /^Relay 1 not changed/],
  ["after", "Relay 1 not confirmed", /^Relay 1 not confirmed/],
])(
  "sends nothing for a tap that lost its connection, which returns %s the deadline",
  async (_timing, textBeforeReconnect, expectedFailure) => {
    const account = await createAccount();
    const device = await createDevice(account);
    const app = await openDashboard(account, device);
    disconnectAtNextCommand(app);

    fireEvent.press(screen.getByRole("switch", { name: "Relay 1" }));
    await screen.findByText(textBeforeReconnect);
    app.network.reconnect();

    expect(await screen.findByRole("switch", { name: "Relay 1", disabled: false, busy: false })).not.toBeChecked();
    expect(screen.getByRole("alert")).toHaveTextContent(expectedFailure);
    expect(await listModuleCommands(device.serial)).toEqual([]);
  },
);

it("enables controls after a resume only with fresh state, and is then live again", async () => {
  const account = await createAccount();
  const device = await createDevice(account, { reportOverrides: { temp: 4 } });
  await openDashboard(account, device);
  await setAppState("background");
  await updateModule(device.serial, { reportOverrides: { temp: 6 } });
  await waitForDevice(account, device.id, ({ temperature }) => temperature === 6);

  await setAppState("active");

  expect(screen.getByRole("switch", { name: "Relay 1" })).toBeDisabled();
  await screen.findByRole("switch", { name: "Relay 1", disabled: false });
  expect(screen.getByText("6.0 °C")).toBeOnTheScreen();
  await updateModule(device.serial, { reportOverrides: { temp: 7 } });
  expect(await screen.findByText("7.0 °C")).toBeOnTheScreen();
});

it("switches nothing when a delayed request arrives after its failure was shown", async () => {
  const account = await createAccount();
  const device = await createDevice(account);
  const { services } = await openDashboard(account, device);
  const delayedRequests: Request[] = [];
  services.api.use({
    async onRequest({ request }) {
      if (!request.url.endsWith("/commands")) return;
      delayedRequests.push(request);
      await withholdResponse();
    },
  });
  fireEvent.press(screen.getByRole("switch", { name: "Relay 1" }));
  await screen.findByText("Relay 1 not confirmed");

  const response = await fetch(delayedRequests[0]!);

  expect(await response.json()).toMatchObject({ code: "commandExpired" });
  expect(await listModuleCommands(device.serial)).toEqual([]);
});
