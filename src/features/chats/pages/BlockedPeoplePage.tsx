import { useQuery } from "@tanstack/react-query";
import Ban from "lucide-react-native/icons/ban";
import { ScrollView } from "react-native";
import { useApiClient } from "shared/api";
import { listBlocks } from "shared/api/generated";
import { Button } from "shared/components/Button";
import { DetailHeader } from "shared/components/DetailHeader";
import { EmptyState } from "shared/components/EmptyState";
import { ErrorState } from "shared/components/ErrorState";
import { PersonRow } from "shared/components/PersonRow";
import { Screen } from "shared/components/Screen";
import { SkeletonRows } from "shared/components/SkeletonRows";
import { showErrorToast } from "shared/utils/toast";
import { BLOCKED_USERS_QUERY_KEY, unblockUser } from "store/conversations/thunks";
import { useAppDispatch } from "store/hooks";
import { toPerson } from "../utils/people";

const BlockedPeople = () => {
  const client = useApiClient();
  const dispatch = useAppDispatch();
  const {
    data: people,
    isLoading,
    isFetching,
    refetch
  } = useQuery({
    queryKey: BLOCKED_USERS_QUERY_KEY,
    queryFn: async () =>
      (await listBlocks({ client })).data.items.map((profile) => toPerson(profile))
  });

  if (isLoading) return <SkeletonRows rowCount={3} />;
  if (!people)
    return (
      <ErrorState title="Couldn’t load blocked people" onRetry={refetch} isRetrying={isFetching} />
    );
  if (people.length === 0) {
    return (
      <EmptyState
        icon={Ban}
        title="No one is blocked"
        message="To block someone, open your chat with them and tap their name."
      />
    );
  }
  return (
    <ScrollView>
      {people.map((person) => (
        <PersonRow
          key={person.id}
          {...person}
          actions={
            <Button
              label="Unblock"
              aria-label={`Unblock ${person.name}`}
              variant="secondary"
              size="small"
              onPress={() => dispatch(unblockUser(person.id)).catch(showErrorToast)}
            />
          }
        />
      ))}
    </ScrollView>
  );
};

export const BlockedPeoplePage = () => (
  <Screen>
    <DetailHeader title="Blocked people" />
    <BlockedPeople />
  </Screen>
);
