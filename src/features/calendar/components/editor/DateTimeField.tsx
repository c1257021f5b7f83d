import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import type { DateTime } from "luxon";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { useDateFormat } from "shared/hooks/use-date-format";
import { parseDate } from "shared/utils/date-format";
import { Field } from "./Field";
import { FieldButton } from "./FieldButton";
import { SystemPicker } from "./SystemPicker";

type Mode = "date" | "time";

type Props = {
  label: string;
  /** An ISO instant. */
  value: string;
  error?: string;
  onChange: (value: DateTime) => void;
};

export const DateTimeField = ({ label, value, error, onChange }: Props) => {
  const { formatDay, formatTime } = useDateFormat();
  const [openMode, setOpenMode] = useState<Mode | null>(null);

  const getButtonProps = (mode: Mode) => ({
    label: `${label} ${mode}`,
    isActive: openMode === mode,
    isInvalid: error !== undefined,
    onPress: () => {
      Keyboard.dismiss();
      setOpenMode(openMode === mode ? null : mode);
    }
  });

  return (
    <View style={styles.field}>
      <Field label={label} error={error}>
        <View style={styles.buttons}>
          <FieldButton
            {...getButtonProps("date")}
            icon={Calendar}
            value={formatDay(value)}
            style={styles.date}
          />
          <FieldButton
            {...getButtonProps("time")}
            icon={Clock}
            value={formatTime(value)}
            style={styles.time}
          />
        </View>
      </Field>
      {openMode && (
        <SystemPicker
          mode={openMode}
          label={`${label} ${openMode} picker`}
          value={parseDate(value)}
          onChange={onChange}
          onClose={() => setOpenMode(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  buttons: { flexDirection: "row", gap: spacing.md },
  date: { flex: 5 },
  time: { flex: 4 }
});
