import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "../../../app/errors/errorMessages";
import { useOpenTestDevice } from "../../../app/session/useOpenTestDevice";
import { hasErrorCode } from "../../../protocol/api/ApiError";
import { AppLogo } from "../../components/AppLogo";
import { InlineError } from "../../components/InlineError";
import { RaisedButton } from "../../components/RaisedButton";
import { ScreenLayout } from "../../components/ScreenLayout";
import { ScrollContainer } from "../../components/ScrollContainer";
import { ThemedText } from "../../components/ThemedText";
import type { RootScreenProps } from "../../navigation/routes";
import { SPACING } from "../../theme/metrics";

const NO_TEST_DEVICE_MESSAGE = "The test device isn’t available right now. Sign in to use your own.";

export function StartScreen({ navigation }: RootScreenProps<"Start">) {
  const { mutate, isPending, error } = useOpenTestDevice();

  function openTestDevice(): void {
    mutate(undefined, { onSuccess: (deviceId) => navigation.navigate("Device", { deviceId }) });
  }

  return (
    <ScreenLayout background="surface">
      <ScrollContainer alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <AppLogo />
          <ThemedText role="heading" variant="display" style={styles.appName}>
            Farpanel
          </ThemedText>
          <ThemedText variant="lead" tone="secondary" align="center">
            Watch and switch your equipment from anywhere. Know the moment something goes wrong.
          </ThemedText>
        </View>
        {error && (
          <InlineError message={hasErrorCode(error, "notFound") ? NO_TEST_DEVICE_MESSAGE : getErrorMessage(error)} />
        )}
        <RaisedButton label="Try test device" busy={isPending} onPress={openTestDevice} />
        <RaisedButton label="Sign in" variant="secondary" onPress={() => navigation.navigate("SignIn")} />
        <ThemedText variant="caption" tone="secondary" align="center">
          The test device needs no account.
        </ThemedText>
      </ScrollContainer>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.large },
  introduction: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.gap,
    paddingVertical: SPACING.large,
  },
  appName: { marginTop: SPACING.small },
});
