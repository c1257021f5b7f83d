import BookUser from "lucide-react-native/icons/book-user";
import SearchX from "lucide-react-native/icons/search-x";
import Star from "lucide-react-native/icons/star";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import UsersRound from "lucide-react-native/icons/users-round";
import { EmptyState } from "shared/components/EmptyState";
import { SkeletonRows } from "shared/components/SkeletonRows";
import { contactsRefreshRequested } from "store/contacts/address-book-slice";
import { selectAddressBook, selectContacts } from "store/contacts/selectors";
import { useAppDispatch, useAppSelector } from "store/hooks";
import type { ContactListState } from "../hooks/use-contact-list";
import { useInvite } from "../hooks/use-invite";
import { ALL_FILTER, APP_FILTER, FAVORITES_FILTER } from "../utils/list-items";
import { AccessPrompt } from "./AccessPrompt";

/** Explains an empty list: loading, no access, an empty address book, or no match. */
export const NoContacts = ({ list }: { list: ContactListState }) => {
  const dispatch = useAppDispatch();
  const { access, status, isRefreshing } = useAppSelector(selectAddressBook);
  const hasContacts = useAppSelector((state) => selectContacts(state).length > 0);
  const invite = { label: "Invite someone", onPress: useInvite() };
  const showAll = {
    label: "Show all contacts",
    variant: "secondary" as const,
    onPress: () => {
      list.setQuery("");
      list.setFilter(ALL_FILTER);
    }
  };

  if (status === "loading") return <SkeletonRows />;
  if (!hasContacts && status === "failed") {
    const retry = {
      label: "Try again",
      isBusy: isRefreshing,
      onPress: () => dispatch(contactsRefreshRequested())
    };
    const message = "Something went wrong on this phone.";
    return (
      <EmptyState
        icon={TriangleAlert}
        title="Couldn’t read your contacts"
        message={message}
        action={retry}
      />
    );
  }
  if (!hasContacts && (access === "undetermined" || access === "denied")) {
    return <AccessPrompt access={access} />;
  }
  if (!hasContacts) {
    const message = "People you add to this phone’s contacts appear here.";
    return <EmptyState icon={BookUser} title="No contacts yet" message={message} action={invite} />;
  }
  if (list.query.trim()) {
    const message = "Try another name or part of a phone number.";
    return <EmptyState icon={SearchX} title="No matches" message={message} action={showAll} />;
  }
  if (list.filter === APP_FILTER) {
    const message = "When a contact joins Kithline, they appear here.";
    return (
      <EmptyState icon={UserRoundPlus} title="No one here yet" message={message} action={invite} />
    );
  }
  if (list.filter === FAVORITES_FILTER) {
    const message = "Open a contact and tap the star to keep them close.";
    return <EmptyState icon={Star} title="No favorites yet" message={message} action={showAll} />;
  }
  const message = "Contacts you add to this group appear here.";
  return <EmptyState icon={UsersRound} title="No members yet" message={message} action={showAll} />;
};
