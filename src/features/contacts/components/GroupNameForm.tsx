import { Formik } from "formik";
import { StyleSheet, View } from "react-native";
import { useDrawer } from "core/drawer";
import { spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { FormTextField } from "shared/components/FormTextField";
import { selectContactGroups } from "store/contacts/selectors";
import type { ContactGroup } from "store/contacts/types";
import { useAppSelector } from "store/hooks";
import { createGroupNameSchema, MAX_GROUP_NAME_LENGTH } from "../utils/schemas";

type Props = {
  /** The group to rename. Without one, the form names a new group. */
  group?: ContactGroup;
  onSubmit: (name: string) => void;
};

export const GroupNameForm = ({ group, onSubmit }: Props) => {
  const { closeDrawer } = useDrawer();
  const groups = useAppSelector(selectContactGroups);
  const otherNames = groups.filter(({ id }) => id !== group?.id).map(({ name }) => name);

  return (
    <Formik
      initialValues={{ name: group?.name ?? "" }}
      validationSchema={createGroupNameSchema(otherNames)}
      onSubmit={({ name }) => {
        closeDrawer();
        onSubmit(name.trim());
      }}
    >
      {({ submitForm, isSubmitting }) => (
        <View style={styles.form}>
          <FormTextField
            name="name"
            label="Group name"
            placeholder="Family, Hiking, Work…"
            characterLimit={MAX_GROUP_NAME_LENGTH}
            autoFocus
            autoCapitalize="words"
            enterKeyHint="done"
            onSubmitEditing={submitForm}
          />
          <Button
            label={group ? "Save" : "Create group"}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </View>
      )}
    </Formik>
  );
};

const styles = StyleSheet.create({
  form: { gap: spacing.xl, paddingHorizontal: spacing.gutter, paddingTop: spacing.md }
});
