import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { DetailHeader } from "shared/components/DetailHeader";
import { EmptyState } from "shared/components/EmptyState";
import { KeyboardAvoidingScreen } from "shared/components/KeyboardAvoidingScreen";
import { PersonRow } from "shared/components/PersonRow";
import { SearchField } from "shared/components/SearchField";
import { CallButtons } from "../components/CallButtons";
import { useCallees } from "../hooks/use-callees";

export const NewCallPage = () => {
  const navigation = useNavigation();
  const [query, setQuery] = useState("");
  const callees = useCallees(query);
  const isSearching = query.trim() !== "";

  return (
    <KeyboardAvoidingScreen>
      <DetailHeader title="New call" />
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder="Search people and groups"
        style={styles.search}
      />
      <FlashList
        data={callees}
        keyExtractor={({ avatar }) => avatar.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { avatar, subtitle, target } }) => (
          <PersonRow
            {...avatar}
            subtitle={subtitle}
            actions={<CallButtons {...target} name={avatar.name} />}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={isSearching ? SearchX : Users}
            title={isSearching ? "No one by that name" : "No one to call yet"}
            message="Find someone by their email or phone number, then call from your chat."
            action={{ label: "Find someone", onPress: () => navigation.navigate("NewChat") }}
          />
        }
      />
    </KeyboardAvoidingScreen>
  );
};

const styles = StyleSheet.create({ search: { marginVertical: spacing.lg } });
