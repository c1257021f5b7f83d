import Share from "lucide-react-native/icons/share";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import { useInvite } from "features/contacts/hooks/use-invite";
import { getErrorMessage } from "shared/api";
import { EmptyState } from "shared/components/EmptyState";
import { ErrorState } from "shared/components/ErrorState";
import { SkeletonRows } from "shared/components/SkeletonRows";
import { useAppSelector } from "store/hooks";
import { selectOwnProfile } from "store/session/selectors";
import type { PeopleSearch } from "../hooks/use-people-search";

const LOOKUP_ERROR_MESSAGES = {
  rate_limited: "You’ve searched for a lot of people. Try again in a little while."
};

export const NoPeopleFound = ({ query, search }: { query: string; search: PeopleSearch }) => {
  const invite = useInvite();
  const profile = useAppSelector(selectOwnProfile);

  if (search.isLookingUp) return <SkeletonRows rowCount={1} />;
  if (search.lookupError) {
    return (
      <ErrorState
        title="Couldn’t search"
        message={getErrorMessage(search.lookupError, LOOKUP_ERROR_MESSAGES)}
        onRetry={search.retryLookup}
      />
    );
  }
  if (search.address && [profile?.email, profile?.phone_e164].includes(search.address)) {
    return (
      <EmptyState
        icon={UserRoundSearch}
        title="That’s you"
        message="Type the email address or phone number of someone else."
      />
    );
  }
  if (search.address) {
    return (
      <EmptyState
        icon={UserRoundSearch}
        title="Not on Kithline yet"
        message={`No one here uses ${query}.`}
        action={{ label: "Invite", icon: Share, variant: "secondary", onPress: invite }}
      />
    );
  }
  return (
    <EmptyState
      icon={UserRoundSearch}
      title={query ? "No one found" : "Find your people"}
      message="Type someone’s full email address or phone number to find them."
    />
  );
};
