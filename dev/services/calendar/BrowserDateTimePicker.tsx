import { DateTime } from "luxon";
import type { DateTimePickerProps } from "core/services/calendar";
import { useTheme } from "core/theme";

export const BrowserDateTimePicker = ({ mode, label, value, onChange }: DateTimePickerProps) => {
  const { colors, scheme } = useTheme();
  const current = DateTime.fromJSDate(value);
  const parts = { date: current.toFormat("yyyy-MM-dd"), time: current.toFormat("HH:mm") };

  const reportChange = (text: string) => {
    const wallClock = mode === "date" ? `${text}T${parts.time}` : `${parts.date}T${text}`;
    const picked = DateTime.fromISO(wallClock);
    if (picked.isValid) onChange(picked.toJSDate());
  };

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={parts[mode]}
      onChange={(event) => reportChange(event.target.value)}
      style={{
        height: 48,
        padding: "0 14px",
        border: "none",
        borderRadius: 8,
        font: "16px sans-serif",
        color: colors.text,
        background: colors.surfaceStrong,
        colorScheme: scheme
      }}
    />
  );
};
