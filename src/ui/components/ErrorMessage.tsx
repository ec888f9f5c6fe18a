import type { IconName } from "../theme/icons";
import { EmptyListMessage } from "./EmptyListMessage";

interface ErrorMessageProps {
  readonly title?: string;
  /** The cause, in the user's words. */
  readonly message: string;
  readonly icon?: IconName;
  readonly onRetry: () => void;
  readonly busy?: boolean;
}

export function ErrorMessage({
  title = "Couldn’t load this",
  message,
  icon = "error",
  onRetry,
  busy,
}: ErrorMessageProps) {
  return (
    <EmptyListMessage
      icon={icon}
      iconTone="warning"
      title={title}
      message={message}
      action={{ label: "Retry", icon: "refresh", onPress: onRetry, busy }}
    />
  );
}
