import { useAnnouncement } from "shared/hooks/use-announcement";
import { Text, type TextProps } from "./Text";

type Props = Pick<TextProps, "align" | "style"> & { message: string | undefined };

export const FieldError = ({ message, ...props }: Props) => {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="label" color="error" {...props}>
      {message}
    </Text>
  );
};
