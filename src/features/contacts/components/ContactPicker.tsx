import { useNavigation } from "@react-navigation/native";
import { Screen } from "shared/components/Screen";
import { useContactList } from "../hooks/use-contact-list";
import { useContactSelection } from "../hooks/use-contact-selection";
import { ContactBrowser } from "./ContactBrowser";
import { SelectionFooter } from "./SelectionFooter";
import { SelectionTopBar } from "./SelectionTopBar";

type Props = {
  title: string;
  submitLabel: string;
  initialKeys?: string[];
  onSubmit: (contactKeys: string[]) => void;
};

/** A whole screen for choosing contacts. */
export const ContactPicker = ({ title, submitLabel, initialKeys = [], onSubmit }: Props) => {
  const navigation = useNavigation();
  const list = useContactList();
  const selection = useContactSelection(initialKeys);
  const { contactKeys } = selection;

  return (
    <Screen>
      <SelectionTopBar
        title={title}
        selection={selection}
        visibleContacts={list.contacts}
        onCancel={navigation.goBack}
      />
      <ContactBrowser list={list} selectedKeys={selection.keys} onPressContact={selection.toggle} />
      <SelectionFooter
        buttons={[
          {
            label: submitLabel,
            disabled: contactKeys.length === 0 && initialKeys.length === 0,
            onPress: () => onSubmit(contactKeys)
          }
        ]}
      />
    </Screen>
  );
};
