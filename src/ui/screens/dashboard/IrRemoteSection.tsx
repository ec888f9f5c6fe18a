import { useNavigation } from "@react-navigation/native";

import { MAX_IR_ENTRY_COUNT } from "../../../app/channels/channelSettings";
import type { Availability } from "../../../app/dashboard/availability";
import type { Device } from "../../../protocol/api/types";
import { Banner } from "../../components/Banner";
import { SectionHeader } from "../../components/SectionHeader";
import { ThemedText } from "../../components/ThemedText";
import type { RootNavigation } from "../../navigation/routes";
import { IrEntryGroup } from "./channelGroups";

interface IrRemoteSectionProps {
  readonly device: Device;
  readonly availability: Availability;
}

export function IrRemoteSection({ device: { id, channels, isShared }, availability }: IrRemoteSectionProps) {
  const navigation = useNavigation<RootNavigation>();
  const entryCount = channels.filter(({ kind }) => kind === "ir").length;
  const isFull = entryCount >= MAX_IR_ENTRY_COUNT;
  if (isShared && entryCount === 0) return null;

  const addAction = {
    label: "Add remote",
    disabled: isFull || availability === "phoneOffline",
    onPress: () => navigation.navigate("ChannelEdit", { deviceId: id }),
  };
  return (
    <>
      <SectionHeader title="IR remote" action={isShared ? undefined : addAction} />
      <IrEntryGroup channels={channels} availability={availability} canLearnCodes={!isShared} />
      {entryCount === 0 && (
        <Banner
          icon="settings_remote"
          title="No remotes yet"
          message="Add one to switch an air conditioner, or anything else that only takes a remote."
        />
      )}
      {isFull && (
        <ThemedText variant="caption" tone="secondary">
          A device can have {MAX_IR_ENTRY_COUNT} remotes. Delete one to add another.
        </ThemedText>
      )}
    </>
  );
}
