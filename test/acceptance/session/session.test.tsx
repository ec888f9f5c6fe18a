import { screen, waitFor } from "@testing-library/react-native";

import { storageKeys } from "../../../src/storage/storageKeys";
import { createAccount, createDevice } from "../../support/backend";
import { renderApp } from "../../support/renderApp";
import { pressButtons, signInWithPassword } from "../../support/userActions";
import { waitUntil } from "../../support/waitUntil";

async function signOut() {
  await pressButtons("Settings", "Sign out", "Sign out of this phone");
  await screen.findByRole("button", { name: "Try test device" });
}

it("opens the device list for a stored account", async () => {
  await renderApp({ account: await createAccount() });

  expect(await screen.findByRole("tab", { name: "Devices" })).toBeSelected();
});

it("returns to sign-in when the token is revoked elsewhere", async () => {
  const account = await createAccount();
  const app = await renderApp({ account });
  await waitUntil(() => app.services.liveConnection.connection.get().status === "live");

  await account.api.POST("/api/v1/auth/sign-out");

  expect(await screen.findByRole("heading", { name: /^Sign ?in$/i })).toBeOnTheScreen();
});

it("stores nothing about the account's devices after sign-out", async () => {
  const account = await createAccount();
  const device = await createDevice(account);
  const app = await renderApp({ account });
  await waitUntil(() => app.storage.items.get(storageKeys.offlineCache)?.includes(device.id));

  await app.services.sessionManager.signOut();

  expect([...app.storage.items.values()].join()).not.toContain(device.id);
});

it("shows the next account nothing of the previous one, even offline", async () => {
  const [firstAccount, secondAccount] = await Promise.all([createAccount(), createAccount()]);
  const device = await createDevice(firstAccount);
  const app = await renderApp({ account: firstAccount });
  await waitUntil(() => app.storage.items.get(storageKeys.offlineCache)?.includes(device.id));
  await signOut();
  app.network.disconnect();

  await app.services.sessionManager.signIn(secondAccount.credentials);

  await screen.findByText("Couldn’t load your devices");
  expect(screen.queryByText(device.name)).toBeNull();
});

it("signs in again after a sign-out", async () => {
  const account = await createAccount();
  await renderApp({ account });
  await signOut();

  await signInWithPassword(account);

  expect(await screen.findByText("No devices yet")).toBeOnTheScreen();
});

it("revokes the token of an offline sign-out at the next launch", async () => {
  const account = await createAccount();
  const app = await renderApp({ account, isOffline: true });
  await app.services.sessionManager.signOut();
  app.unmount();

  await renderApp({ storage: app.storage });

  await waitFor(() => expect(account.api.GET("/api/v1/me")).rejects.toMatchObject({ code: "unauthorized" }));
});

it("returns to Start when the token is refused before the account deletion responds", async () => {
  const account = await createAccount();
  const { api, sessionManager } = (await renderApp({ account })).services;
  api.use({
    async onResponse({ request }) {
      if (request.method === "DELETE") await expect(api.GET("/api/v1/me")).rejects.toThrow("unauthorized");
    },
  });
  const statuses: string[] = [];
  sessionManager.session.subscribe(() => statuses.push(sessionManager.session.get().status));

  await sessionManager.deleteAccount({ password: account.password });

  await screen.findByRole("button", { name: "Try test device" });
  expect(statuses).toEqual(["signedOut"]);
});

it("keeps the guest identity across launches", async () => {
  const firstApp = await renderApp();
  await firstApp.services.sessionManager.startGuestSession();
  const firstSession = firstApp.services.sessionManager.session.get();
  firstApp.unmount();

  const { services } = await renderApp({ storage: firstApp.storage });
  await services.sessionManager.startGuestSession();

  expect(services.sessionManager.session.get()).toEqual({ status: "guest", credentials: firstSession.credentials });
});
