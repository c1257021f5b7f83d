import X from "lucide-react-native/icons/x";
import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { createThemedStyles, spacing } from "core/theme";
import { Button, type ButtonProps } from "shared/components/Button";
import { Chip } from "shared/components/Chip";
import { DetailHeader } from "shared/components/DetailHeader";
import { showToast } from "shared/utils/toast";
import { getMessageForCode } from "shared/api";
import { CHAT_ERROR_MESSAGES } from "store/messages/error-messages";
import { MAX_GROUP_SIZE } from "../utils/group-rules";
import type { Person } from "../utils/people";
import { PeoplePicker } from "./PeoplePicker";
import { PickerScreen } from "./PickerScreen";

type Props = {
  title: string;
  /** Everyone who is in the group whatever the selection, including the user. */
  memberIds: string[];
  selected: Person[];
  onChange: (selected: Person[]) => void;
  submitButton: ButtonProps;
};

export const MemberSelection = ({ title, memberIds, selected, onChange, submitButton }: Props) => {
  const styles = useStyles();
  const chipStrip = useRef<ScrollView>(null);
  const selectedIds = selected.map(({ id }) => id);

  const toggle = (person: Person) => {
    if (selectedIds.includes(person.id)) {
      onChange(selected.filter(({ id }) => id !== person.id));
    } else if (memberIds.length + selected.length < MAX_GROUP_SIZE) {
      onChange([...selected, person]);
    } else {
      showToast(getMessageForCode("group_full", CHAT_ERROR_MESSAGES), { tone: "error" });
    }
  };

  return (
    <PickerScreen>
      <DetailHeader title={title} />
      <PeoplePicker selectedIds={selectedIds} memberIds={memberIds} onPick={toggle} />
      <View style={styles.footer}>
        {selected.length > 0 && (
          <ScrollView
            ref={chipStrip}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={() => chipStrip.current?.scrollToEnd()}
            contentContainerStyle={styles.chips}
          >
            {selected.map((person) => (
              <Chip
                key={person.id}
                label={person.name}
                aria-label={`Remove ${person.name}`}
                trailingIcon={X}
                onPress={() => toggle(person)}
              />
            ))}
          </ScrollView>
        )}
        <Button {...submitButton} style={styles.button} />
      </View>
    </PickerScreen>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { paddingTop: spacing.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  chips: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  button: { marginHorizontal: spacing.gutter, marginVertical: spacing.md }
}));
