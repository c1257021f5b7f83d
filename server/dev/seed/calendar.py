from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.chat_builder import create_past_context
from dev.seed.people import People
from kithline.calendar.invitations import respond_to_meeting
from kithline.calendar.meetings import create_meeting
from kithline.calendar.models import ResponseStatus
from kithline.calendar.reminders import create_reminder
from kithline.calendar.schemas import MeetingCreate, ReminderCreate, ResponseUpdate, TodoCreate
from kithline.calendar.todos import create_todo
from kithline.context import Context
from kithline.messages.models import Message


async def seed_launch_review(context: Context, people: People, conversation_id: UUID) -> None:
    """Called while the chat is written, so that the card is in the middle of it."""
    now = context.clock.now().replace(second=0, microsecond=0)
    starts_at = now + timedelta(minutes=30 - now.minute % 5)
    draft = MeetingCreate(
        title="Launch review",
        starts_at=starts_at,
        ends_at=starts_at + timedelta(minutes=30),
        notes="Ask Priya about the sign-up copy.",
        conversation_id=conversation_id,
        remind_minutes=5,
        shared=True,
    )
    going = ResponseUpdate(response=ResponseStatus.GOING)
    async with context.database.open_session() as session:
        past_context = create_past_context(context, timedelta(minutes=32))
        await create_meeting(past_context, session, owner_id=people.ana.id, draft=draft)
        for person in (people.priya, people.daniel):
            await respond_to_meeting(
                context, session, meeting_id=draft.id, user_id=person.id, update=going
            )


async def find_lease_message_id(session: AsyncSession) -> UUID | None:
    statement = select(Message.id).where(Message.body == "Could you send me the lease?")
    return (await session.exec(statement)).first()


async def seed_calendar(context: Context, people: People) -> None:
    # The zone of the development machine, which is also that of its preview.
    today = context.clock.now().astimezone().replace(hour=0, minute=0, second=0, microsecond=0)
    owner_id = people.ana.id
    past_context = create_past_context(context, timedelta(days=14))

    def get_time(day_offset: int, hour: int) -> datetime:
        return today + timedelta(days=day_offset, hours=hour)

    async with context.database.open_session() as session:
        for title, day_offset, hour, location in (
            ("Dentist", -7, 15, "Dr. Walsh, 2nd floor"),
            ("Lunch with Mom", 4, 12, "Casa Lola"),
            ("Book club", 9, 19, "At Noor's"),
        ):
            meeting = MeetingCreate(
                title=title,
                starts_at=get_time(day_offset, hour),
                ends_at=get_time(day_offset, hour + 1),
                location=location,
                remind_minutes=60,
            )
            await create_meeting(past_context, session, owner_id=owner_id, draft=meeting)

        for title, day_offset, hour in (
            ("Call Mom about Saturday", 0, 18),
            ("Pick up the dry cleaning", 2, 17),
            ("Pay the rent", 15, 9),
        ):
            reminder = ReminderCreate(title=title, remind_at=get_time(day_offset, hour))
            await create_reminder(past_context, session, owner_id=owner_id, draft=reminder)

        for todo in (
            TodoCreate(title="Renew passport", due_date=get_time(-4, 0).date()),
            TodoCreate(
                title="Send the lease to James",
                due_date=today.date(),
                source_message_id=await find_lease_message_id(session),
            ),
            TodoCreate(title="Finish the book", due_date=get_time(9, 0).date()),
            TodoCreate(title="Find a birthday present for Daniel"),
        ):
            await create_todo(past_context, session, owner_id=owner_id, draft=todo)
