import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { Notice } from "shared/components/Notice";
import { contactsRefreshRequested } from "store/contacts/address-book-slice";
import { selectAddressBook, selectContacts } from "store/contacts/selectors";
import { extendAddressBookAccess } from "store/contacts/thunks";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { AccessPrompt } from "./AccessPrompt";

/** Says why a list may be incomplete. An empty list gets its explanation from `NoContacts`. */
export const AddressBookNotice = () => {
  const dispatch = useAppDispatch();
  const { access, status, hasMatchFailed } = useAppSelector(selectAddressBook);
  const hasContacts = useAppSelector((state) => selectContacts(state).length > 0);
  const retry = { label: "Try again", onPress: () => dispatch(contactsRefreshRequested()) };

  if (access === "undetermined" || access === "denied") {
    return hasContacts && <AccessPrompt access={access} isCompact />;
  }
  if (status === "failed") {
    const message = hasContacts ? "Couldn’t read this phone’s contacts." : null;
    return <Notice tone="warning" message={message} action={retry} style={styles.notice} />;
  }
  return (
    <>
      {access === "limited" && (
        <Notice
          message="Kithline sees only the contacts you chose."
          action={{ label: "Choose more", onPress: () => void dispatch(extendAddressBookAccess()) }}
          style={styles.notice}
        />
      )}
      {hasMatchFailed && (
        <Notice
          tone="warning"
          message="Couldn’t check who’s on the app."
          action={retry}
          style={styles.notice}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs }
});
