import { useNavigation } from "@react-navigation/native";

import type { Channel } from "../../../../protocol/api/types";
import type { RootNavigation } from "../../../navigation/routes";

export function useOpenChannelEditor({ id, deviceId }: Channel): () => void {
  const navigation = useNavigation<RootNavigation>();
  return () => navigation.navigate("ChannelEdit", { deviceId, channelId: id });
}
