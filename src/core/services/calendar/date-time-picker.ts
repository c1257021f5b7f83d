import type { ComponentType } from "react";

export type DateTimePickerProps = {
  mode: "date" | "time";
  label: string;
  value: Date;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: 0 | 1 | 2 | 3 | 4 | 5 | 6;
  onChange: (value: Date) => void;
  /** Called when a picker that is a dialog has closed. An inline picker stays until unmounted. */
  onClose: () => void;
};

/** The phone's own picker, which shows while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
