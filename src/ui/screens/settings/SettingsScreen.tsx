import Constants from "expo-constants";
import { StyleSheet, View } from "react-native";

import { useIsOffline } from "../../../app/live/useIsOffline";
import { useServices } from "../../../app/services/ServicesProvider";
import { DestructiveRow } from "../../components/DestructiveRow";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenLayout } from "../../components/ScreenLayout";
import { ScrollContainer } from "../../components/ScrollContainer";
import { SectionHeader } from "../../components/SectionHeader";
import { ChangesOfflineBanner } from "../../editors/ChangesOfflineBanner";
import { ConfirmedActionRow } from "../../editors/ConfirmedActionRow";
import type { RootScreenProps } from "../../navigation/routes";
import { SPACING } from "../../theme/metrics";
import { AccountSection } from "./AccountSection";
import { AlarmDeliverySection } from "./AlarmDeliverySection";

export function SettingsScreen({ navigation }: RootScreenProps<"Settings">) {
  const { sessionManager } = useServices();
  const isOffline = useIsOffline();
  return (
    <ScreenLayout header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <ScrollContainer>
        <ChangesOfflineBanner />
        <AlarmDeliverySection />
        <AccountSection />
        <SectionHeader title="About" />
        <ListGroup>
          <ListRow
            icon="shield"
            title="Safety"
            subtitle="Farpanel is not an emergency stop or an isolation device. Isolate equipment on site before you work on it."
          />
          <ListRow icon="info" title="Version" value={Constants.expoConfig?.version} />
        </ListGroup>
        <View style={styles.actions}>
          <ConfirmedActionRow
            label="Sign out"
            icon="logout"
            title="Sign out?"
            consequence="Alarms won’t reach this phone until you sign in again."
            confirmLabel="Sign out of this phone"
            onConfirm={() => sessionManager.signOut()}
          />
          <DestructiveRow
            label="Delete account"
            disabled={isOffline}
            onPress={() => navigation.navigate("AccountDelete")}
          />
        </View>
      </ScrollContainer>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.gap, marginTop: SPACING.gap },
});
