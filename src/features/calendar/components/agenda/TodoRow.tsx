import MessageSquare from "lucide-react-native/icons/message-square";
import { Checkbox } from "shared/components/Checkbox";
import type { Todo } from "store/calendar/items";
import { setTodoDone } from "store/calendar/thunks";
import { useAppDispatch } from "store/hooks";
import { useItemSource } from "../../hooks/use-item-source";
import type { Day } from "../../utils/days";
import { formatOverdueLabel } from "../../utils/labels";
import { Caption } from "../Caption";
import { RowBody } from "./RowBody";
import { RowLayout } from "./RowLayout";
import { SourceButton } from "./SourceButton";

export const TodoRow = ({ todo, today }: { todo: Todo; today: Day }) => {
  const dispatch = useAppDispatch();
  const source = useItemSource(todo);
  const { title, done, due_date } = todo;
  return (
    <RowLayout
      leading={
        <Checkbox
          label={`Done: ${title}`}
          isChecked={done}
          onChange={(isChecked) => dispatch(setTodoDone(todo, isChecked))}
        />
      }
    >
      <RowBody item={todo} isMuted={done}>
        {due_date !== null && due_date < today && (
          <Caption
            color={done ? "textMuted" : "error"}
            text={done ? "Done" : formatOverdueLabel(due_date, today)}
          />
        )}
        {source && <Caption icon={MessageSquare} text={source.label} />}
      </RowBody>
      {source && <SourceButton title={title} onPress={source.open} />}
    </RowLayout>
  );
};
