import { AppState } from "react-native";

/**
 * Calls `listener` when the app resumes or goes to the background. The iOS "inactive" state is
 * ignored, because the app keeps running under a system prompt or Control Center.
 */
export function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") listener(true);
    if (appState === "background") listener(false);
  });
  return () => {
    subscription.remove();
  };
}
