import { useNavigation } from "@react-navigation/native";
import Ban from "lucide-react-native/icons/ban";
import UserRound from "lucide-react-native/icons/user-round";
import { ScrollView } from "react-native";
import { useBlocking } from "features/thread/hooks/use-blocking";
import type { Profile } from "shared/api/models";
import { ListRow } from "shared/components/ListRow";
import { getUserContactKey } from "store/contacts/build-contacts";
import { selectContact } from "store/contacts/selectors";
import type { CachedConversation } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { selectDisplayName, selectProfile } from "store/profiles/selectors";
import { ChatSummary } from "./ChatSummary";

/** Shows the account's own name too when the address book calls the person something else. */
const describePeer = (peer: Profile | null | undefined, title: string): string => {
  if (!peer) return "This person has left Kithline.";
  return peer.display_name === title
    ? peer.masked_email
    : `${peer.display_name} · ${peer.masked_email}`;
};

export const DirectChatInfo = ({ conversation }: { conversation: CachedConversation }) => {
  const navigation = useNavigation();
  const peer = useAppSelector((state) => selectProfile(state, conversation.peer_id));
  const title = useAppSelector((state) => selectDisplayName(state, conversation.peer_id));
  const contactKey = getUserContactKey(conversation.peer_id ?? "");
  const isContact = useAppSelector((state) => selectContact(state, contactKey) !== undefined);
  const { block, unblock } = useBlocking(conversation.peer_id);

  return (
    <ScrollView>
      <ChatSummary conversation={conversation} subtitle={describePeer(peer, title)} />
      {peer && (
        <>
          {isContact && (
            <ListRow
              icon={UserRound}
              title="Contact details"
              hasChevron
              onPress={() => navigation.navigate("ContactDetail", { contactKey })}
            />
          )}
          {conversation.blocked ? (
            <ListRow icon={Ban} title="Unblock" onPress={unblock} />
          ) : (
            <ListRow icon={Ban} title="Block" isDestructive onPress={block} />
          )}
        </>
      )}
    </ScrollView>
  );
};
