from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from kithline.context import Context
from kithline.conversations.direct import get_or_create_direct_conversations
from kithline.conversations.groups import create_group
from kithline.conversations.preferences import update_preferences
from kithline.conversations.schemas import ConversationPreferencesUpdate
from kithline.messages.changes import set_reaction
from kithline.messages.drafts import MessageDraft
from kithline.messages.schemas import MessagePublic
from kithline.messages.sending import add_message
from kithline.profiles.models import Profile
from kithline.receipts.schemas import ReceiptCreate
from kithline.receipts.service import record_receipt


@dataclass(frozen=True)
class FixedClock:
    instant: datetime

    def now(self) -> datetime:
        return self.instant


def create_past_context(context: Context, age: timedelta) -> Context:
    return replace(context, clock=FixedClock(context.clock.now() - age))


@dataclass
class Chat:
    """Writes a conversation's history through the real services, with past timestamps."""

    context: Context
    id: UUID

    async def send(
        self, sender: Profile, body: str, age: timedelta, *, reply_to: MessagePublic | None = None
    ) -> MessagePublic:
        draft = MessageDraft(
            conversation_id=self.id,
            sender_id=sender.id,
            client_id=uuid4(),
            body=body,
            reply_to_id=reply_to.id if reply_to else None,
        )
        async with self.context.database.open_session() as session:
            message = await add_message(create_past_context(self.context, age), session, draft)
            await session.commit()
        await self.acknowledge(message, sender)
        return message

    async def acknowledge(
        self, message: MessagePublic, *readers: Profile, is_read: bool = True
    ) -> None:
        context = replace(self.context, clock=FixedClock(message.created_at + timedelta(minutes=1)))
        receipt = ReceiptCreate(conversation_id=self.id, sequence=message.sequence)
        for reader in readers:
            await record_receipt(context, receipt, user_id=reader.id, is_read=is_read)

    async def react(self, message: MessagePublic, emoji: str, *people: Profile) -> None:
        async with self.context.database.open_session() as session:
            for person in people:
                await set_reaction(
                    self.context, session, message_id=message.id, user_id=person.id, emoji=emoji
                )

    async def mute(self, person: Profile) -> None:
        update = ConversationPreferencesUpdate(muted=True)
        async with self.context.database.open_session() as session:
            await update_preferences(
                self.context, session, conversation_id=self.id, user_id=person.id, update=update
            )


async def open_direct_chat(context: Context, person: Profile, peer: Profile) -> Chat:
    async with context.database.open_session() as session:
        conversation_ids = await get_or_create_direct_conversations(
            create_past_context(context, timedelta(days=60)),
            session,
            user_id=person.id,
            peer_ids=[peer.id],
        )
        await session.commit()
    return Chat(context, conversation_ids[peer.id])


async def open_group_chat(context: Context, title: str, admin: Profile, *members: Profile) -> Chat:
    async with context.database.open_session() as session:
        conversation_id = await create_group(
            create_past_context(context, timedelta(days=9)),
            session,
            user_id=admin.id,
            title=title,
            member_ids=[member.id for member in members],
        )
    return Chat(context, conversation_id)
