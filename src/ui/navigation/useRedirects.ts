import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { useServices } from "../../app/services/ServicesProvider";
import { useSession } from "../../app/session/useSession";
import type { PushMessage } from "../../protocol/push/PushGateway";
import { showToast } from "../components/showToast";
import type { RootStackParamList } from "./routes";

type RootNavigationRef = NavigationContainerRef<RootStackParamList>;

export function useExpiredSessionRedirect(navigationRef: RootNavigationRef): void {
  const session = useSession();

  useEffect(() => {
    if (session.status !== "expired") return;
    navigationRef.navigate("SignIn", { email: session.email });
    showToast({ title: "You’ve been signed out", message: "Sign in again to see your devices.", icon: "lock" });
  }, [navigationRef, session]);
}

/** Opens Alarms after a tap on a notification. With no account, the tap waits for the sign-in. */
export function useNotificationRedirect(navigationRef: RootNavigationRef): void {
  const { pushGateway } = useServices();
  const isSignedIn = useSession().status === "signedIn";
  const [latestTap, setLatestTap] = useState<PushMessage | null>(null);
  const handledTapRef = useRef<PushMessage | null>(null);

  useEffect(() => {
    return pushGateway.onMessage((message) => {
      if (message.event === "tapped") setLatestTap(message);
    });
  }, [pushGateway]);

  useEffect(() => {
    if (latestTap === handledTapRef.current) return;
    if (isSignedIn) {
      handledTapRef.current = latestTap;
      navigationRef.navigate("Home", { screen: "Alarms" }, { pop: true });
    } else {
      navigationRef.navigate("SignIn", undefined, { pop: true, merge: true });
    }
  }, [isSignedIn, latestTap, navigationRef]);
}
