import { BulkComposerPage } from "features/contacts/pages/BulkComposerPage";
import { BulkHistoryPage } from "features/contacts/pages/BulkHistoryPage";
import { BulkRecipientsPage } from "features/contacts/pages/BulkRecipientsPage";
import { BulkSummaryPage } from "features/contacts/pages/BulkSummaryPage";
import { ContactDetailPage } from "features/contacts/pages/ContactDetailPage";
import { ContactGroupMembersPage } from "features/contacts/pages/ContactGroupMembersPage";
import { ContactGroupPage } from "features/contacts/pages/ContactGroupPage";
import { ContactGroupsPage } from "features/contacts/pages/ContactGroupsPage";
import { Stack } from "../stack";

export const contactScreens = (
  <Stack.Group>
    <Stack.Screen name="ContactDetail" component={ContactDetailPage} />
    <Stack.Screen name="ContactGroups" component={ContactGroupsPage} />
    <Stack.Screen name="ContactGroup" component={ContactGroupPage} />
    <Stack.Screen name="ContactGroupMembers" component={ContactGroupMembersPage} />
    <Stack.Screen name="BulkRecipients" component={BulkRecipientsPage} />
    <Stack.Screen name="BulkComposer" component={BulkComposerPage} />
    <Stack.Screen name="BulkSummary" component={BulkSummaryPage} />
    <Stack.Screen name="BulkHistory" component={BulkHistoryPage} />
  </Stack.Group>
);
