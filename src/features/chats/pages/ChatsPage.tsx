import { useState } from "react";
import { Screen } from "shared/components/Screen";
import { SearchField } from "shared/components/SearchField";
import { ChatSearchResults } from "../components/ChatSearchResults";
import { RecentChats } from "../components/RecentChats";
import { TabTopBar } from "../components/TabTopBar";

export const ChatsPage = () => {
  const [searchText, setSearchText] = useState("");
  const query = searchText.trim();

  return (
    <Screen hasBottomInset={false}>
      <TabTopBar title="Chats" />
      <SearchField
        placeholder="Search chats and messages"
        value={searchText}
        onChangeText={setSearchText}
      />
      {query ? (
        <ChatSearchResults query={query} onClose={() => setSearchText("")} />
      ) : (
        <RecentChats />
      )}
    </Screen>
  );
};
