import { useQuery } from "@tanstack/react-query";
import Ban from "lucide-react-native/icons/ban";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { useApiClient } from "shared/api";
import { listBlocks } from "shared/api/generated";
import { DetailHeader } from "shared/components/DetailHeader";
import { EmptyState } from "shared/components/EmptyState";
import { ErrorState } from "shared/components/ErrorState";
import { Screen } from "shared/components/Screen";
import { SkeletonRows } from "shared/components/SkeletonRows";
import { Text } from "shared/components/Text";
import { BLOCKED_USERS_QUERY_KEY } from "store/conversations/thunks";
import { BlockedPersonRow } from "../components/BlockedPersonRow";
import { toPerson } from "../utils/people";

const BlockedPeople = () => {
  const client = useApiClient();
  const {
    data: people,
    isPending,
    isFetching,
    refetch
  } = useQuery({
    queryKey: BLOCKED_USERS_QUERY_KEY,
    queryFn: async () => (await listBlocks({ client })).data.items.map(toPerson)
  });

  if (isPending) return <SkeletonRows rowCount={3} />;
  if (!people) {
    return (
      <ErrorState title="Couldn’t load blocked people" onRetry={refetch} isRetrying={isFetching} />
    );
  }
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
        <BlockedPersonRow key={person.id} person={person} />
      ))}
      <Text variant="label" color="textMuted" style={styles.note}>
        Their direct messages and calls don’t reach you, and they aren’t told.
      </Text>
    </ScrollView>
  );
};

export const BlockedPeoplePage = () => (
  <Screen>
    <DetailHeader title="Blocked people" />
    <BlockedPeople />
  </Screen>
);

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md }
});
