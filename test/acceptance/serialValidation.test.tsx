import { screen } from "@testing-library/react-native";

import { createAccount } from "../support/backend";
import { renderApp } from "../support/renderApp";
import { addDevice } from "../support/userActions";

it("shows an error for an 11-character serial and does not submit", async () => {
  const { services } = await renderApp({ account: await createAccount() });
  const requests: string[] = [];
  services.api.use({ onRequest: ({ request, schemaPath }) => void requests.push(`${request.method} ${schemaPath}`) });

  await addDevice({ serial: "A4CF12B03E7", pairingCode: "482913" });

  expect(await screen.findByRole("alert")).toHaveTextContent("The serial has 12 characters: 0–9 and A–F.");
  expect(requests).not.toContain("POST /api/v1/devices");
});
