import { useField } from "formik";
import type { Reminder } from "store/calendar/items";
import { formatInstant } from "../../utils/days";
import { createReminderSchema } from "../../utils/validation";
import { AlertsOffNotice } from "../AlertsOffNotice";
import { DateTimeField } from "./DateTimeField";
import { ItemForm, type EditorProps } from "./ItemForm";
import { SourceCard } from "./SourceCard";

const RemindAtField = () => {
  const [{ value }, { error }, { setValue }] = useField<string>("remind_at");
  return (
    <DateTimeField
      label="When"
      value={value}
      error={error}
      onChange={(time) => void setValue(formatInstant(time))}
    />
  );
};

export const ReminderEditor = (props: EditorProps<Reminder>) => (
  <ItemForm
    {...props}
    schema={createReminderSchema(props.isNew ? undefined : props.initialItem.remind_at)}
    titlePlaceholder="What should we remind you of?"
  >
    <RemindAtField />
    <AlertsOffNotice />
    <SourceCard item={props.initialItem} />
  </ItemForm>
);
