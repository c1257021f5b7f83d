import Star from "lucide-react-native/icons/star";
import { StyleSheet } from "react-native";
import { useServices } from "core/services";
import { MIN_TOUCH_SIZE, useTheme } from "core/theme";
import { Touchable } from "shared/components/Touchable";
import { updateContact } from "store/contacts/thunks";
import type { Contact } from "store/contacts/types";
import { useAppDispatch } from "store/hooks";

export const FavoriteButton = ({ contact }: { contact: Contact }) => {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { colors } = useTheme();
  const isFavorite = contact.record?.isFavorite ?? false;

  const toggleFavorite = () => {
    haptics.play("selection");
    dispatch(updateContact(contact.key, { isFavorite: !isFavorite }));
  };

  return (
    <Touchable
      aria-label={isFavorite ? "Remove from favorites" : "Add to favorites"}
      onPress={toggleFavorite}
      style={styles.target}
    >
      <Star
        color={isFavorite ? colors.warning : colors.text}
        fill={isFavorite ? colors.warning : colors.transparent}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center"
  }
});
