import CloudOff from "lucide-react-native/icons/cloud-off";
import { EmptyState } from "./EmptyState";

type Props = { title: string; message?: string; onRetry: () => void; isRetrying?: boolean };

export const ErrorState = ({
  title,
  message = "Check your connection and try again.",
  onRetry,
  isRetrying
}: Props) => (
  <EmptyState
    icon={CloudOff}
    title={title}
    message={message}
    action={{ label: "Try again", variant: "secondary", onPress: onRetry, isBusy: isRetrying }}
  />
);
