import { useNavigation } from "@react-navigation/native";
import { FormikProvider, useFormik } from "formik";
import Trash from "lucide-react-native/icons/trash";
import { useState, type PropsWithChildren } from "react";
import type { AnyObjectSchema } from "yup";
import { Button } from "shared/components/Button";
import { DetailHeader } from "shared/components/DetailHeader";
import { FieldError } from "shared/components/FieldError";
import { FormScreen } from "shared/components/FormScreen";
import { FormTextField } from "shared/components/FormTextField";
import { IconButton } from "shared/components/IconButton";
import { useDiscardGuard } from "shared/hooks/use-discard-guard";
import { showToast } from "shared/utils/toast";
import type { Meeting, Reminder, Todo } from "store/calendar/items";
import { getDeleteLabel, useDeleteItem } from "../../hooks/use-delete-item";
import { useSaveItem } from "../../hooks/use-save-item";
import { toFormValues, toItem } from "../../utils/form-values";
import { KIND_NAMES } from "../../utils/labels";
import { MAX_TITLE_LENGTH } from "../../utils/validation";
import { FailedWriteNotice } from "../FailedWriteNotice";

export type EditorProps<Item> = {
  /** Read once: a change that arrives while the user types must not replace the form. */
  initialItem: Item;
  isNew?: boolean;
  onSaved?: (item: Item) => void;
};

type Props<Item> = PropsWithChildren<
  EditorProps<Item> & { schema: AnyObjectSchema; titlePlaceholder: string }
>;

/** The frame of every editor: title, save, delete and the question before discarding. */
export const ItemForm = <Item extends Meeting | Reminder | Todo>(props: Props<Item>) => {
  const { isNew, onSaved, schema, titlePlaceholder, children } = props;
  const [initialItem] = useState(props.initialItem);
  const navigation = useNavigation();
  const saveItem = useSaveItem();
  const deleteItem = useDeleteItem();
  const kindName = KIND_NAMES[initialItem.kind];

  const form = useFormik({
    initialValues: toFormValues(initialItem),
    validationSchema: schema,
    // Not async, so formik keeps `isSubmitting` set and a second press cannot save twice.
    onSubmit: (values) => {
      const item = toItem(values, initialItem);
      saveItem(item, isNew ? undefined : initialItem);
      showToast(`${kindName} saved`, { tone: "success" });
      onSaved?.(item);
      closeEditor();
    }
  });
  const allowLeaving = useDiscardGuard(form.dirty);

  const closeEditor = () => {
    allowLeaving();
    navigation.goBack();
  };

  const handleDelete = async () => {
    if (await deleteItem(initialItem)) closeEditor();
  };

  // A meeting is deleted from its detail page, which is where its editor returns to.
  const canDelete = !isNew && initialItem.kind !== "meeting";
  const hasValidationErrors = form.submitCount > 0 && !form.isValid;

  return (
    <FormikProvider value={form}>
      <FormScreen
        header={
          <DetailHeader
            title={`${isNew ? "New" : "Edit"} ${kindName.toLowerCase()}`}
            trailing={
              canDelete && (
                <IconButton
                  icon={Trash}
                  iconSize={20}
                  color="error"
                  label={getDeleteLabel(initialItem)}
                  onPress={handleDelete}
                />
              )
            }
          />
        }
        footer={
          <>
            <FieldError
              message={hasValidationErrors ? "Fix the marked fields to save." : undefined}
              align="center"
            />
            <Button label="Save" onPress={form.submitForm} isBusy={form.isSubmitting} />
          </>
        }
      >
        <FailedWriteNotice itemId={initialItem.id} onDiscard={closeEditor} />
        <FormTextField
          name="title"
          label="Title"
          placeholder={titlePlaceholder}
          characterLimit={MAX_TITLE_LENGTH}
          autoFocus={isNew}
          enterKeyHint="done"
        />
        {children}
      </FormScreen>
    </FormikProvider>
  );
};
