import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { readOneTimeCode } from "./simulator";

/** Presses the buttons in order, each once it is shown and enabled. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) fireEvent.press((await screen.findAllByRole("button", { name, disabled: false }))[0]!);
}

export async function selectOption(name: string) {
  fireEvent.press(await screen.findByRole("radio", { name }));
}

// A control can share the label, as the "Password" option of Sign in does.
function getTextInput(label: string) {
  const textInput = screen.getAllByLabelText(label).find(({ props }) => props.onChangeText);
  if (!textInput) throw new Error(`No text input has the label "${label}"`);
  return textInput;
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await waitFor(() => getTextInput(label)), text);
  }
}

/** Presses "Send code", and types the code from the e-mail into the field that then appears. */
export async function enterOneTimeCode(email: string, fieldLabel = "Code") {
  await pressButtons("Send code");
  fireEvent.changeText(await screen.findByLabelText(fieldLabel), await readOneTimeCode(email));
}

/** Starts on the Start screen. */
export async function signInWithPassword({ email, password }: { email: string; password: string }) {
  await pressButtons("Sign in");
  await fillFields({ "E-mail": email, Password: password });
  await pressButtons("Sign in");
}

/** Starts on Device List. */
export async function addDevice({ serial, pairingCode }: { serial: string; pairingCode: string }) {
  await pressButtons("Add device");
  await fillFields({ Serial: serial, "Pairing code": pairingCode, Name: "Cold room 2" });
  await pressButtons("Add device");
}
