from dev.seed.people import People
from kithline.context import Context


async def seed_calls(context: Context, people: People) -> None:
    pass
