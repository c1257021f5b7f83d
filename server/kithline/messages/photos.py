from collections.abc import AsyncIterator, Iterable, Sequence
from contextlib import asynccontextmanager
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.errors import DomainError, NotFoundError
from kithline.messages.drafts import MessageDraft
from kithline.messages.models import Message, MessageKind
from kithline.messages.queries import select_visible_messages
from kithline.messages.schemas import MessagePublic, PhotoCreate
from kithline.messages.sending import add_message

PHOTO_DIRECTORY = "photos"
PHOTO_MAX_SIDE = 2048


@asynccontextmanager
async def discard_images_on_refusal(
    context: Context, paths: Iterable[str | None]
) -> AsyncIterator[None]:
    """Images are stored before the conversation is locked, so a refusal leaves them unused."""
    try:
        yield
    except DomainError:
        for path in filter(None, paths):
            await context.media.delete_file(path)
        raise


async def send_drafts(
    context: Context, session: AsyncSession, drafts: Sequence[MessageDraft]
) -> list[MessagePublic]:
    """Send all of the drafts or none, and delete each photo that no message came to use."""
    paths = {draft.photo.path for draft in drafts if draft.photo}
    async with discard_images_on_refusal(context, paths):
        messages = [
            await add_message(context, session, draft)
            for draft in sorted(drafts, key=lambda draft: draft.conversation_id)
        ]
    used_paths = {message.photo.path for message in messages if message.photo}
    context.media.schedule_deletion(session, paths - used_paths)
    await session.commit()
    return messages


async def send_photo(
    context: Context, session: AsyncSession, *, user_id: UUID, request: PhotoCreate
) -> MessagePublic:
    photo = await context.media.store_image(
        await request.file.read(), directory=PHOTO_DIRECTORY, max_side=PHOTO_MAX_SIDE
    )
    draft = MessageDraft(
        conversation_id=request.conversation_id,
        sender_id=user_id,
        client_id=request.client_id,
        kind=MessageKind.PHOTO,
        body=request.body,
        reply_to_id=request.reply_to_id,
        photo=photo,
    )
    [message] = await send_drafts(context, session, [draft])
    return message


async def require_visible_photo(session: AsyncSession, *, path: str, user_id: UUID) -> None:
    statement = select_visible_messages(user_id).where(Message.photo_path == path)
    if (await session.exec(statement)).first() is None:
        raise NotFoundError(f"image {path} does not exist")
