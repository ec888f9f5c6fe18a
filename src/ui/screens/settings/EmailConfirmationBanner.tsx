import { useNavigation } from "@react-navigation/native";

import { useIsOffline } from "../../../app/live/useIsOffline";
import { useCurrentUser } from "../../../app/session/useCurrentUser";
import { Banner } from "../../components/Banner";
import type { RootNavigation } from "../../navigation/routes";

/** Renders only while the account's address is unverified. */
export function EmailConfirmationBanner() {
  const navigation = useNavigation<RootNavigation>();
  const { emailVerified } = useCurrentUser();
  const isOffline = useIsOffline();
  if (emailVerified) return null;
  return (
    <Banner
      icon="mark_email_unread"
      message="Confirm your e-mail to get invitations and alarms there."
      action={{
        label: "Confirm",
        accessibilityLabel: "Confirm e-mail",
        disabled: isOffline,
        onPress: () => navigation.navigate("EmailConfirm"),
      }}
    />
  );
}
