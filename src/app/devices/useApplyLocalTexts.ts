import { useCallback } from "react";

import type { ChannelSummary } from "../../protocol/api/types";
import { useServices } from "../services/ServicesProvider";
import { useStore } from "../services/Store";

/** Returns a function that gives a channel of the test device the texts that were saved on this phone. */
export function useApplyLocalTexts(): <AnyChannel extends ChannelSummary>(channel: AnyChannel) => AnyChannel {
  const textsByChannelId = useStore(useServices().localChannelTexts.textsByChannelId);
  return useCallback(
    (channel) => (channel.id in textsByChannelId ? { ...channel, ...textsByChannelId[channel.id] } : channel),
    [textsByChannelId],
  );
}
