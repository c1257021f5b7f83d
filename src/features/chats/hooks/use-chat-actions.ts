import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import type { IconComponent } from "shared/components/Icon";
import { showErrorToast, showToast } from "shared/utils/toast";
import { selectConversation } from "store/conversations/selectors";
import { updatePreferences } from "store/conversations/thunks";
import { useAppDispatch, useAppSelector } from "store/hooks";

export type ChatAction = { label: string; icon: IconComponent; onPress: () => void };

type Preferences = Omit<Parameters<typeof updatePreferences>[0], "conversationId">;

/** Each action toggles one of the user's own preferences for the chat. */
export const useChatActions = (
  conversationId: string
): Record<"pin" | "mute" | "archive", ChatAction> => {
  const dispatch = useAppDispatch();
  const isPinned = useAppSelector(
    (state) => !!selectConversation(state, conversationId)?.pinned_at
  );
  const isMuted = useAppSelector((state) => !!selectConversation(state, conversationId)?.muted);
  const isArchived = useAppSelector(
    (state) => !!selectConversation(state, conversationId)?.archived
  );

  const savePreferences = (preferences: Preferences) =>
    void dispatch(updatePreferences({ conversationId, ...preferences })).catch(showErrorToast);

  const archiveChat = () => {
    showToast("Chat archived", {
      action: {
        label: "Undo",
        onPress: () => savePreferences({ archived: false, pinned: isPinned })
      }
    });
    savePreferences({ archived: true, pinned: false });
  };

  return {
    pin: isPinned
      ? { label: "Unpin", icon: PinOff, onPress: () => savePreferences({ pinned: false }) }
      : {
          label: "Pin",
          icon: Pin,
          onPress: () => savePreferences({ pinned: true, archived: false })
        },
    mute: isMuted
      ? { label: "Unmute", icon: Bell, onPress: () => savePreferences({ muted: false }) }
      : { label: "Mute", icon: BellOff, onPress: () => savePreferences({ muted: true }) },
    archive: isArchived
      ? {
          label: "Unarchive",
          icon: ArchiveRestore,
          onPress: () => savePreferences({ archived: false })
        }
      : { label: "Archive", icon: Archive, onPress: archiveChat }
  };
};
