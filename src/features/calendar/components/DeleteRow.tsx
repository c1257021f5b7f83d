import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { ListRow } from "shared/components/ListRow";
import type { CalendarItem } from "store/calendar/items";
import { getDeleteLabel, useDeleteItem } from "../hooks/use-delete-item";

/** Deletes the item of a detail page, and closes the page. */
export const DeleteRow = ({ item }: { item: CalendarItem }) => {
  const navigation = useNavigation();
  const deleteItem = useDeleteItem();
  const handlePress = async () => {
    if (await deleteItem(item)) navigation.goBack();
  };
  return <ListRow icon={Trash} title={getDeleteLabel(item)} isDestructive onPress={handlePress} />;
};
