import { useNavigation } from "@react-navigation/native";

import { formatHardwareLabel } from "../../../app/channels/channelSettings";
import { useFavoriteToggle } from "../../../app/favorites/useFavoriteToggle";
import { useIsOffline } from "../../../app/live/useIsOffline";
import type { Channel, Device } from "../../../protocol/api/types";
import { HeaderTextButton } from "../../components/HeaderTextButton";
import { IconButton } from "../../components/IconButton";
import { ScreenHeader } from "../../components/ScreenHeader";
import { showToast } from "../../components/showToast";
import type { LabeledAction } from "../../components/TextLink";

interface ChannelEditorHeaderProps {
  readonly device: Device;
  readonly channel: Channel | undefined;
  readonly saveAction: LabeledAction;
}

export function ChannelEditorHeader({ device, channel, saveAction }: ChannelEditorHeaderProps) {
  const { goBack } = useNavigation();
  const editTitle = channel?.kind === "ir" ? "Edit remote" : "Edit channel";
  return (
    <ScreenHeader
      title={channel ? editTitle : "Add remote"}
      subtitle={channel ? `${formatHardwareLabel(channel)} · ${device.name}` : device.name}
      onBack={goBack}
      actions={
        <>
          {channel && <FavoriteStarButton channel={channel} />}
          <HeaderTextButton {...saveAction} />
        </>
      }
    />
  );
}

function FavoriteStarButton({ channel }: { readonly channel: Channel }) {
  const { isAvailable, isFavorite, toggleFavorite } = useFavoriteToggle(channel, showToast);
  const isOffline = useIsOffline();
  if (!isAvailable) return null;
  return (
    <IconButton
      icon="star"
      label={`Favorite ${channel.name}`}
      tone={isFavorite ? "accent" : "default"}
      outlined={!isFavorite}
      selected={isFavorite}
      disabled={isOffline}
      onPress={toggleFavorite}
    />
  );
}
