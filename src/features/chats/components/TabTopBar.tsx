import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { Avatar } from "shared/components/Avatar";
import { IconButton } from "shared/components/IconButton";
import { TopBar } from "shared/components/TopBar";
import { Touchable } from "shared/components/Touchable";
import { selectIsConnected } from "store/connection/selectors";
import { useAppSelector } from "store/hooks";
import { selectOwnProfile } from "store/session/selectors";
import { useNewMenu } from "../hooks/use-new-menu";

type Props = {
  title: string;
  /** Replaces the common New drawer. */
  onPressNew?: () => void;
};

export const TabTopBar = ({ title, onPressNew }: Props) => {
  const navigation = useNavigation();
  const profile = useAppSelector(selectOwnProfile);
  const isConnected = useAppSelector(selectIsConnected);
  const showNewMenu = useNewMenu();

  return (
    <TopBar
      title={title}
      subtitle={isConnected ? undefined : "Connecting…"}
      leading={
        <IconButton
          icon={Plus}
          label="New"
          variant="outlined"
          onPress={onPressNew ?? showNewMenu}
        />
      }
      trailing={
        <Touchable
          aria-label="Settings"
          onPress={() => navigation.navigate("Settings")}
          style={styles.avatar}
        >
          <Avatar
            id={profile?.id ?? ""}
            name={profile?.display_name ?? ""}
            photoPath={profile?.avatar_path}
          />
        </Touchable>
      }
    />
  );
};

const styles = StyleSheet.create({ avatar: { padding: spacing.xxs } });
