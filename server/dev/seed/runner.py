from sqlmodel import select

from dev.seed.calendar import seed_calendar
from dev.seed.calls import seed_calls
from dev.seed.chats import seed_chats
from dev.seed.contacts import seed_contacts
from dev.seed.people import seed_people
from kithline.context import Context
from kithline.profiles.models import Profile


async def seed_empty_database(context: Context) -> None:
    """A database that has any account is left as it is."""
    async with context.database.open_session() as session:
        if await session.scalar(select(Profile.id).limit(1)):
            return
    people = await seed_people(context)
    for seed_area in (seed_chats, seed_contacts, seed_calendar, seed_calls):
        await seed_area(context, people)
