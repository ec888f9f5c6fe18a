import { act } from "@testing-library/react-native";
import type { ComponentType } from "react";

import { ExportScreen } from "../../src/ui/editors/exports/ExportScreen";
import { DeviceTabs } from "../../src/ui/navigation/DeviceTabs";
import { advanceTime, type ChannelScreenOptions, renderChannelScreens } from "./renderChannelScreens";

/** Like `renderChannelScreens`, with the device's tabs and the Export screen, on 8 January 2027 at 14:32. */
export async function renderRecordScreens(options: ChannelScreenOptions) {
  jest.setSystemTime(Date.parse("2027-01-08T14:32:00"));
  const screens = { Device: DeviceTabs as ComponentType, Export: ExportScreen as ComponentType };
  const app = await renderChannelScreens({ ...options, initialRouteName: "Favorites", screens });

  async function openScreen(name: keyof typeof screens, params?: object) {
    act(() => app.navigation.navigate(name, { deviceId: "device-1", ...params }));
    await advanceTime();
    // The device's response mounts components that have queries of their own.
    await advanceTime();
  }

  return { ...app, openScreen };
}

export function getSearchParams(request: Request) {
  return Object.fromEntries(new URL(request.url).searchParams);
}
