import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { PersonRow } from "shared/components/PersonRow";
import { SearchField } from "shared/components/SearchField";
import { SectionHeader } from "shared/components/SectionHeader";
import { usePeopleSearch } from "../hooks/use-people-search";
import type { Person } from "../utils/people";
import { FindContactsRow } from "./FindContactsRow";
import { NoPeopleFound } from "./NoPeopleFound";

type Props = {
  /** When defined, the rows are checkboxes. */
  selectedIds?: string[];
  /** People who cannot be picked, because they are in the group already. */
  memberIds?: string[];
  /** Rows above the people, hidden during a search. */
  shortcuts?: ReactNode;
  onPick: (person: Person) => void;
};

export const PeoplePicker = ({ selectedIds, memberIds = [], shortcuts, onPick }: Props) => {
  const [searchText, setSearchText] = useState("");
  const query = searchText.trim();
  const search = usePeopleSearch(query);

  const pickPerson = (person: Person) => {
    onPick(person);
    if (selectedIds) setSearchText("");
  };

  const renderPerson = ({ item: person }: { item: Person }) => {
    const isMember = memberIds.includes(person.id);
    return (
      <PersonRow
        {...person}
        subtitle={isMember ? "Already in the group" : person.subtitle}
        isSelected={selectedIds && (isMember || selectedIds.includes(person.id))}
        disabled={isMember}
        onPress={() => pickPerson(person)}
      />
    );
  };

  const header = !query && (
    <>
      {shortcuts}
      <FindContactsRow />
    </>
  );

  return (
    <>
      <SearchField
        placeholder="Name, email or phone number"
        inputMode="email"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      {search.people.length === 0 ? (
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.empty}
        >
          {header}
          <NoPeopleFound query={query} search={search} />
        </ScrollView>
      ) : (
        <FlashList
          data={search.people}
          keyExtractor={({ id }) => id}
          renderItem={renderPerson}
          ListHeaderComponent={
            query ? null : (
              <>
                {header}
                <SectionHeader title="On Kithline" />
              </>
            )
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  search: { marginTop: spacing.lg, marginBottom: spacing.xs },
  empty: { flexGrow: 1 }
});
