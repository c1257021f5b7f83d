import { AddMembersPage } from "features/chats/pages/AddMembersPage";
import { ArchivedChatsPage } from "features/chats/pages/ArchivedChatsPage";
import { BlockedPeoplePage } from "features/chats/pages/BlockedPeoplePage";
import { EditGroupPage } from "features/chats/pages/EditGroupPage";
import { GroupInfoPage } from "features/chats/pages/GroupInfoPage";
import { NewChatPage } from "features/chats/pages/NewChatPage";
import { NewGroupPage } from "features/chats/pages/NewGroupPage";
import { Stack } from "../stack";

export const chatScreens = (
  <Stack.Group>
    <Stack.Screen name="NewChat" component={NewChatPage} />
    <Stack.Screen name="NewGroup" component={NewGroupPage} />
    <Stack.Screen name="GroupInfo" component={GroupInfoPage} />
    <Stack.Screen name="EditGroup" component={EditGroupPage} />
    <Stack.Screen name="AddMembers" component={AddMembersPage} />
    <Stack.Screen name="ArchivedChats" component={ArchivedChatsPage} />
    <Stack.Screen name="BlockedPeople" component={BlockedPeoplePage} />
  </Stack.Group>
);
