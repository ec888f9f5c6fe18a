import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

const listeners = new Set<(appState: AppStateStatus) => void>();

/** React Native's own mock of AppState never calls its listeners. */
export function installAppStateFake() {
  AppState.addEventListener = (_eventType, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

export async function setAppState(appState: "active" | "background") {
  await act(async () => listeners.forEach((listener) => listener(appState)));
}
