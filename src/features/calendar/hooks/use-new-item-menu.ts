import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import SquareCheck from "lucide-react-native/icons/square-check";
import { DateTime } from "luxon";
import { useDrawer } from "core/drawer";
import { selectSelectedDay } from "store/calendar/selectors";
import { useAppStore } from "store/hooks";
import { formatDay } from "../utils/days";

export const useNewItemMenu = (): (() => void) => {
  const navigation = useNavigation();
  const { showMenu } = useDrawer();
  const store = useAppStore();

  return () => {
    const day = selectSelectedDay(store.getState()) ?? formatDay(DateTime.now());
    showMenu({
      title: "New",
      actions: [
        {
          label: "New meeting",
          description: "Set a time, and link a chat if you like",
          icon: CalendarPlus,
          onPress: () => navigation.navigate("MeetingEditor", { day })
        },
        {
          label: "New reminder",
          description: "Get an alert at a time you choose",
          icon: Bell,
          onPress: () => navigation.navigate("NewReminder", { day })
        },
        {
          label: "New to-do",
          description: "Stays on Today until you tick it",
          icon: SquareCheck,
          onPress: () => navigation.navigate("NewTodo", { day })
        }
      ]
    });
  };
};
