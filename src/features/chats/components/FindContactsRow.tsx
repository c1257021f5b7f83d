import BookUser from "lucide-react-native/icons/book-user";
import { ListRow } from "shared/components/ListRow";
import { selectAddressBookAccess } from "store/contacts/selectors";
import { requestAddressBookAccess } from "store/contacts/thunks";
import { useAppDispatch, useAppSelector } from "store/hooks";

export const FindContactsRow = () => {
  const dispatch = useAppDispatch();
  if (useAppSelector(selectAddressBookAccess) !== "undetermined") return null;
  return (
    <ListRow
      icon={BookUser}
      title="Find your contacts"
      subtitle="See who’s already on Kithline"
      hasChevron
      onPress={() => dispatch(requestAddressBookAccess())}
    />
  );
};
