import { screen } from "@testing-library/react-native";

import { createAccount, createEmailAddress, createTestApiClient } from "../../support/backend";
import { renderApp } from "../../support/renderApp";
import {
  enterOneTimeCode,
  fillFields,
  pressButtons,
  selectOption,
  signInWithPassword,
} from "../../support/userActions";

async function signUp(email: string) {
  await pressButtons("Sign in", "Create an account");
  await fillFields({ Name: "Night shift", "E-mail": email, Password: "test-password" });
  await pressButtons("Create account");
}

async function openCodeSignIn(email: string) {
  await pressButtons("Sign in");
  await selectOption("One-time code");
  await fillFields({ "E-mail": email });
}

beforeEach(async () => {
  await renderApp();
});

it("leads from sign-up straight to Device List", async () => {
  await signUp(createEmailAddress());

  expect(await screen.findByText("No devices yet")).toBeOnTheScreen();
});

it("carries an address that already has an account from sign-up to sign-in", async () => {
  const { email } = await createAccount();
  await signUp(email);
  await screen.findByText("This address already has an account. Sign in instead.");

  await pressButtons("Sign in");

  await screen.findByRole("heading", { name: "Sign in" });
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(email);
});

it("signs in with an address pasted with spaces and capitals", async () => {
  const { email, password } = await createAccount();

  await signInWithPassword({ email: ` ${email.toUpperCase()} `, password });

  expect(await screen.findByText("No devices yet")).toBeOnTheScreen();
});

it("signs in after a visit to the test device as a guest", async () => {
  await pressButtons("Try test device", "Back");

  await signInWithPassword(await createAccount());

  expect(await screen.findByText("No devices yet")).toBeOnTheScreen();
});

it("shows a wrong password inline", async () => {
  await signInWithPassword({ ...(await createAccount()), password: "wrong-password" });

  expect(await screen.findByRole("alert")).toHaveTextContent("That e-mail and password don’t match.");
});

it("creates the account of an unknown address that signs in by code", async () => {
  const email = createEmailAddress();
  await openCodeSignIn(email);

  await enterOneTimeCode(email);

  expect(await screen.findByText("No devices yet")).toBeOnTheScreen();
});

it("says how long to wait after the sixth code request in an hour", async () => {
  const body = { email: createEmailAddress() };
  for (let count = 0; count < 5; count++) await createTestApiClient().POST("/api/v1/auth/request-code", { body });
  await openCodeSignIn(body.email);

  await pressButtons("Send code");

  expect(await screen.findByRole("alert")).toHaveTextContent(/^Too many attempts\. Try again in \d+\s(h|min)\.$/);
});

it("replaces a forgotten password after a sign-in by code", async () => {
  const { email } = await createAccount();
  await pressButtons("Sign in", "Forgot your password?");
  await fillFields({ "E-mail": email });
  await enterOneTimeCode(email);

  await fillFields({ "New password": "new-password" });
  await pressButtons("Save password");

  await screen.findByText("No devices yet");
  const body = { email, password: "new-password" };
  expect((await createTestApiClient().POST("/api/v1/auth/sign-in", { body })).data?.user.email).toBe(email);
});
