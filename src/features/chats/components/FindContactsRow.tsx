import BookUser from "lucide-react-native/icons/book-user";
import { useServices } from "core/services";
import { ListRow } from "shared/components/ListRow";
import { selectAddressBookAccess } from "store/contacts/selectors";
import { requestAddressBookAccess } from "store/contacts/thunks";
import { useAppDispatch, useAppSelector } from "store/hooks";

export const FindContactsRow = () => {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  const access = useAppSelector(selectAddressBookAccess);
  if (access !== "undetermined" && access !== "denied") return null;

  const isDenied = access === "denied";
  return (
    <ListRow
      icon={BookUser}
      hasIconTile
      title="Find your contacts"
      subtitle={isDenied ? "Allow access in Settings" : "See who’s on Kithline"}
      hasChevron
      onPress={isDenied ? links.openSystemSettings : () => dispatch(requestAddressBookAccess())}
    />
  );
};
