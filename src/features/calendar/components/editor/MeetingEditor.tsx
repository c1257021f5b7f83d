import { useFormikContext } from "formik";
import type { DateTime } from "luxon";
import { FormTextField } from "shared/components/FormTextField";
import { Notice } from "shared/components/Notice";
import { parseDate } from "shared/utils/date-format";
import type { Meeting } from "store/calendar/items";
import { useOverlapWarning } from "../../hooks/use-overlap-warning";
import { formatInstant } from "../../utils/days";
import { shiftEnd } from "../../utils/meetings";
import { MAX_LOCATION_LENGTH, MAX_NOTES_LENGTH, meetingSchema } from "../../utils/validation";
import { AlertField } from "./AlertField";
import { ChatLinkField } from "./ChatLinkField";
import { DateTimeField } from "./DateTimeField";
import { ItemForm, type EditorProps } from "./ItemForm";

const MeetingFields = () => {
  const { values, errors, setValues, setFieldValue } = useFormikContext<Meeting>();
  const overlapWarning = useOverlapWarning(values);

  const moveStart = (start: DateTime) => {
    const end = shiftEnd(parseDate(values.starts_at), parseDate(values.ends_at), start);
    void setValues({ ...values, starts_at: formatInstant(start), ends_at: formatInstant(end) });
  };

  return (
    <>
      <DateTimeField
        label="Starts"
        value={values.starts_at}
        error={errors.starts_at}
        onChange={moveStart}
      />
      <DateTimeField
        label="Ends"
        value={values.ends_at}
        error={errors.ends_at}
        onChange={(end) => void setFieldValue("ends_at", formatInstant(end))}
      />
      {!errors.ends_at && <Notice tone="warning" message={overlapWarning} />}
      <ChatLinkField />
      <AlertField
        meeting={values}
        onChange={(minutes) => void setFieldValue("remind_minutes", minutes)}
      />
      <FormTextField
        name="location"
        label="Location"
        placeholder="Optional"
        characterLimit={MAX_LOCATION_LENGTH}
        enterKeyHint="done"
      />
      <FormTextField
        name="notes"
        label="Notes"
        placeholder="Only you can see your notes"
        characterLimit={MAX_NOTES_LENGTH}
        multiline
      />
    </>
  );
};

export const MeetingEditor = (props: EditorProps<Meeting>) => (
  <ItemForm {...props} schema={meetingSchema} titlePlaceholder="What is it about?">
    <MeetingFields />
  </ItemForm>
);
