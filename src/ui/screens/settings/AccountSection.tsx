import { useNavigation } from "@react-navigation/native";

import { useAccount } from "../../../app/account/useAccount";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import type { RootNavigation } from "../../navigation/routes";
import { EmailConfirmationBanner } from "./EmailConfirmationBanner";

export function AccountSection() {
  const navigation = useNavigation<RootNavigation>();
  const { displayName, email, hasPassword } = useAccount();
  const isOffline = useIsOffline();
  return (
    <>
      <SectionHeader title="Account" />
      <EmailConfirmationBanner />
      <ListGroup>
        <ListRow icon="mail" title="E-mail" subtitle={email} />
        <ListRow
          icon="person"
          title="Name"
          subtitle={displayName}
          chevron
          disabled={isOffline}
          onPress={() => navigation.navigate("ProfileEdit")}
        />
        <ListRow
          icon="key"
          title={hasPassword ? "Change password" : "Set a password"}
          subtitle={hasPassword ? undefined : "You sign in with one-time codes"}
          chevron
          disabled={isOffline}
          onPress={() => navigation.navigate("PasswordEdit")}
        />
      </ListGroup>
    </>
  );
}
