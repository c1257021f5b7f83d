import { View } from "react-native";
import { createThemedStyles, spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { Card } from "shared/components/Card";
import { Text } from "shared/components/Text";
import { isolateBidirectionalText } from "shared/utils/text";
import { changedMatchAccepted } from "store/contacts/matches-slice";
import type { ChangedMatch, Contact, ContactAccount } from "store/contacts/types";
import { useAppDispatch } from "store/hooks";
import { useRemoveAccount } from "../hooks/use-remove-account";

type Props = { contact: Contact; change: ChangedMatch };

const describeAccount = ({ name, maskedEmail }: ContactAccount) =>
  `${isolateBidirectionalText(name)} (${maskedEmail})`;

export const ChangedMatchCard = ({ contact, change: { number, previous, current } }: Props) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const removeAccount = useRemoveAccount(contact);
  return (
    <Card style={styles.card}>
      <Text role="heading" weight="semibold">
        This number is on a different account
      </Text>
      <Text variant="label" color="textSecondary">
        It belonged to {describeAccount(previous)} and now belongs to {describeAccount(current)}.
        Kithline doesn’t verify numbers, so make sure it’s the same person.
      </Text>
      <View style={styles.buttons}>
        <Button
          label="Not them"
          size="small"
          variant="secondary"
          onPress={() => removeAccount({ rejectedUserId: current.userId })}
          style={styles.button}
        />
        <Button
          label="Use new account"
          size="small"
          onPress={() => dispatch(changedMatchAccepted(number))}
          style={styles.button}
        />
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.xs, borderColor: colors.warning, backgroundColor: colors.warningSurface },
  buttons: { flexDirection: "row", gap: spacing.md, marginTop: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1 }
}));
