from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.conversations.models import Conversation, ConversationKind, Membership
from kithline.errors import NotFoundError
from kithline.sql import is_any_of


class ConversationNotFoundError(NotFoundError):
    """Also raised for a conversation of other users, so that its existence stays private."""

    def __init__(self, conversation_id: UUID) -> None:
        super().__init__(f"conversation {conversation_id} does not exist", field="conversation_id")


@dataclass
class LockedConversation:
    """A conversation and its members, which no other transaction can change until commit."""

    conversation: Conversation
    memberships: dict[UUID, Membership]

    def get_membership(self, user_id: UUID) -> Membership:
        if user_id not in self.memberships:
            raise ConversationNotFoundError(self.conversation.id)
        return self.memberships[user_id]

    def get_peer_id(self, user_id: UUID) -> UUID | None:
        if self.conversation.kind is ConversationKind.GROUP:
            return None
        return next((member_id for member_id in self.memberships if member_id != user_id), None)

    def advance_revision(self) -> int:
        self.conversation.revision += 1
        return self.conversation.revision


async def get_membership(
    session: AsyncSession, *, conversation_id: UUID, user_id: UUID
) -> Membership:
    membership = await session.get(Membership, (conversation_id, user_id))
    if membership is None:
        raise ConversationNotFoundError(conversation_id)
    return membership


async def list_memberships(session: AsyncSession, conversation_id: UUID) -> Sequence[Membership]:
    statement = (
        select(Membership)
        .where(Membership.conversation_id == conversation_id)
        .order_by(col(Membership.joined_at), col(Membership.user_id))
        .execution_options(populate_existing=True)
    )
    return (await session.exec(statement)).all()


async def lock_conversation(session: AsyncSession, conversation_id: UUID) -> LockedConversation:
    """A transaction that locks several conversations must do so in id order."""
    statement = (
        select(Conversation)
        .where(Conversation.id == conversation_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    conversation = (await session.exec(statement)).one_or_none()
    if conversation is None:
        raise ConversationNotFoundError(conversation_id)
    memberships = await list_memberships(session, conversation_id)
    return LockedConversation(conversation, {member.user_id: member for member in memberships})


async def lock_conversations(session: AsyncSession, conversation_ids: Iterable[UUID]) -> None:
    await session.exec(
        select(Conversation.id)
        .where(is_any_of(Conversation.id, conversation_ids))
        .order_by(col(Conversation.id))
        .with_for_update(key_share=True)
    )
