import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Text } from "shared/components/Text";
import { useDateFormat } from "shared/hooks/use-date-format";
import { useAppSelector } from "store/hooks";
import { selectAuthorName } from "../../utils/thread-selectors";
import { UserAvatar } from "../UserAvatar";
import { AVATAR_SIZE } from "./metrics";

type Props = { senderId: string | null; createdAt: string };

/** The name and time above the first message of a group, with the avatar in the row's indent. */
export const AuthorLine = ({ senderId, createdAt }: Props) => {
  const name = useAppSelector((state) => selectAuthorName(state, senderId));
  const { formatTime } = useDateFormat();

  return (
    <View accessible style={styles.line}>
      <View style={styles.avatar}>
        <UserAvatar userId={senderId} size={AVATAR_SIZE} />
      </View>
      <Text weight="semibold" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" color="textMuted">
        {formatTime(createdAt)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "baseline", gap: spacing.md },
  avatar: { position: "absolute", top: 0, left: -(AVATAR_SIZE + spacing.lg) },
  name: { flexShrink: 1, fontSize: 15, lineHeight: 20 }
});
