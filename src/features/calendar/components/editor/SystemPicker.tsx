import { DateTime } from "luxon";
import { useServices } from "core/services";
import type { DateTimePickerProps } from "core/services/calendar";
import { formatDay, moveToDay } from "../../utils/days";

type Props = Pick<DateTimePickerProps, "mode" | "label" | "onClose"> & {
  value: DateTime;
  onChange: (value: DateTime) => void;
};

/** Picking a date keeps the time of `value`, and picking a time keeps its date. */
export const SystemPicker = ({ value, onChange, ...props }: Props) => {
  const { DateTimePicker, locale } = useServices();
  const { uses24HourClock, firstWeekday } = locale.getSettings();

  const handleChange = (date: Date) => {
    const picked = DateTime.fromJSDate(date);
    onChange(
      props.mode === "date"
        ? moveToDay(value, formatDay(picked))
        : moveToDay(picked, formatDay(value))
    );
  };

  return (
    <DateTimePicker
      {...props}
      key={props.mode}
      value={value.toJSDate()}
      uses24HourClock={uses24HourClock}
      firstWeekday={(firstWeekday % 7) as DateTimePickerProps["firstWeekday"]}
      onChange={handleChange}
    />
  );
};
