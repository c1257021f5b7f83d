from uuid import UUID, uuid4

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.calendar.announcements import announce_cancellation
from kithline.calendar.attendee_alerts import get_alert_time
from kithline.calendar.events import emit_change_after_commit
from kithline.calendar.meeting_access import get_visible_meeting, list_invitees
from kithline.calendar.models import Invitation, Meeting, MeetingResponse, ResponseStatus
from kithline.calendar.schemas import AttendeePublic, MeetingPublic, ResponseUpdate
from kithline.context import Context
from kithline.conversations.access import lock_conversations
from kithline.errors import ConflictError, InvalidInputError
from kithline.messages.drafts import MessageDraft
from kithline.messages.models import Message, MessageKind
from kithline.messages.sending import add_message
from kithline.profiles.models import Profile
from kithline.profiles.schemas import ProfilePublic


async def invite_conversation(context: Context, session: AsyncSession, meeting: Meeting) -> None:
    """Post the card and grant access in the caller's transaction, unless that is already done."""
    if meeting.conversation_id is None:
        raise InvalidInputError("shared requires a conversation_id", field="shared")
    if await session.get(Invitation, meeting.id):
        return
    draft = MessageDraft(
        conversation_id=meeting.conversation_id,
        sender_id=meeting.owner_id,
        client_id=uuid4(),
        body=meeting.title,
        kind=MessageKind.MEETING,
        meeting_id=meeting.id,
    )
    card = await add_message(context, session, draft)
    session.add(
        Invitation(
            meeting_id=meeting.id,
            conversation_id=meeting.conversation_id,
            owner_id=meeting.owner_id,
            card_sequence=card.sequence,
        )
    )


async def withdraw_invitation(context: Context, session: AsyncSession, card: Message) -> None:
    """Cancel the meeting for its invitees, and leave it private in its owner's calendar.

    The caller holds the conversation's lock, and commits.
    """
    statement = (
        select(Meeting)
        .join(Invitation)
        .where(
            Meeting.id == card.meeting_id,
            Invitation.conversation_id == card.conversation_id,
            Invitation.card_sequence == card.sequence,
        )
    )
    meeting = (await session.exec(statement.with_for_update(of=Meeting))).first()
    if meeting is None:
        return
    await announce_cancellation(context, session, meeting)
    await session.exec(delete(Invitation).where(col(Invitation.meeting_id) == meeting.id))
    emit_change_after_commit(context, session, item_id=meeting.id, user_ids=[meeting.owner_id])


async def respond_to_meeting(
    context: Context,
    session: AsyncSession,
    *,
    meeting_id: UUID,
    user_id: UUID,
    update: ResponseUpdate,
) -> None:
    meeting = await _lock_invited_meeting(session, meeting_id=meeting_id, user_id=user_id)
    invitation = await session.get_one(Invitation, meeting_id)
    response = MeetingResponse(
        meeting_id=meeting_id,
        user_id=user_id,
        conversation_id=invitation.conversation_id,
        status=update.response,
        remind_minutes=update.remind_minutes,
    )
    response.alert_at = get_alert_time(response, meeting.starts_at, now=context.clock.now())
    await session.merge(response)
    invitee_ids = [membership.user_id for membership, _ in await list_invitees(session, meeting_id)]
    emit_change_after_commit(context, session, item_id=meeting_id, user_ids=invitee_ids)
    await session.commit()


async def list_attendees(
    session: AsyncSession, *, meeting_id: UUID, viewer_id: UUID
) -> list[AttendeePublic]:
    meeting = await get_visible_meeting(session, meeting_id=meeting_id, viewer_id=viewer_id)
    statuses = {
        membership.user_id: response.status if response else None
        for membership, response in await list_invitees(session, meeting_id)
    }
    profiles = await session.exec(
        select(Profile).where(col(Profile.id).in_(statuses)).order_by(Profile.display_name)
    )
    statuses[meeting.owner_id] = ResponseStatus.GOING
    return [
        AttendeePublic(profile=ProfilePublic.model_validate(profile), response=statuses[profile.id])
        for profile in profiles
    ]


async def _lock_invited_meeting(
    session: AsyncSession, *, meeting_id: UUID, user_id: UUID
) -> MeetingPublic:
    """Keep the members from leaving, and the owner from moving the meeting, until commit."""
    meeting = await get_visible_meeting(session, meeting_id=meeting_id, viewer_id=user_id)
    if meeting.owner_id == user_id:
        raise ConflictError(f"user {user_id} owns meeting {meeting_id}", code="meeting_owner")
    if meeting.conversation_id:
        await lock_conversations(session, [meeting.conversation_id])
    await session.exec(select(Meeting.id).where(Meeting.id == meeting_id).with_for_update())
    # The meeting or its invitation may have changed while this transaction waited for the locks.
    return await get_visible_meeting(session, meeting_id=meeting_id, viewer_id=user_id)
