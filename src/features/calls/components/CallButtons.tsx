import Phone from "lucide-react-native/icons/phone";
import Video from "lucide-react-native/icons/video";
import { StyleSheet, View } from "react-native";
import { IconButton } from "shared/components/IconButton";
import type { CallMedia } from "store/calls/types";
import { useStartCall } from "../hooks/use-start-call";

type Props = ({ conversationId: string } | { userId: string }) & {
  /** Tells the buttons of a list's rows apart for a screen reader. */
  name?: string;
};

export const CallButtons = ({ name, ...target }: Props) => {
  const startCall = useStartCall();
  const getButtonProps = (label: string, media: CallMedia) => ({
    label: name ? `${label} ${name}` : label,
    onPress: () => startCall({ ...target, media })
  });

  return (
    <View style={styles.row}>
      <IconButton icon={Phone} iconSize={22} {...getButtonProps("Audio call", "audio")} />
      <IconButton icon={Video} {...getButtonProps("Video call", "video")} />
    </View>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: "row" } });
