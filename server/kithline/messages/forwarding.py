from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.conversations.access import get_membership
from kithline.conversations.models import Membership
from kithline.errors import ConflictError
from kithline.media.store import StoredImage
from kithline.messages.changes import require_content
from kithline.messages.drafts import MessageDraft
from kithline.messages.history import get_message
from kithline.messages.models import Message, MessageKind
from kithline.messages.photos import PHOTO_DIRECTORY, send_drafts
from kithline.messages.queries import IS_VISIBLE_TO_MEMBER, get_visible_message
from kithline.messages.rendering import get_body
from kithline.messages.schemas import MessageForward, MessagePublic
from kithline.sql import is_any_of


async def forward_message(
    context: Context,
    session: AsyncSession,
    *,
    message_id: UUID,
    user_id: UUID,
    request: MessageForward,
) -> list[MessagePublic]:
    """A repeated request returns the stored copies, even if the source has since been deleted."""
    copies = await _list_stored_copies(session, user_id=user_id, request=request)
    if len(copies) == len(set(request.conversation_ids)):
        return copies
    source = await get_visible_message(session, message_id=message_id, user_id=user_id)
    require_content(source)
    if source.kind is MessageKind.MEETING:
        detail = f"message {message_id} is a meeting card"
        raise ConflictError(detail, code="message_not_forwardable")
    viewer = await get_membership(session, conversation_id=source.conversation_id, user_id=user_id)
    drafts = [
        MessageDraft(
            conversation_id=conversation_id,
            sender_id=user_id,
            client_id=request.client_id,
            kind=source.kind,
            body=get_body(source, viewer),
            forwarded=True,
            photo=await _copy_photo(context, source),
        )
        for conversation_id in set(request.conversation_ids)
    ]
    return await send_drafts(context, session, drafts)


async def _list_stored_copies(
    session: AsyncSession, *, user_id: UUID, request: MessageForward
) -> list[MessagePublic]:
    statement = (
        select(Message.id)
        .join(Membership, IS_VISIBLE_TO_MEMBER)
        .where(
            Membership.user_id == user_id,
            Message.sender_id == user_id,
            is_any_of(Message.conversation_id, request.conversation_ids),
            Message.client_id == request.client_id,
        )
        .order_by(col(Message.conversation_id))
    )
    return [
        await get_message(session, message_id=copy_id, user_id=user_id)
        for copy_id in await session.exec(statement)
    ]


async def _copy_photo(context: Context, source: Message) -> StoredImage | None:
    """Each message owns its file, so deleting the source leaves the forwarded photo intact."""
    if not (source.photo_path and source.photo_width and source.photo_height):
        return None
    path = await context.media.copy_image(source.photo_path, directory=PHOTO_DIRECTORY)
    return StoredImage(path=path, width=source.photo_width, height=source.photo_height)
