"""Operator command: remove a phone number from the account that holds it.

python -m kithline.contacts.release_number +12025550143 [--assign-to EMAIL]
"""

import argparse
import asyncio

from email_validator import EmailNotValidError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.database import Database
from kithline.errors import NotFoundError
from kithline.profiles.identifiers import normalize_email, normalize_phone_number
from kithline.profiles.models import Profile, hash_phone_number
from kithline.settings import DatabaseSettings


async def release_number(
    session: AsyncSession, *, phone_e164: str, new_holder_email: str | None = None
) -> Profile:
    """Return the previous holder. With `new_holder_email`, nobody can claim it in between."""
    holder = await session.scalar(
        select(Profile).where(Profile.phone_hash == hash_phone_number(phone_e164))
    )
    if holder is None:
        raise NotFoundError(f"no account holds phone_e164 {phone_e164!r}")
    holder.set_phone_number(None)
    await session.flush()

    if new_holder_email is not None:
        email = normalize_email(new_holder_email)
        new_holder = await session.scalar(select(Profile).where(Profile.email == email))
        if new_holder is None:
            raise NotFoundError(f"no account has email {email!r}")
        new_holder.set_phone_number(phone_e164)

    await session.commit()
    return holder


async def run_command(phone_number: str, new_holder_email: str | None) -> None:
    phone_e164 = normalize_phone_number(phone_number)
    if phone_e164 is None:
        raise SystemExit(f"Nothing changed: {phone_number!r} is not a number with a country code")
    database = Database(DatabaseSettings())
    try:
        async with database.open_session() as session:
            holder = await release_number(
                session, phone_e164=phone_e164, new_holder_email=new_holder_email
            )
    except (NotFoundError, EmailNotValidError) as error:
        raise SystemExit(f"Nothing changed: {error}") from None
    finally:
        await database.close()
    print(f"Released {phone_e164} from {holder.email}")
    if new_holder_email:
        print(f"Assigned {phone_e164} to {new_holder_email}")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description="Remove a phone number from its account.")
    parser.add_argument("phone_number", help="with its country code, such as +12025550143")
    parser.add_argument("--assign-to", metavar="EMAIL", help="the account of the rightful holder")
    arguments = parser.parse_args()
    asyncio.run(run_command(arguments.phone_number, arguments.assign_to))
