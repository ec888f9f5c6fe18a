import type { StyleProp, ViewStyle } from "react-native";

import { IconButton } from "../../../components/IconButton";
import type { ChannelTileProps } from "./ChannelTileProps";
import { useOpenChannelEditor } from "./useOpenChannelEditor";

interface EditChannelButtonProps extends ChannelTileProps {
  readonly style?: StyleProp<ViewStyle>;
}

export function EditChannelButton({ channel, availability, style }: EditChannelButtonProps) {
  const openEditor = useOpenChannelEditor(channel);
  return (
    <IconButton
      icon="edit"
      label={`Edit ${channel.name}`}
      tone="link"
      size={19}
      disabled={availability === "phoneOffline"}
      onPress={openEditor}
      style={style}
    />
  );
}
