import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useDrawer } from "core/drawer";
import type { CalendarItem } from "store/calendar/items";
import { useAppSelector } from "store/hooks";
import { selectAccountId } from "store/session/selectors";
import { getDeleteLabel, useDeleteItem } from "./use-delete-item";

/** Returns the press handlers of an agenda row. A long press offers Edit and Delete to its owner. */
export const useItemPress = (
  item: CalendarItem
): { onPress: () => void; onLongPress?: () => void } => {
  const navigation = useNavigation();
  const { showMenu } = useDrawer();
  const deleteItem = useDeleteItem();
  const accountId = useAppSelector(selectAccountId);

  const onPress = () => navigation.navigate("CalendarItem", { kind: item.kind, id: item.id });
  if (item.kind === "meeting" && item.owner_id !== accountId) return { onPress };

  const openEditor = () =>
    item.kind === "meeting"
      ? navigation.navigate("MeetingEditor", { meetingId: item.id })
      : onPress();
  const onLongPress = () =>
    showMenu({
      title: item.title,
      actions: [
        { label: "Edit", icon: Pencil, onPress: openEditor },
        {
          label: getDeleteLabel(item),
          icon: Trash,
          isDestructive: true,
          onPress: () => void deleteItem(item)
        }
      ]
    });
  return { onPress, onLongPress };
};
