from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from sqlmodel import col, select

from kithline.auth.dependencies import CurrentUserId
from kithline.calendar import items, todos
from kithline.calendar.models import Todo
from kithline.calendar.routers.paging import PagingQuery
from kithline.calendar.schemas import TodoCreate, TodoPublic, TodoUpdate
from kithline.dependencies import ContextDep, SessionDep
from kithline.schemas import Page

router = APIRouter(prefix="/todos", tags=["calendar"])


async def get_own_todo(session: SessionDep, user_id: CurrentUserId, todo_id: UUID) -> Todo:
    return await items.get_owned_item(session, Todo, item_id=todo_id, owner_id=user_id)


OwnTodo = Annotated[Todo, Depends(get_own_todo)]


@router.get("")
async def list_todos(
    session: SessionDep, user_id: CurrentUserId, paging: PagingQuery
) -> Page[TodoPublic]:
    rows = await session.exec(
        select(Todo)
        .where(Todo.owner_id == user_id)
        .order_by(col(Todo.due_date), col(Todo.id))
        .offset(paging.cursor)
        .limit(paging.limit + 1)
    )
    return paging.create_page(map(TodoPublic.model_validate, rows))


@router.post("")
async def create_todo(
    context: ContextDep, session: SessionDep, user_id: CurrentUserId, draft: TodoCreate
) -> TodoPublic:
    todo = await todos.create_todo(context, session, owner_id=user_id, draft=draft)
    return TodoPublic.model_validate(todo)


@router.get("/{todo_id}")
async def get_todo(todo: OwnTodo) -> TodoPublic:
    return TodoPublic.model_validate(todo)


@router.patch("/{todo_id}")
async def update_todo(
    context: ContextDep, session: SessionDep, todo: OwnTodo, changes: TodoUpdate
) -> TodoPublic:
    updated = await todos.update_todo(context, session, todo, changes)
    return TodoPublic.model_validate(updated)


@router.delete("/{todo_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_todo(context: ContextDep, session: SessionDep, todo: OwnTodo) -> None:
    await items.delete_item(context, session, todo)
