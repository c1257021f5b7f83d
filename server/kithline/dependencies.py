from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context


async def get_context(request: Request) -> Context:
    context: Context = request.app.state.context
    return context


ContextDep = Annotated[Context, Depends(get_context)]


async def open_session(context: ContextDep) -> AsyncIterator[AsyncSession]:
    async with context.database.open_session() as session:
        yield session


# The "function" scope returns the connection to the pool before a slow client reads the response.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
