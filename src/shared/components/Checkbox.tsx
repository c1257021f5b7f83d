import { Checkbox as ExpoCheckbox } from "expo-checkbox";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { useServices } from "core/services";
import { createThemedStyles, MIN_TOUCH_SIZE, radius } from "core/theme";
import { Icon } from "./Icon";

/** The box alone, for a row that is itself the checkbox. */
export const CheckboxMark = ({ isChecked }: { isChecked: boolean }) => {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={16} color="onPrimary" strokeWidth={2.5} />}
    </View>
  );
};

type Props = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export const Checkbox = ({ label, isChecked, onChange }: Props) => {
  const styles = useStyles();
  const { haptics } = useServices();

  const handleValueChange = (value: boolean) => {
    haptics.play("selection");
    onChange(value);
  };

  return (
    <View style={styles.target}>
      <CheckboxMark isChecked={isChecked} />
      <ExpoCheckbox
        role="checkbox"
        aria-checked={isChecked}
        aria-label={label}
        value={isChecked}
        onValueChange={handleValueChange}
        style={styles.control}
      />
    </View>
  );
};

const TARGET_SIZE = { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE };

const useStyles = createThemedStyles(({ colors }) => ({
  target: { ...TARGET_SIZE, alignItems: "center", justifyContent: "center" },
  // expo-checkbox always paints a white mark, which the dark theme's fill would hide, so it lies
  // over the themed box. iOS ignores touches below an opacity of 0.01.
  control: { ...TARGET_SIZE, position: "absolute", opacity: 0.011 },
  box: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.placeholder,
    borderRadius: radius.badge
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary }
}));
