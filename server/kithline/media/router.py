from typing import Any
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from kithline.auth.dependencies import get_identity
from kithline.dependencies import ContextDep
from kithline.media.store import AVATAR_DIRECTORY

IMAGE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}
}

router = APIRouter(prefix="/media", tags=["media"], dependencies=[Depends(get_identity)])


@router.get("/avatars/{image_id}.jpg", response_class=Response, responses=IMAGE_RESPONSES)
async def get_avatar(context: ContextDep, image_id: UUID) -> Response:
    return await context.media.create_response(f"{AVATAR_DIRECTORY}/{image_id}.jpg")
