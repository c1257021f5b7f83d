import { Screen } from "shared/components/Screen";
import { TabTopBar } from "../components/TabTopBar";

export const ChatsPage = () => (
  <Screen hasBottomInset={false}>
    <TabTopBar title="Chats" />
  </Screen>
);
