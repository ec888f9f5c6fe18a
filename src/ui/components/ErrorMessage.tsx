import { EmptyListMessage } from "./EmptyListMessage";

interface ErrorMessageProps {
  readonly title: string;
  /** The cause, in the user's words. */
  readonly message: string;
  readonly onRetry: () => void;
}

export function ErrorMessage({ title, message, onRetry }: ErrorMessageProps) {
  return (
    <EmptyListMessage
      icon="error"
      iconTone="warning"
      title={title}
      message={message}
      action={{ label: "Retry", icon: "refresh", onPress: onRetry }}
    />
  );
}
