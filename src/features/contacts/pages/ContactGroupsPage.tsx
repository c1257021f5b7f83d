import ChevronRight from "lucide-react-native/icons/chevron-right";
import FileDown from "lucide-react-native/icons/file-down";
import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";
import UsersRound from "lucide-react-native/icons/users-round";
import { useEffect, useEffectEvent } from "react";
import { ScrollView, StyleSheet } from "react-native";
import type { PageProps } from "core/navigation/routes";
import { spacing } from "core/theme";
import { DetailHeader } from "shared/components/DetailHeader";
import { EmptyState } from "shared/components/EmptyState";
import { Icon } from "shared/components/Icon";
import { IconButton } from "shared/components/IconButton";
import { ListRow } from "shared/components/ListRow";
import { PersonRow } from "shared/components/PersonRow";
import { Screen } from "shared/components/Screen";
import { SectionHeader } from "shared/components/SectionHeader";
import { formatCount } from "shared/utils/text";
import { selectContactGroups } from "store/contacts/selectors";
import { useAppSelector } from "store/hooks";
import { useGroupDrawers } from "../hooks/use-group-drawers";
import { useOrganizerFile } from "../hooks/use-organizer-file";

export const ContactGroupsPage = ({ navigation, route }: PageProps<"ContactGroups">) => {
  const groups = useAppSelector(selectContactGroups);
  const { openNewGroup } = useGroupDrawers();
  const { exportFile, importFile } = useOrganizerFile();

  const openGroup = (groupId: string) => navigation.navigate("ContactGroup", { groupId });
  const createGroup = () => openNewGroup([], openGroup);

  const createGroupOnArrival = useEffectEvent(createGroup);
  const isCreating = route.params?.isCreating;
  useEffect(() => {
    if (isCreating) createGroupOnArrival();
  }, [isCreating]);

  return (
    <Screen>
      <DetailHeader
        title="Contact groups"
        trailing={<IconButton icon={Plus} label="New group" onPress={createGroup} />}
      />
      <ScrollView contentContainerStyle={styles.content}>
        {groups.length === 0 && (
          <EmptyState
            icon={UsersRound}
            title="No groups yet"
            message="Group your contacts to message them all in one go. Only you see your groups."
            action={{ label: "Create a group", onPress: createGroup }}
          />
        )}
        {groups.map(({ id, name, recordIds }) => (
          <PersonRow
            key={id}
            id={id}
            name={name}
            icon={UsersRound}
            subtitle={formatCount(recordIds.length, "member")}
            trailing={<Icon icon={ChevronRight} size={18} color="textMuted" />}
            onPress={() => openGroup(id)}
          />
        ))}

        <SectionHeader title="Move to a new phone" />
        <ListRow
          icon={FileUp}
          title="Export to a file"
          subtitle="Groups, favorites and private notes. Anyone with the file can read it."
          onPress={exportFile}
        />
        <ListRow
          icon={FileDown}
          title="Import from a file"
          subtitle="Adds to what’s here and removes nothing."
          onPress={importFile}
        />
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingVertical: spacing.md } });
