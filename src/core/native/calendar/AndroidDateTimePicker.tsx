import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import type { DateTimePickerProps } from "core/services/calendar";

// The library's component reopens the dialog on every render, so its docs advise this API.
export const AndroidDateTimePicker = (props: DateTimePickerProps) => {
  const { mode } = props;

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: props.value,
      is24Hour: props.uses24HourClock,
      firstDayOfWeek: props.firstWeekday,
      onValueChange: (_event, value) => {
        props.onChange(value);
        props.onClose();
      },
      onDismiss: props.onClose
    })
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
};
