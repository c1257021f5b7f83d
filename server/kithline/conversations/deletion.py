from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.conversations.models import Conversation
from kithline.messages.models import Message


async def delete_conversation(
    context: Context, session: AsyncSession, conversation: Conversation
) -> None:
    photo_paths = await session.exec(
        select(Message.photo_path).where(
            Message.conversation_id == conversation.id, col(Message.photo_path).is_not(None)
        )
    )
    context.media.schedule_deletion(session, [conversation.avatar_path, *photo_paths])
    await session.delete(conversation)
