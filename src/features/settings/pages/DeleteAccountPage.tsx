import { useMutation } from "@tanstack/react-query";
import Calendar from "lucide-react-native/icons/calendar";
import MessageSquare from "lucide-react-native/icons/message-square";
import Smartphone from "lucide-react-native/icons/smartphone";
import UserRound from "lucide-react-native/icons/user-round";
import UserX from "lucide-react-native/icons/user-x";
import UsersRound from "lucide-react-native/icons/users-round";
import { StyleSheet, View } from "react-native";
import { useDrawer } from "core/drawer";
import { spacing } from "core/theme";
import { getErrorMessage } from "shared/api";
import { Button } from "shared/components/Button";
import { DetailHeader } from "shared/components/DetailHeader";
import { FormScreen } from "shared/components/FormScreen";
import { IconCircle } from "shared/components/IconCircle";
import { ListRow } from "shared/components/ListRow";
import { Notice } from "shared/components/Notice";
import { Text } from "shared/components/Text";
import { showToast } from "shared/utils/toast";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { selectOwnProfile } from "store/session/selectors";
import { deleteAccount } from "store/session/thunks";

const CONSEQUENCES = [
  {
    icon: UserRound,
    title: "Your profile is removed",
    subtitle: "Others will see “Deleted account”."
  },
  {
    icon: MessageSquare,
    title: "Your messages are erased",
    subtitle: "For everyone, photos included."
  },
  {
    icon: UsersRound,
    title: "You leave every group",
    subtitle: "Another member becomes admin if needed."
  },
  { icon: Calendar, title: "Your calendar is erased", subtitle: "Meetings, reminders and to-dos." },
  {
    icon: Smartphone,
    title: "Your phones are signed out",
    subtitle: "Contact groups and notes are erased too."
  }
];

export const DeleteAccountPage = () => {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectOwnProfile);
  const { confirm } = useDrawer();
  const deletion = useMutation({
    mutationFn: async () => {
      await dispatch(deleteAccount());
      showToast("Your account was deleted");
    }
  });

  const confirmDeletion = async () => {
    const isConfirmed = await confirm({
      title: "Delete your account?",
      message: `Everything that belongs to ${profile?.email ?? "this account"} will be erased now.`,
      confirmLabel: "Delete forever",
      cancelLabel: "Keep my account",
      isDestructive: true
    });
    if (isConfirmed) deletion.mutate();
  };

  return (
    <FormScreen
      header={<DetailHeader title="Delete account" />}
      contentStyle={styles.content}
      footer={
        <>
          <Notice tone="error" message={deletion.error && getErrorMessage(deletion.error)} />
          <Button
            label="Delete my account"
            variant="destructive"
            isBusy={deletion.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <IconCircle icon={UserX} tone="error" />
      <View style={styles.heading}>
        <Text role="heading" variant="heading" weight="bold" align="center">
          This can’t be undone
        </Text>
        <Text color="textMuted" align="center">
          You can use your email and number for a new account later.
        </Text>
      </View>
      <View>
        {CONSEQUENCES.map((consequence) => (
          <ListRow key={consequence.title} {...consequence} />
        ))}
      </View>
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingTop: spacing.xxxl },
  heading: { gap: spacing.sm, paddingHorizontal: spacing.section }
});
