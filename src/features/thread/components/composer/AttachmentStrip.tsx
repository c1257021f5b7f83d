import { Image } from "expo-image";
import X from "lucide-react-native/icons/x";
import { ScrollView, View } from "react-native";
import type { PickedImage } from "core/services/device";
import { createThemedStyles, radius, spacing } from "core/theme";
import { Icon } from "shared/components/Icon";
import { Touchable } from "shared/components/Touchable";

type Props = { photos: PickedImage[]; onRemove: (photo: PickedImage) => void };

export const AttachmentStrip = ({ photos, onRemove }: Props) => {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={index}
          aria-label={`Remove photo ${index + 1}`}
          onPress={() => onRemove(photo)}
        >
          <Image accessibilityLabel="" source={photo} style={styles.photo} />
          <View style={styles.removeMark}>
            <Icon icon={X} size={12} color="onPrimary" strokeWidth={3} />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  photo: {
    width: 64,
    height: 64,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceStrong
  },
  removeMark: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.primary
  }
}));
