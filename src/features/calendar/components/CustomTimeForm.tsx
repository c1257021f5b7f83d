import { useFormik } from "formik";
import { DateTime } from "luxon";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { object } from "yup";
import { useDrawer } from "core/drawer";
import { spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { formatInstant } from "../utils/days";
import { getDefaultTime } from "../utils/default-times";
import { createFutureTimeSchema } from "../utils/validation";
import { DateTimeField } from "./editor/DateTimeField";

const schema = object({ time: createFutureTimeSchema() });

export const CustomTimeForm = ({ onChoose }: { onChoose: (time: DateTime) => void }) => {
  const { closeDrawer } = useDrawer();
  const [initialValues] = useState(() => ({
    time: formatInstant(getDefaultTime(undefined, DateTime.now()))
  }));
  const form = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: ({ time }) => {
      closeDrawer();
      onChoose(DateTime.fromISO(time));
    }
  });

  return (
    <View style={styles.form}>
      <DateTimeField
        label="When"
        value={form.values.time}
        error={form.errors.time}
        onChange={(time) => void form.setFieldValue("time", formatInstant(time))}
      />
      <Button label="Set reminder" onPress={form.submitForm} isBusy={form.isSubmitting} />
    </View>
  );
};

const styles = StyleSheet.create({ form: { gap: spacing.xl, paddingHorizontal: spacing.gutter } });
