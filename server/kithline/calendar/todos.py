from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.calendar import items
from kithline.calendar.models import Todo
from kithline.calendar.schemas import TodoCreate, TodoUpdate
from kithline.context import Context


async def create_todo(
    context: Context, session: AsyncSession, *, owner_id: UUID, draft: TodoCreate
) -> Todo:
    if stored := await items.find_owned_item(session, Todo, item_id=draft.id, owner_id=owner_id):
        return stored
    save_time = draft.get_save_time(context.clock.now())
    done_at = save_time if draft.done else None
    todo = Todo.model_validate(
        draft, update={"owner_id": owner_id, "created_at": save_time, "done_at": done_at}
    )
    await items.attach_source(session, todo)
    todo = await items.insert_item(session, todo)
    await items.commit_change(context, session, todo)
    return todo


async def update_todo(
    context: Context, session: AsyncSession, todo: Todo, changes: TodoUpdate
) -> Todo:
    if changes.done is not None and changes.done != todo.done:
        todo.done_at = changes.get_save_time(context.clock.now()) if changes.done else None
    todo.sqlmodel_update(changes.model_dump(exclude_unset=True, exclude={"saved_at"}))
    await items.commit_change(context, session, todo)
    return todo
