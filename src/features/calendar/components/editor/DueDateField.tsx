import { useField } from "formik";
import Calendar from "lucide-react-native/icons/calendar";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { IconButton } from "shared/components/IconButton";
import { useToday } from "shared/hooks/use-current-time";
import { useDateFormat } from "shared/hooks/use-date-format";
import { formatDay, parseDay, type Day } from "../../utils/days";
import { Field } from "./Field";
import { FieldButton } from "./FieldButton";
import { SystemPicker } from "./SystemPicker";

export const DueDateField = () => {
  const [{ value }, { error }, { setValue }] = useField<Day | null>("due_date");
  const format = useDateFormat();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const togglePicker = () => {
    Keyboard.dismiss();
    // iOS reports nothing when the day that its picker already shows is tapped.
    if (!value) void setValue(formatDay(today));
    setIsPickerOpen(!isPickerOpen);
  };

  const clearDate = () => {
    setIsPickerOpen(false);
    void setValue(null);
  };

  return (
    <View style={styles.field}>
      <Field label="Due date" error={error}>
        <View style={styles.row}>
          <FieldButton
            label="Due date"
            icon={Calendar}
            value={value ? format.formatDay(value) : "No date"}
            isPlaceholder={!value}
            isActive={isPickerOpen}
            onPress={togglePicker}
            style={styles.button}
          />
          {value && (
            <IconButton
              icon={X}
              iconSize={20}
              color="textMuted"
              label="Remove due date"
              onPress={clearDate}
            />
          )}
        </View>
      </Field>
      {isPickerOpen && (
        <SystemPicker
          mode="date"
          label="Due date picker"
          value={value ? parseDay(value) : today}
          onChange={(date) => void setValue(formatDay(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center" },
  button: { flex: 1 }
});
