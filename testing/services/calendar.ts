import { createElement } from "react";
import { TextInput } from "react-native";
import type { DateTimePickerProps, LocalAlert } from "core/services/calendar";

const createFakeLocalAlerts = () => {
  const scheduled = new Map<string, LocalAlert>();
  return {
    getScheduled: async () => [...scheduled.values()],
    schedule: jest.fn(async (alert: LocalAlert) => void scheduled.set(alert.itemId, alert)),
    cancel: async (itemId: string) => void scheduled.delete(itemId)
  };
};

/** A test picks a value by typing its ISO string. */
const FakeDateTimePicker = ({ label, onChange }: DateTimePickerProps) =>
  createElement(TextInput, {
    "aria-label": label,
    onChangeText: (text) => onChange(new Date(text))
  });

export const createFakeCalendarServices = () => ({
  localAlerts: createFakeLocalAlerts(),
  DateTimePicker: FakeDateTimePicker
});
