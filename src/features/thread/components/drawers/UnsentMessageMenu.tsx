import Copy from "lucide-react-native/icons/copy";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash-2";
import { ActionMenu } from "core/drawer/ActionMenu";
import { useAppDispatch } from "store/hooks";
import { entryRetried } from "store/outbox/slice";
import type { MessageEntry } from "store/outbox/types";
import { useMessageCommands } from "../../hooks/use-message-commands";

export const UnsentMessageMenu = ({ entry }: { entry: MessageEntry }) => {
  const dispatch = useAppDispatch();
  const { copyText, discardEntry } = useMessageCommands();
  const { body } = entry.payload;
  return (
    <ActionMenu
      actions={[
        entry.status === "failed" && {
          label: "Retry",
          icon: RotateCw,
          onPress: () => dispatch(entryRetried(entry.id))
        },
        body !== "" && { label: "Copy", icon: Copy, onPress: () => copyText(body) },
        { label: "Delete", icon: Trash, isDestructive: true, onPress: () => discardEntry(entry) }
      ]}
    />
  );
};
