from collections import defaultdict
from collections.abc import Iterable, Sequence
from types import SimpleNamespace
from uuid import UUID

from sqlalchemy import any_, bindparam, exists
from sqlalchemy import select as core_select
from sqlalchemy.orm import aliased, class_mapper, defer
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from kithline.conversations.models import Membership
from kithline.errors import NotFoundError
from kithline.messages.models import Message, MessageKind, Reaction
from kithline.messages.rendering import MessageDetails, StoredMessage
from kithline.sql import UUID_ARRAY, is_any_of

# Join condition between Message and the viewer's Membership.
IS_VISIBLE_TO_MEMBER = and_(
    col(Message.conversation_id) == Membership.conversation_id,
    col(Message.sequence) > Membership.joined_sequence,
    or_(~col(Message.withheld), col(Message.sender_id) == Membership.user_id),
)

_later_message = aliased(Message, name="later_message")

# Correlates with a Message row: someone else wrote later in its conversation.
HAS_REPLY = exists().where(
    col(_later_message.conversation_id) == Message.conversation_id,
    col(_later_message.sequence) > Message.sequence,
    col(_later_message.sender_id).is_distinct_from(Message.sender_id),
    col(_later_message.kind) != MessageKind.SYSTEM,
    ~col(_later_message.withheld),
)

SELECT_MESSAGES = select(Message).options(
    defer(class_mapper(Message).attrs.search_vector.class_attribute, raiseload=True)
)
SELECT_ROWS_BY_ID = core_select(
    *(column for column in class_mapper(Message).columns if column.name != "search_vector")
).where(col(Message.id) == any_(bindparam("ids", type_=UUID_ARRAY)))


class MessageNotFoundError(NotFoundError):
    def __init__(self, message_id: UUID, *, field: str = "message_id") -> None:
        super().__init__(f"message {message_id} does not exist", field=field)


def select_visible_messages(user_id: UUID) -> SelectOfScalar[Message]:
    return SELECT_MESSAGES.join(Membership, IS_VISIBLE_TO_MEMBER).where(
        Membership.user_id == user_id
    )


async def get_visible_message(session: AsyncSession, *, message_id: UUID, user_id: UUID) -> Message:
    statement = (
        select_visible_messages(user_id)
        .where(Message.id == message_id)
        .execution_options(populate_existing=True)
    )
    message = (await session.exec(statement)).one_or_none()
    if message is None:
        raise MessageNotFoundError(message_id)
    return message


async def load_details(
    session: AsyncSession, messages: Sequence[StoredMessage]
) -> list[MessageDetails]:
    """Attach the originals and the reactions, in two queries."""
    originals = await _load_rows(
        session, {message.reply_to_id for message in messages if message.reply_to_id}
    )
    originals_by_id = {original.id: original for original in originals}
    reactions = await session.exec(
        select(Reaction)
        .where(is_any_of(Reaction.message_id, (message.id for message in messages)))
        .order_by(col(Reaction.created_at), col(Reaction.user_id))
    )
    reactions_by_message: defaultdict[UUID, list[Reaction]] = defaultdict(list)
    for reaction in reactions:
        reactions_by_message[reaction.message_id].append(reaction)
    return [
        MessageDetails(
            message, originals_by_id.get(message.reply_to_id), reactions_by_message[message.id]
        )
        for message in messages
    ]


async def load_details_by_id(
    session: AsyncSession, message_ids: Iterable[UUID]
) -> dict[UUID, MessageDetails]:
    messages = await _load_rows(session, message_ids)
    return {details.message.id: details for details in await load_details(session, messages)}


async def _load_rows(session: AsyncSession, message_ids: Iterable[UUID]) -> list[SimpleNamespace]:
    connection = await session.connection()
    result = await connection.execute(SELECT_ROWS_BY_ID, {"ids": list(message_ids)})
    names = list(result.keys())
    return [SimpleNamespace(**dict(zip(names, row, strict=True))) for row in result.all()]
