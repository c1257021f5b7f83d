import { useDrawer } from "core/drawer";
import type { Message } from "shared/api/models";
import { Text } from "shared/components/Text";
import { useAppSelector } from "store/hooks";
import { selectAccountId } from "store/session/selectors";
import { useMessageCommands } from "../../hooks/use-message-commands";
import { UserRow } from "./UserRow";

export const ReactionDetails = ({ message }: { message: Message }) => {
  const accountId = useAppSelector(selectAccountId);
  const { closeDrawer } = useDrawer();
  const { toggleReaction } = useMessageCommands();

  const removeReaction = (emoji: string) => {
    closeDrawer();
    toggleReaction(message, emoji);
  };

  return message.reactions.flatMap(({ emoji, user_ids }) =>
    user_ids.map((userId) => (
      <UserRow
        key={userId}
        userId={userId}
        trailing={<Text variant="title">{emoji}</Text>}
        {...(userId === accountId && {
          subtitle: "Tap to remove",
          onPress: () => removeReaction(emoji)
        })}
      />
    ))
  );
};
