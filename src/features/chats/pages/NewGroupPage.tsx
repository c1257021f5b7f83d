import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { v4 as createUuid } from "uuid";
import type { PageProps } from "core/navigation/routes";
import { spacing } from "core/theme";
import { PersonRow } from "shared/components/PersonRow";
import { SectionHeader } from "shared/components/SectionHeader";
import { useBackHandler } from "shared/hooks/use-back-handler";
import { useDiscardGuard } from "shared/hooks/use-discard-guard";
import { useRequestForm } from "shared/hooks/use-request-form";
import { showToast } from "shared/utils/toast";
import { createGroup, setGroupPhoto } from "store/conversations/group-thunks";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { selectAccountId } from "store/session/selectors";
import { GroupDetailsForm } from "../components/GroupDetailsForm";
import { MemberSelection } from "../components/MemberSelection";
import {
  MIN_OTHER_MEMBER_COUNT,
  describeGroupError,
  groupDetailsSchema,
  type GroupDetails
} from "../utils/group-rules";
import { selectKnownPeople } from "../utils/people";

export const NewGroupPage = ({ navigation, route: { params } }: PageProps<"NewGroup">) => {
  const dispatch = useAppDispatch();
  const accountId = useAppSelector(selectAccountId) ?? "";
  const knownPeople = useAppSelector(selectKnownPeople);
  const [initialMembers] = useState(() =>
    knownPeople.filter(({ id }) => params?.memberIds?.includes(id))
  );
  const [members, setMembers] = useState(initialMembers);
  // A retry after a lost response returns the same group, unless the members have changed.
  const [clientId, setClientId] = useState(() => createUuid());
  const [isNaming, setIsNaming] = useState(initialMembers.length >= MIN_OTHER_MEMBER_COUNT);

  const form = useRequestForm<GroupDetails>({
    initialValues: { title: params?.title ?? "", photo: null },
    validationSchema: groupDetailsSchema,
    describeError: describeGroupError,
    onSubmit: async ({ title, photo }) => {
      const conversationId = await dispatch(
        createGroup({ clientId, title, memberIds: members.map(({ id }) => id) })
      );
      // The group exists now, so a failed upload must not lead to a second submit.
      if (photo) {
        await dispatch(setGroupPhoto({ conversationId, uri: photo })).catch(() =>
          showToast("The photo wasn’t saved. You can add it in Group info.", { tone: "error" })
        );
      }
      allowLeaving();
      navigation.replace("Thread", { conversationId });
    }
  });
  const allowLeaving = useDiscardGuard(form.formik.dirty || !shallowEqual(members, initialMembers));
  useBackHandler(useIsFocused() && isNaming, () => setIsNaming(false));

  if (!isNaming) {
    return (
      <MemberSelection
        title="New group"
        memberIds={[accountId]}
        selected={members}
        minSelectedCount={MIN_OTHER_MEMBER_COUNT}
        onChange={(selected) => {
          setMembers(selected);
          setClientId(createUuid());
        }}
        submitButton={{ label: "Next", onPress: () => setIsNaming(true) }}
      />
    );
  }

  return (
    <GroupDetailsForm
      form={form}
      avatarId=""
      title="New group"
      submitLabel="Create group"
      onBack={() => setIsNaming(false)}
    >
      <View style={styles.members}>
        <SectionHeader title={`You and ${members.length} others`} />
        {members.map((person) => (
          <PersonRow key={person.id} {...person} />
        ))}
      </View>
    </GroupDetailsForm>
  );
};

const styles = StyleSheet.create({ members: { marginHorizontal: -spacing.gutter } });
