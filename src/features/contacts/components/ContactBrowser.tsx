import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { SearchField } from "shared/components/SearchField";
import { SectionHeader } from "shared/components/SectionHeader";
import { contactsRefreshRequested } from "store/contacts/address-book-slice";
import { selectAddressBook, selectContactGroups } from "store/contacts/selectors";
import { useAppDispatch, useAppSelector } from "store/hooks";
import type { ContactListState } from "../hooks/use-contact-list";
import {
  getGroupNamesByRecordId,
  insertSectionTitles,
  type ContactListItem
} from "../utils/list-items";
import { AddressBookNotice } from "./AddressBookNotice";
import { ContactRow } from "./ContactRow";
import { FilterChips } from "./FilterChips";
import { NoContacts } from "./NoContacts";

type Props = {
  list: ContactListState;
  /** When defined, the rows are checkboxes. */
  selectedKeys?: ReadonlySet<string>;
  header?: ReactNode;
  onPressContact: (contactKey: string) => void;
  onLongPressContact?: (contactKey: string) => void;
};

const DRAW_DISTANCE = 250;
const RECYCLE_POOL_SIZE = 2;

const getItemKey = (item: ContactListItem) => (typeof item === "string" ? item : item.key);
const getItemType = (item: ContactListItem) => typeof item;

/** The search field, the filter chips and the contacts under their letters. */
export const ContactBrowser = ({
  list,
  selectedKeys,
  header,
  onPressContact,
  onLongPressContact
}: Props) => {
  const dispatch = useAppDispatch();
  const { status, isRefreshing } = useAppSelector(selectAddressBook);
  const groups = useAppSelector(selectContactGroups);
  const listRef = useRef<FlashListRef<ContactListItem>>(null);

  const isLoading = status === "loading";
  const isSearching = list.query !== "";
  const items = useMemo(() => {
    if (isLoading) return [];
    return isSearching ? list.contacts : insertSectionTitles(list.contacts);
  }, [isLoading, isSearching, list.contacts]);
  const groupNames = useMemo(() => getGroupNamesByRecordId(groups), [groups]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.query, list.filter]);

  const prepareSearch = () => {
    list.prepareIndex();
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const renderItem = ({ item }: { item: ContactListItem }) =>
    typeof item === "string" ? (
      <SectionHeader title={item} style={styles.letter} />
    ) : (
      <ContactRow
        contact={item}
        groupNames={item.record ? groupNames.get(item.record.id) : undefined}
        isSelected={selectedKeys?.has(item.key)}
        onPress={onPressContact}
        onLongPress={onLongPressContact}
      />
    );

  return (
    <>
      <SearchField
        placeholder="Search by name or phone"
        value={list.query}
        onChangeText={list.setQuery}
        onFocus={prepareSearch}
      />
      <FilterChips filter={list.filter} onChange={list.setFilter} />
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={{ disabled: true }}
        // Each keystroke renders every mounted row again, so few stay mounted beyond the screen.
        drawDistance={isSearching ? 0 : DRAW_DISTANCE}
        maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        refreshing={isRefreshing}
        onRefresh={() => dispatch(contactsRefreshRequested())}
        ListHeaderComponent={
          <>
            <AddressBookNotice />
            {header}
          </>
        }
        ListEmptyComponent={
          <View style={!isLoading && styles.empty}>
            <NoContacts list={list} />
          </View>
        }
        contentContainerStyle={styles.content}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  empty: { paddingTop: spacing.md },
  letter: { paddingTop: spacing.lg }
});
