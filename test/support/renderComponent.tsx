import { render } from "@testing-library/react-native";
import type { PropsWithChildren, ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

function Providers({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders a component that takes props and fetches nothing. */
export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
