import type { PageProps } from "core/navigation/routes";
import { TodoEditor } from "../components/editor/TodoEditor";
import { useNewItem } from "../hooks/use-new-item";
import { createTodoDraft } from "../utils/drafts";

export const NewTodoPage = ({ route }: PageProps<"NewTodo">) => {
  const { day } = route.params;
  return <TodoEditor {...useNewItem(day, (ownerId) => createTodoDraft(ownerId, day ?? null))} />;
};
