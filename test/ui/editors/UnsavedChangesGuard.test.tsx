import { createNavigationContainerRef, NavigationContainer, type ParamListBase } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { UnsavedChangesGuard } from "../../../src/ui/editors/UnsavedChangesGuard";
import { renderComponent } from "../../support/renderComponent";

const Stack = createNativeStackNavigator();

jest.useFakeTimers();

function leaveEditor({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const navigation = createNavigationContainerRef<ParamListBase>();
  renderComponent(
    <NavigationContainer ref={navigation} initialState={{ routes: [{ name: "List" }, { name: "Editor" }] }}>
      <Stack.Navigator>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Editor">{() => <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => navigation.goBack());
  return navigation;
}

it("leaves an unchanged editor at once", () => {
  const navigation = leaveEditor({ hasUnsavedChanges: false });

  expect(navigation.getCurrentRoute()?.name).toBe("List");
});

it("stays and asks if there are unsaved changes", () => {
  const navigation = leaveEditor({ hasUnsavedChanges: true });

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  expect(navigation.getCurrentRoute()?.name).toBe("Editor");
});

it("leaves once the user discards the changes", async () => {
  const navigation = leaveEditor({ hasUnsavedChanges: true });

  await userEvent.press(screen.getByRole("button", { name: "Discard" }));

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe("List"));
});
