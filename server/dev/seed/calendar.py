from dev.seed.people import People
from kithline.context import Context


async def seed_calendar(context: Context, people: People) -> None:
    pass
