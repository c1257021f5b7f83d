import DateTimePicker from "@react-native-community/datetimepicker";
import { StyleSheet } from "react-native";
import type { DateTimePickerProps } from "core/services/calendar";
import { useTheme } from "core/theme";

export const IosDateTimePicker = ({ mode, label, value, onChange }: DateTimePickerProps) => {
  const { colors, scheme } = useTheme();
  return (
    <DateTimePicker
      aria-label={label}
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      value={value}
      themeVariant={scheme}
      accentColor={colors.accent}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: "center" }
});
