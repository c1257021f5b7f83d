import { useNavigation } from "@react-navigation/native";
import Send from "lucide-react-native/icons/send";
import { useCallback } from "react";
import { TabTopBar } from "features/chats/components/TabTopBar";
import { Screen } from "shared/components/Screen";
import { ContactBrowser } from "../components/ContactBrowser";
import { ContactToolbar } from "../components/ContactToolbar";
import { SelectionFooter } from "../components/SelectionFooter";
import { SelectionTopBar } from "../components/SelectionTopBar";
import { useContactList } from "../hooks/use-contact-list";
import { useGroupDrawers } from "../hooks/use-group-drawers";
import { useSelectionMode } from "../hooks/use-selection-mode";

type SelectionActionsProps = { contactKeys: string[]; onDone: () => void };

const SelectionActions = ({ contactKeys, onDone }: SelectionActionsProps) => {
  const navigation = useNavigation();
  const { openAddToGroup } = useGroupDrawers();
  const disabled = contactKeys.length === 0;
  return (
    <SelectionFooter
      buttons={[
        {
          label: "Add to group",
          variant: "secondary",
          disabled,
          onPress: () => openAddToGroup(contactKeys, onDone)
        },
        {
          label: disabled ? "Message" : `Message ${contactKeys.length}`,
          icon: Send,
          disabled,
          onPress: () => navigation.navigate("BulkComposer", { contactKeys })
        }
      ]}
    />
  );
};

// A constant element is not rendered again on each keystroke of the search.
const topBar = <TabTopBar title="Contacts" />;

export const ContactsPage = () => {
  const navigation = useNavigation();
  const list = useContactList();
  const { selection, startSelecting, stopSelecting } = useSelectionMode();

  const openContact = useCallback(
    (contactKey: string) => navigation.navigate("ContactDetail", { contactKey }),
    [navigation]
  );

  return (
    <Screen hasBottomInset={selection !== undefined}>
      {selection ? (
        <SelectionTopBar
          title="Contacts"
          selection={selection}
          visibleContacts={list.contacts}
          onCancel={stopSelecting}
        />
      ) : (
        topBar
      )}
      <ContactBrowser
        list={list}
        selectedKeys={selection?.keys}
        header={!selection && <ContactToolbar list={list} onPressSelect={startSelecting} />}
        onPressContact={selection?.toggle ?? openContact}
        onLongPressContact={startSelecting}
      />
      {selection && <SelectionActions contactKeys={selection.contactKeys} onDone={stopSelecting} />}
    </Screen>
  );
};
