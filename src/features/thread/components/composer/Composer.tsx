import { useMemoizedFn } from "ahooks";
import Reply from "lucide-react-native/icons/reply";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { useEffect, useRef } from "react";
import type { TextInput } from "react-native";
import type { Quote } from "shared/api/models";
import { isolateBidirectionalText } from "shared/utils/text";
import { selectConversationTitle } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { getMessageSummary } from "store/messages/text";
import { selectDisplayName } from "store/profiles/selectors";
import { selectAccountId } from "store/session/selectors";
import { useComposer } from "../../hooks/use-composer";
import { AttachmentStrip } from "./AttachmentStrip";
import { ComposerBanner } from "./ComposerBanner";
import { ComposerCard } from "./ComposerCard";
import { ComposerTools } from "./ComposerTools";

// A longer placeholder would wrap and make the empty input two lines high.
const MAX_PLACEHOLDER_TITLE_LENGTH = 20;

const ReplyBanner = ({ quote, onCancel }: { quote: Quote; onCancel: () => void }) => {
  const name = useAppSelector((state) =>
    quote.sender_id === selectAccountId(state)
      ? "yourself"
      : isolateBidirectionalText(selectDisplayName(state, quote.sender_id))
  );
  return (
    <ComposerBanner
      icon={Reply}
      title={`Replying to ${name}`}
      summary={getMessageSummary(quote)}
      cancelLabel="Cancel reply"
      onCancel={onCancel}
    />
  );
};

type Props = { conversationId: string; onSend: () => void };

export const Composer = ({ conversationId, onSend }: Props) => {
  const composer = useComposer(conversationId);
  const title = useAppSelector((state) => selectConversationTitle(state, conversationId));
  const hasPhotos = composer.photos.length > 0;
  const prompt = title.length > MAX_PLACEHOLDER_TITLE_LENGTH ? "Message" : `Message ${title}`;
  const addPhotos = useMemoizedFn(composer.addPhotos);

  const inputRef = useRef<TextInput>(null);
  const replyToId = composer.replyTo?.id;
  useEffect(() => {
    if (replyToId) inputRef.current?.focus();
  }, [replyToId]);

  const handleSend = () => {
    void composer.send();
    onSend();
  };

  return (
    <ComposerCard
      inputRef={inputRef}
      label="Message"
      placeholder={hasPhotos ? "Add a caption" : prompt}
      text={composer.text}
      onChangeText={composer.setText}
      isTextOptional={hasPhotos}
      submit={{ label: "Send", icon: SendHorizontal, onPress: handleSend }}
      tools={
        <ComposerTools
          conversationId={conversationId}
          canAddPhotos={composer.canAddPhotos}
          onAddPhotos={addPhotos}
        />
      }
    >
      {composer.replyTo && <ReplyBanner quote={composer.replyTo} onCancel={composer.cancelReply} />}
      {hasPhotos && <AttachmentStrip photos={composer.photos} onRemove={composer.removePhoto} />}
    </ComposerCard>
  );
};
