import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { ScrollView } from "react-native";
import { useServices } from "core/services";
import { createThemedStyles, spacing } from "core/theme";
import type { Message } from "shared/api/models";
import { useMediaSource } from "shared/api/use-media-source";
import { DetailHeader } from "shared/components/DetailHeader";
import { ErrorState } from "shared/components/ErrorState";
import { IconButton } from "shared/components/IconButton";
import { Screen } from "shared/components/Screen";
import { Text } from "shared/components/Text";
import { useDateFormat } from "shared/hooks/use-date-format";
import { showToast } from "shared/utils/toast";
import { useAppSelector } from "store/hooks";
import { selectAuthorName } from "../utils/thread-selectors";
import { ZoomableImage } from "./ZoomableImage";

type Props = { message: Message; photo: NonNullable<Message["photo"]> };

export const PhotoViewer = ({ message, photo }: Props) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { formatDayAndTime } = useDateFormat();
  const name = useAppSelector((state) => selectAuthorName(state, message.sender_id));
  const source = useMediaSource(photo.path);
  const [hasFailed, setHasFailed] = useState(false);

  const { mutate: sharePhoto, isPending: isSharing } = useMutation({
    mutationFn: () => sharing.shareImage({ url: source?.uri ?? "", headers: source?.headers }),
    onError: () =>
      showToast("The photo couldn’t be shared. Check your connection.", { tone: "error" })
  });

  return (
    <Screen style={styles.screen}>
      <DetailHeader
        hasDivider={false}
        trailing={
          <IconButton icon={Share} label="Share" disabled={isSharing} onPress={sharePhoto} />
        }
      >
        <Text role="heading" weight="semibold" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {formatDayAndTime(message.created_at)}
        </Text>
      </DetailHeader>
      {hasFailed ? (
        <ErrorState title="Couldn’t load the photo" onRetry={() => setHasFailed(false)} />
      ) : (
        <ZoomableImage
          accessible
          accessibilityLabel="Full-screen photo"
          source={source}
          size={photo}
          onError={() => setHasFailed(true)}
          onDismiss={navigation.goBack}
        />
      )}
      {message.body !== "" && (
        <ScrollView style={styles.caption}>
          <Text>{message.body}</Text>
        </ScrollView>
      )}
    </Screen>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.media },
  caption: { flexGrow: 0, maxHeight: "20%", margin: spacing.gutter }
}));
