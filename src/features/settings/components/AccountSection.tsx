import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Smartphone from "lucide-react-native/icons/smartphone";
import UserX from "lucide-react-native/icons/user-x";
import { useSignOut } from "features/auth/hooks/use-sign-out";
import { ListRow } from "shared/components/ListRow";
import { SectionHeader } from "shared/components/SectionHeader";
import { useAppSelector } from "store/hooks";
import { selectOwnProfile } from "store/session/selectors";

export const AccountSection = () => {
  const navigation = useNavigation();
  const profile = useAppSelector(selectOwnProfile);
  const confirmSignOut = useSignOut({
    title: "Sign out?",
    message: "This phone will stop getting your messages, calls and reminders."
  });

  return (
    <>
      <SectionHeader title="Account" />
      <ListRow
        title={profile?.has_password ? "Change password" : "Set a password"}
        icon={KeyRound}
        hasChevron
        onPress={() => navigation.navigate("ChangePassword")}
      />
      <ListRow
        title="Devices"
        icon={Smartphone}
        hasChevron
        onPress={() => navigation.navigate("Devices")}
      />
      <ListRow title="Sign out" icon={LogOut} onPress={confirmSignOut} />
      <ListRow
        title="Delete account"
        icon={UserX}
        isDestructive
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </>
  );
};
