import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { useServices } from "core/services";
import { spacing } from "core/theme";
import type { ResponseStatus } from "shared/api/generated";
import { Button, type ButtonProps } from "shared/components/Button";
import type { Meeting } from "store/calendar/items";
import { respondToMeeting } from "store/calendar/thunks";
import { useAppDispatch } from "store/hooks";
import { useAlertPermissionPrompt } from "../../hooks/use-alert-permission-prompt";
import { DEFAULT_REMIND_MINUTES } from "../../utils/drafts";

const OPTIONS = [
  { response: "going", label: "Going", icon: Check },
  { response: "declined", label: "Can’t go", icon: X }
] as const;

export const ResponseButtons = ({
  meeting,
  size
}: { meeting: Meeting } & Pick<ButtonProps, "size">) => {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const promptForPermission = useAlertPermissionPrompt();

  const sendResponse = (response: ResponseStatus) => {
    if (response === meeting.response) return;
    haptics.play("selection");
    const remind_minutes = meeting.response ? meeting.remind_minutes : DEFAULT_REMIND_MINUTES;
    dispatch(respondToMeeting(meeting, { response, remind_minutes }));
    if (response === "going") promptForPermission();
  };

  return (
    <View role="radiogroup" aria-label="Your answer" style={styles.buttons}>
      {OPTIONS.map(({ response, label, icon }) => {
        const isSelected = meeting.response === response;
        return (
          <Button
            key={response}
            role="radio"
            aria-checked={isSelected}
            size={size}
            label={label}
            icon={isSelected ? icon : undefined}
            variant={isSelected ? "accent" : "secondary"}
            onPress={() => sendResponse(response)}
            style={styles.button}
          />
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.md },
  button: { flexGrow: 1, flexBasis: 0, minWidth: 96 }
});
