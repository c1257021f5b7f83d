import { useMutation } from "@tanstack/react-query";
import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import type { Message } from "shared/api/models";
import { useDiscardGuard } from "shared/hooks/use-discard-guard";
import { useAppDispatch } from "store/hooks";
import { getMessageSummary } from "store/messages/text";
import { editMessage } from "store/messages/thunks";
import { showChatError } from "../../utils/show-chat-error";
import { ComposerBanner } from "./ComposerBanner";
import { ComposerCard } from "./ComposerCard";

type Props = { message: Message; onClose: () => void };

/** Has a text of its own, so the chat's draft is untouched by an edit. */
export const MessageEditor = ({ message, onClose }: Props) => {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(message.body);
  const hasChanges = text.trim() !== message.body;
  useDiscardGuard(hasChanges);

  const { mutate: saveEdit, isPending } = useMutation({
    mutationFn: () => dispatch(editMessage({ messageId: message.id, body: text })),
    onSuccess: onClose,
    onError: showChatError
  });

  return (
    <ComposerCard
      autoFocus
      label="Edited message"
      placeholder={message.photo ? "Add a caption" : "Message"}
      text={text}
      onChangeText={setText}
      isTextOptional={message.photo !== null}
      submit={{
        label: "Save",
        icon: Check,
        isBusy: isPending,
        onPress: hasChanges ? saveEdit : onClose
      }}
    >
      <ComposerBanner
        icon={Pencil}
        title="Editing message"
        summary={getMessageSummary(message)}
        cancelLabel="Cancel edit"
        onCancel={onClose}
      />
    </ComposerCard>
  );
};
