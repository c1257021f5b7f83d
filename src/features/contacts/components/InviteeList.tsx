import Share from "lucide-react-native/icons/share";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { PersonRow } from "shared/components/PersonRow";
import { SectionHeader } from "shared/components/SectionHeader";
import { Text } from "shared/components/Text";
import { MAX_INVITEES_PER_BATCH, type Invitee } from "store/contacts/activity-slice";
import { useInvite } from "../hooks/use-invite";

export const InviteeList = ({ invitees }: { invitees: Invitee[] }) => {
  const shareInvite = useInvite();
  if (invitees.length === 0) return null;
  const hiddenCount = invitees.length - MAX_INVITEES_PER_BATCH;

  return (
    <>
      <SectionHeader title="Not on Kithline yet" />
      {invitees.slice(0, MAX_INVITEES_PER_BATCH).map(({ key, name }) => (
        <PersonRow
          key={key}
          id={name}
          name={name}
          actions={
            <Button
              label="Invite"
              aria-label={`Invite ${name}`}
              size="small"
              variant="secondary"
              icon={Share}
              onPress={shareInvite}
            />
          }
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="label" color="textMuted" style={styles.more}>
          and {hiddenCount.toLocaleString("en-US")} more
        </Text>
      )}
    </>
  );
};

const styles = StyleSheet.create({ more: { padding: spacing.gutter } });
