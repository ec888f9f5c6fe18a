import { formatTimePhrase } from "../../../app/format/times";
import { useSession } from "../../../app/session/useSession";
import { useCurrentTime } from "../../../app/time/useCurrentTime";
import type { Device } from "../../../protocol/api/types";
import { Banner } from "../../components/Banner";
import { StrongText } from "../../components/StrongText";

/** Renders before the first command too, so that the first tap does not move the tiles below. */
export function ControllerBanner({ device }: { readonly device: Device }) {
  const now = useCurrentTime();
  const currentUserId = useSession().credentials?.user.id;
  const { lastOperatorId, lastOperatorName, lastOperatedAt } = device;
  if (lastOperatedAt === null) return <Banner icon="person" message="No one has operated this device yet" />;

  const message = (
    <>
      Last operated by <StrongText>{lastOperatorName}</StrongText>
      {lastOperatorId === currentUserId && device.isShared && " (you)"} {formatTimePhrase(lastOperatedAt, now)}
    </>
  );
  return <Banner icon="person" message={message} />;
}
