import { useField } from "formik";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, spacing } from "core/theme";
import { CheckboxMark } from "shared/components/Checkbox";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import type { Todo } from "store/calendar/items";
import { todoSchema } from "../../utils/validation";
import { DueDateField } from "./DueDateField";
import { ItemForm, type EditorProps } from "./ItemForm";
import { SourceCard } from "./SourceCard";

const DoneField = () => {
  const [{ value }, , { setValue }] = useField<boolean>("done");
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => void setValue(!value)}
      style={styles.done}
    >
      <CheckboxMark isChecked={value} />
      <Text>Done</Text>
    </Touchable>
  );
};

export const TodoEditor = (props: EditorProps<Todo>) => (
  <ItemForm {...props} schema={todoSchema} titlePlaceholder="What needs doing?">
    <DueDateField />
    <DoneField />
    <SourceCard item={props.initialItem} />
  </ItemForm>
);

const styles = StyleSheet.create({
  done: { flexDirection: "row", alignItems: "center", gap: spacing.lg, minHeight: MIN_TOUCH_SIZE }
});
