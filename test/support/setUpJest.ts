import { cleanup } from "@testing-library/react-native";

import { installAppStateFake } from "./appState";
import { runCleanupFunctions } from "./cleanup";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

installAppStateFake();

afterEach(() => {
  cleanup();
  runCleanupFunctions();
});
