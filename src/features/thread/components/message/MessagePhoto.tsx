import { useNavigation } from "@react-navigation/native";
import { useRecyclingState } from "@shopify/flash-list";
import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { StyleSheet, View } from "react-native";
import { createThemedStyles, radius, spacing } from "core/theme";
import type { Message } from "shared/api/models";
import { useMediaSource } from "shared/api/use-media-source";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useAppSelector } from "store/hooks";
import { selectUploadProgress } from "store/outbox/selectors";
import { getThumbnailFrame } from "../../utils/photo-size";
import { isStored, type ThreadMessage } from "../../utils/thread-items";
import { MENU_ACCESSIBILITY_ACTIONS } from "./MessageText";

type Props = {
  message: ThreadMessage;
  photo: NonNullable<Message["photo"]>;
  onOpenMenu: () => void;
};

export const MessagePhoto = ({ message, photo, onOpenMenu }: Props) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const source = useMediaSource(photo.path);
  const [hasFailed, setHasFailed] = useRecyclingState(false, [source]);
  const percentage = useAppSelector((state) =>
    isStored(message) || message.status === "failed"
      ? undefined
      : Math.round(100 * selectUploadProgress(state, message.id))
  );

  const handlePress = () => {
    if (hasFailed) setHasFailed(false);
    else if (!isStored(message)) onOpenMenu();
    else {
      const { conversation_id: conversationId, id: messageId } = message;
      navigation.navigate("PhotoViewer", { conversationId, messageId });
    }
  };

  return (
    <Touchable
      aria-label={hasFailed ? "Reload photo" : "Photo"}
      accessibilityActions={MENU_ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onOpenMenu}
      onPress={handlePress}
      onLongPress={onOpenMenu}
      style={[styles.frame, getThumbnailFrame(photo)]}
    >
      {hasFailed ? (
        <>
          <Icon icon={ImageOff} size={24} color="textMuted" />
          <Text variant="label" color="textMuted">
            Tap to reload
          </Text>
        </>
      ) : (
        <Image
          accessibilityLabel=""
          source={source}
          // Unchanged by the upload, so the local image stays until the stored one has loaded.
          recyclingKey={isStored(message) ? message.client_id : message.id}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {percentage !== undefined && (
        <View
          role="progressbar"
          aria-label="Uploading"
          aria-valuenow={percentage}
          style={styles.overlay}
        >
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${percentage}%` }]} />
          </View>
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: "100%",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    marginVertical: spacing.xxs,
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.surfaceStrong
  },
  overlay: {
    position: "absolute",
    inset: 0,
    justifyContent: "center",
    paddingHorizontal: spacing.section,
    backgroundColor: colors.backdrop
  },
  track: { height: 6, borderRadius: radius.full, backgroundColor: colors.backdrop },
  bar: { height: 6, minWidth: 6, borderRadius: radius.full, backgroundColor: colors.onMedia }
}));
