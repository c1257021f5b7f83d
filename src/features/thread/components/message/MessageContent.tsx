import Ban from "lucide-react-native/icons/ban";
import Forward from "lucide-react-native/icons/forward";
import { StyleSheet, View } from "react-native";
import { useServices } from "core/services";
import { spacing, type TextVariant } from "core/theme";
import { MeetingCard } from "features/calendar/components/MeetingCard";
import { Icon, type IconComponent } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { useMessageActions } from "../../hooks/use-message-actions";
import { getDisplayedContent } from "../../utils/displayed-content";
import { isStored, type ThreadMessage } from "../../utils/thread-items";
import { MessagePhoto } from "./MessagePhoto";
import { MessageText } from "./MessageText";
import { QuoteLine } from "./QuoteLine";

const Note = (props: { icon: IconComponent; text: string; variant: TextVariant }) => (
  <View style={styles.note}>
    <Icon icon={props.icon} size={14} color="textMuted" />
    <Text variant={props.variant} color="textMuted">
      {props.text}
    </Text>
  </View>
);

const ACTIVATE_ACTIONS = [{ name: "activate" }];

/** Lies behind content that has no "Message options" action. iOS activates it with a tap event. */
const ScreenReaderMenuButton = ({ onActivate }: { onActivate: () => void }) => (
  <View
    accessible
    role="button"
    aria-label="Message options"
    accessibilityActions={ACTIVATE_ACTIONS}
    onAccessibilityAction={onActivate}
    onAccessibilityTap={onActivate}
    style={StyleSheet.absoluteFill}
  />
);

type Props = { message: ThreadMessage; searchQuery: string };

export const MessageContent = ({ message, searchQuery }: Props) => {
  const { files } = useServices();
  const { openMenu } = useMessageActions();
  const handleOpenMenu = () => openMenu(message);
  if (isStored(message) && message.deleted) {
    return <Note icon={Ban} text="Message deleted" variant="body" />;
  }

  if (isStored(message) && message.kind === "meeting") {
    return (
      <View style={[styles.content, styles.card]}>
        <ScreenReaderMenuButton onActivate={handleOpenMenu} />
        <MeetingCard message={message} />
      </View>
    );
  }

  const content = getDisplayedContent(message, files);
  return (
    <View style={styles.content}>
      {content.isForwarded && <Note icon={Forward} text="Forwarded" variant="caption" />}
      {content.isReply && <QuoteLine quote={content.quote} onOpenMenu={handleOpenMenu} />}
      {content.photo && (
        <MessagePhoto message={message} photo={content.photo} onOpenMenu={handleOpenMenu} />
      )}
      {content.body !== "" && (
        <MessageText
          text={content.body}
          isEdited={content.isEdited}
          searchQuery={searchQuery}
          onOpenMenu={handleOpenMenu}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  card: { paddingVertical: spacing.xxs },
  note: { flexDirection: "row", alignItems: "center", gap: spacing.sm }
});
