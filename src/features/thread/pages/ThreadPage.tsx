import type { PageProps } from "core/navigation/routes";
import { selectConversation } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { Thread } from "../components/Thread";
import { UnavailableThread } from "../components/UnavailableThread";
import { useActiveConversation } from "../hooks/use-active-conversation";

export const ThreadPage = ({ route: { params } }: Pick<PageProps<"Thread">, "route">) => {
  const { conversationId, messageId, sequence } = params;
  const isAvailable = useAppSelector((state) => !!selectConversation(state, conversationId));
  useActiveConversation(conversationId);

  // Navigating to a thread from a thread changes the parameters of the mounted screen.
  return isAvailable ? (
    <Thread key={[conversationId, messageId, sequence].join()} {...params} />
  ) : (
    <UnavailableThread conversationId={conversationId} />
  );
};
