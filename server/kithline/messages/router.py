from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Query, Response

from kithline.auth.dependencies import CurrentUserId
from kithline.dependencies import ContextDep, SessionDep
from kithline.media.router import IMAGE_RESPONSES
from kithline.media.store import MAX_UPLOAD_BYTES
from kithline.messages import changes, forwarding, history, photos, sending
from kithline.messages.drafts import MessageDraft
from kithline.messages.schemas import (
    MessageCreate,
    MessageForward,
    MessagePage,
    MessagePublic,
    MessageQuery,
    MessageUpdate,
    PhotoCreate,
    ReactionUpdate,
)
from kithline.rate_limits.limiter import BucketLimit
from kithline.schemas import Page

# Sends over Socket.IO fall under the gateway's limit on events instead.
SEND_LIMIT = BucketLimit(
    name="message_sends", capacity=2000, refill_count=20, refill_period=timedelta(seconds=1)
)

router = APIRouter(tags=["messages"])


async def limit_send_rate(context: ContextDep, session: SessionDep, user_id: CurrentUserId) -> None:
    await context.rate_limiter.consume_bucket(session, SEND_LIMIT, user_id)
    await session.commit()


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    session: SessionDep,
    user_id: CurrentUserId,
    conversation_id: UUID,
    query: Annotated[MessageQuery, Query()],
) -> MessagePage:
    return await history.list_messages(
        session, conversation_id=conversation_id, user_id=user_id, query=query
    )


@router.post("/messages", dependencies=[Depends(limit_send_rate)])
async def send_message(
    context: ContextDep, user_id: CurrentUserId, body: MessageCreate
) -> MessagePublic:
    return await sending.send_message(context, MessageDraft.from_request(body, sender_id=user_id))


@router.post(
    "/messages/photo", dependencies=[Depends(limit_send_rate)], max_body_size=MAX_UPLOAD_BYTES
)
async def send_photo(
    context: ContextDep,
    session: SessionDep,
    user_id: CurrentUserId,
    body: Annotated[PhotoCreate, Form(media_type="multipart/form-data")],
) -> MessagePublic:
    return await photos.send_photo(context, session, user_id=user_id, request=body)


@router.get("/media/photos/{image_id}.jpg", response_class=Response, responses=IMAGE_RESPONSES)
async def get_photo(
    context: ContextDep, session: SessionDep, user_id: CurrentUserId, image_id: UUID
) -> Response:
    path = f"{photos.PHOTO_DIRECTORY}/{image_id}.jpg"
    await photos.require_visible_photo(session, path=path, user_id=user_id)
    # Return the connection to the pool before waiting for the media store.
    await session.close()
    return await context.media.create_response(path)


@router.get("/messages/{message_id}")
async def get_message(
    session: SessionDep, user_id: CurrentUserId, message_id: UUID
) -> MessagePublic:
    return await history.get_message(session, message_id=message_id, user_id=user_id)


@router.patch("/messages/{message_id}")
async def edit_message(
    context: ContextDep,
    session: SessionDep,
    user_id: CurrentUserId,
    message_id: UUID,
    body: MessageUpdate,
) -> MessagePublic:
    return await changes.edit_message(
        context, session, message_id=message_id, user_id=user_id, body=body.body
    )


@router.delete("/messages/{message_id}")
async def delete_message(
    context: ContextDep, session: SessionDep, user_id: CurrentUserId, message_id: UUID
) -> MessagePublic:
    return await changes.delete_message(context, session, message_id=message_id, user_id=user_id)


@router.put("/messages/{message_id}/reaction")
async def set_reaction(
    context: ContextDep,
    session: SessionDep,
    user_id: CurrentUserId,
    message_id: UUID,
    body: ReactionUpdate,
) -> MessagePublic:
    return await changes.set_reaction(
        context, session, message_id=message_id, user_id=user_id, emoji=body.emoji
    )


@router.delete("/messages/{message_id}/reaction")
async def remove_reaction(
    context: ContextDep, session: SessionDep, user_id: CurrentUserId, message_id: UUID
) -> MessagePublic:
    return await changes.remove_reaction(context, session, message_id=message_id, user_id=user_id)


@router.post("/messages/{message_id}/forward", dependencies=[Depends(limit_send_rate)])
async def forward_message(
    context: ContextDep,
    session: SessionDep,
    user_id: CurrentUserId,
    message_id: UUID,
    body: MessageForward,
) -> Page[MessagePublic]:
    messages = await forwarding.forward_message(
        context, session, message_id=message_id, user_id=user_id, request=body
    )
    return Page(items=messages)
