import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { TextButton } from "shared/components/TextButton";
import { TopBar } from "shared/components/TopBar";
import type { Contact } from "store/contacts/types";
import type { ContactSelection } from "../hooks/use-contact-selection";

type Props = {
  /** Shown until something is selected. */
  title: string;
  selection: ContactSelection;
  /** What "Select all" applies to. */
  visibleContacts: Contact[];
  onCancel: () => void;
};

export const SelectionTopBar = ({ title, selection, visibleContacts, onCancel }: Props) => {
  const selectedCount = selection.contactKeys.length;
  const isAllSelected =
    visibleContacts.length > 0 && visibleContacts.every(({ key }) => selection.keys.has(key));
  return (
    <TopBar
      title={selectedCount > 0 ? `${selectedCount.toLocaleString("en-US")} selected` : title}
      leading={<TextButton label="Cancel" onPress={onCancel} style={styles.button} />}
      trailing={
        <TextButton
          label={isAllSelected ? "Clear" : "Select all"}
          style={styles.button}
          disabled={visibleContacts.length === 0}
          onPress={() => selection.setSelected(visibleContacts, !isAllSelected)}
        />
      }
    />
  );
};

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xxs } });
