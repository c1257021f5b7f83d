import { useNavigation } from "@react-navigation/native";
import MessageSquare from "lucide-react-native/icons/message-square";
import Phone from "lucide-react-native/icons/phone";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, spacing } from "core/theme";
import { useStartCall } from "features/calls/hooks/use-start-call";
import { Avatar } from "shared/components/Avatar";
import { Button } from "shared/components/Button";
import { Card } from "shared/components/Card";
import { SectionHeader } from "shared/components/SectionHeader";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useKeepInTouchDue, type DueContact } from "../hooks/use-keep-in-touch-due";
import { useOpenChat } from "../hooks/use-open-chat";
import { getAvatarProps } from "../utils/avatar";

const KeepInTouchCard = ({ contact, text }: DueContact) => {
  const navigation = useNavigation();
  const { userId } = contact.account;
  const { openChat, isOpening } = useOpenChat(userId);
  const startCall = useStartCall();

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate("ContactDetail", { contactKey: contact.key })}
        style={styles.person}
      >
        <Avatar {...getAvatarProps(contact)} />
        <Text weight="medium" style={styles.fill}>
          {text}
        </Text>
      </Touchable>
      <View style={styles.buttons}>
        <Button
          label="Message"
          aria-label={`Message ${contact.name}`}
          size="small"
          variant="secondary"
          icon={MessageSquare}
          isBusy={isOpening}
          onPress={openChat}
          style={styles.fill}
        />
        <Button
          label="Call"
          aria-label={`Call ${contact.name}`}
          size="small"
          variant="secondary"
          icon={Phone}
          onPress={() => startCall({ userId, media: "audio" })}
          style={styles.fill}
        />
      </View>
    </Card>
  );
};

/** For the Today agenda. Renders nothing while nobody is due. */
export const KeepInTouchList = () => {
  const dueContacts = useKeepInTouchDue();
  if (dueContacts.length === 0) return null;
  return (
    <>
      <SectionHeader title="Keep in touch" />
      {dueContacts.map((due) => (
        <KeepInTouchCard key={due.contact.key} {...due} />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.sm,
    paddingBottom: spacing.md
  },
  person: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    minHeight: MIN_TOUCH_SIZE
  },
  buttons: { flexDirection: "row", gap: spacing.md },
  fill: { flex: 1 }
});
