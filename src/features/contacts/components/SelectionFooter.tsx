import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, spacing } from "core/theme";
import { Button, type ButtonProps } from "shared/components/Button";

/** The actions on a selection. They stay above the keyboard while the user searches. */
export const SelectionFooter = ({ buttons }: { buttons: ButtonProps[] }) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={styles.footer}>
      {buttons.map((button, index) => (
        <Button key={index} {...button} style={styles.button} />
      ))}
    </KeyboardStickyView>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    flexDirection: "row",
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background
  },
  button: { flexGrow: 1, flexShrink: 1 }
}));
