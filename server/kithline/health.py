from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from kithline.dependencies import ContextDep
from kithline.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(context: ContextDep) -> Health:
    async with context.database.connect_autocommit() as connection:
        await connection.execute(select(1))
    return Health()
