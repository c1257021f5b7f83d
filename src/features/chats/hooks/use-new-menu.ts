import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import MessageSquare from "lucide-react-native/icons/message-square";
import Phone from "lucide-react-native/icons/phone";
import Send from "lucide-react-native/icons/send";
import Users from "lucide-react-native/icons/users";
import { useDrawer } from "core/drawer";

export const useNewMenu = (): (() => void) => {
  const navigation = useNavigation();
  const { showMenu } = useDrawer();

  return () =>
    showMenu({
      title: "New",
      actions: [
        {
          label: "New chat",
          description: "Message one person",
          icon: MessageSquare,
          onPress: () => navigation.navigate("NewChat")
        },
        {
          label: "New group",
          description: "Talk with several people at once",
          icon: Users,
          onPress: () => navigation.navigate("NewGroup")
        },
        {
          label: "New call",
          description: "Start an audio or video call",
          icon: Phone,
          onPress: () => navigation.navigate("NewCall")
        },
        {
          label: "Bulk message",
          description: "Send one message to many, privately",
          icon: Send,
          onPress: () => navigation.navigate("BulkRecipients")
        },
        {
          label: "New meeting",
          description: "Put it in your calendar",
          icon: CalendarPlus,
          onPress: () => navigation.navigate("MeetingEditor", {})
        }
      ]
    });
};
