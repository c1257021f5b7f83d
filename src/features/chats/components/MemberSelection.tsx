import { getMessageForCode } from "shared/api";
import type { ButtonProps } from "shared/components/Button";
import { DetailHeader } from "shared/components/DetailHeader";
import { KeyboardAvoidingScreen } from "shared/components/KeyboardAvoidingScreen";
import { formatCount } from "shared/utils/text";
import { showToast } from "shared/utils/toast";
import { CHAT_ERROR_MESSAGES } from "store/messages/error-messages";
import { MAX_GROUP_SIZE } from "../utils/group-rules";
import type { Person } from "../utils/people";
import { PeoplePicker } from "./PeoplePicker";
import { SelectedPeopleBar } from "./SelectedPeopleBar";

type Props = {
  title: string;
  /** Everyone who is in the group whatever the selection, including the user. */
  memberIds: string[];
  selected: Person[];
  minSelectedCount: number;
  onChange: (selected: Person[]) => void;
  submitButton: ButtonProps;
};

export const MemberSelection = ({
  title,
  memberIds,
  selected,
  minSelectedCount,
  onChange,
  submitButton
}: Props) => {
  const selectedIds = selected.map(({ id }) => id);
  const missingCount = minSelectedCount - selected.length;

  const togglePerson = (person: Person) => {
    if (selectedIds.includes(person.id)) {
      onChange(selected.filter(({ id }) => id !== person.id));
    } else if (memberIds.length + selected.length < MAX_GROUP_SIZE) {
      onChange([...selected, person]);
    } else {
      showToast(getMessageForCode("group_full", CHAT_ERROR_MESSAGES), { tone: "error" });
    }
  };

  return (
    <KeyboardAvoidingScreen>
      <DetailHeader title={title} />
      <PeoplePicker selectedIds={selectedIds} memberIds={memberIds} onPick={togglePerson} />
      <SelectedPeopleBar
        people={selected}
        hint={
          selected.length > 0
            ? `Add ${missingCount} more`
            : `Choose at least ${formatCount(missingCount, "person", "people")}`
        }
        submitButton={{ ...submitButton, disabled: missingCount > 0 }}
        onRemove={togglePerson}
      />
    </KeyboardAvoidingScreen>
  );
};
