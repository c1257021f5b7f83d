import Share from "lucide-react-native/icons/share";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { StyleSheet, View } from "react-native";
import type { PageProps } from "core/navigation/routes";
import { spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { DetailHeader } from "shared/components/DetailHeader";
import { EmptyState } from "shared/components/EmptyState";
import { FormScreen } from "shared/components/FormScreen";
import { Screen } from "shared/components/Screen";
import { SectionHeader } from "shared/components/SectionHeader";
import { isAppContact } from "store/contacts/build-contacts";
import { selectContact } from "store/contacts/selectors";
import { useAppSelector } from "store/hooks";
import { AccountRow } from "../components/AccountRow";
import { ChangedMatchCard } from "../components/ChangedMatchCard";
import { ContactActions } from "../components/ContactActions";
import { ContactGroupsRow } from "../components/ContactGroupsRow";
import { ContactHeader } from "../components/ContactHeader";
import { FavoriteButton } from "../components/FavoriteButton";
import { KeepInTouchRow } from "../components/KeepInTouchRow";
import { NoteField } from "../components/NoteField";
import { PhoneRows } from "../components/PhoneRows";
import { useInvite } from "../hooks/use-invite";

export const ContactDetailPage = ({ navigation, route }: PageProps<"ContactDetail">) => {
  const contact = useAppSelector((state) => selectContact(state, route.params.contactKey));
  const shareInvite = useInvite();

  if (!contact) {
    return (
      <Screen>
        <DetailHeader title="Contact" />
        <EmptyState
          icon={UserRoundX}
          title="Contact not found"
          message="They were changed or removed in this phone’s contacts."
          action={{ label: "Go back", variant: "secondary", onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const { account, changedMatch, isSelf } = contact;
  return (
    <FormScreen
      header={<DetailHeader title="Contact" trailing={<FavoriteButton contact={contact} />} />}
      contentStyle={styles.content}
    >
      <ContactHeader contact={contact} />
      <View style={styles.block}>
        {account && <ContactActions userId={account.userId} />}
        {changedMatch && <ChangedMatchCard contact={contact} change={changedMatch} />}
        {!account && !changedMatch && !isSelf && (
          <Button label="Invite to Kithline" icon={Share} onPress={shareInvite} />
        )}
      </View>

      <SectionHeader title="Details" />
      <PhoneRows phones={contact.phones} />
      {!isSelf && <AccountRow contact={contact} />}

      <SectionHeader title="Just for you" />
      <ContactGroupsRow contact={contact} />
      {isAppContact(contact) && <KeepInTouchRow contact={contact} />}
      <View style={styles.note}>
        <NoteField contact={contact} />
      </View>
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  content: { padding: 0, paddingVertical: spacing.xl, gap: 0 },
  block: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xl },
  note: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md }
});
