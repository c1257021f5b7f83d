import { SegmentedControl } from "shared/components/SegmentedControl";
import { useNow } from "shared/hooks/use-current-time";
import type { Meeting } from "store/calendar/items";
import { AlertsOffNotice } from "../AlertsOffNotice";
import { Field } from "./Field";

const OPTIONS = [
  { value: null, label: "None" },
  { value: 5, label: "5 min" },
  { value: 15, label: "15 min" },
  { value: 60, label: "1 hour" }
] as const;

type Props = { meeting: Meeting; onChange: (remindMinutes: Meeting["remind_minutes"]) => void };

export const AlertField = ({ meeting: { remind_minutes, starts_at }, onChange }: Props) => {
  const now = useNow();
  const hasAlertTimePassed =
    remind_minutes !== null &&
    now.plus({ minutes: remind_minutes }).toMillis() >= Date.parse(starts_at);
  return (
    <Field
      label="Alert before"
      hint={hasAlertTimePassed ? "The time for this alert has passed." : undefined}
    >
      <SegmentedControl
        label="Alert before"
        options={OPTIONS}
        value={remind_minutes}
        onChange={onChange}
      />
      {remind_minutes !== null && <AlertsOffNotice />}
    </Field>
  );
};
