import hmac
import secrets
from datetime import timedelta

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.auth.limits import limit_code_requests, limit_failures
from kithline.auth.models import SignInCode
from kithline.auth.schemas import CODE_LENGTH, CodeCredentials
from kithline.context import Context
from kithline.errors import DomainError
from kithline.mail.sender import Mail

CODE_LIFETIME_MINUTES = 10
CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
MAX_CODE_FAILURES = 5


class InvalidCodeError(DomainError):
    code = "invalid_code"


def hash_with_secret(context: Context, *parts: str) -> str:
    """A plain hash of six digits could be reversed in seconds."""
    key = context.settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, ":".join(("sign_in_code", *parts)).encode(), "sha256").hex()


def compose_code_mail(email: str, code: str) -> Mail:
    return Mail(
        recipient=email,
        subject=f"{code} is your Kithline code",
        body=(
            f"Your Kithline code is {code}.\n\n"
            f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes. "
            "Don't share it with anyone.\n\n"
            "If you didn't ask for a code, you can ignore this email.\n"
        ),
    )


async def send_code(context: Context, session: AsyncSession, *, email: str, address: str) -> None:
    """Replace the address's code with a new one. The rate limit's lock serializes this."""
    await limit_code_requests(context, session, email=email, address=address)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    email_hash = hash_with_secret(context, email)
    await session.exec(delete(SignInCode).where(col(SignInCode.email_hash) == email_hash))
    session.add(
        SignInCode(
            email_hash=email_hash,
            code_hash=hash_with_secret(context, email, code),
            expires_at=context.clock.now() + CODE_LIFETIME,
        )
    )
    await session.commit()
    context.mail.enqueue(compose_code_mail(email, code))


async def redeem_code(
    context: Context, session: AsyncSession, credentials: CodeCredentials, *, address: str
) -> None:
    """Raise InvalidCodeError, or delete the code when the caller commits."""
    email = credentials.email
    async with limit_failures(context, session, "code", email=email, address=address):
        row = await session.get(SignInCode, hash_with_secret(context, email), with_for_update=True)
        is_usable = (
            row and row.expires_at > context.clock.now() and row.failure_count < MAX_CODE_FAILURES
        )
        if row is None or not is_usable:
            raise InvalidCodeError("code has expired or was used up", field="code")
        if not hmac.compare_digest(
            row.code_hash, hash_with_secret(context, email, credentials.code)
        ):
            row.failure_count += 1
            await session.commit()
            raise InvalidCodeError("code does not match", field="code")
        await session.delete(row)


async def delete_expired_codes(context: Context) -> None:
    statement = delete(SignInCode).where(col(SignInCode.expires_at) <= context.clock.now())
    async with context.database.connect_autocommit() as connection:
        await connection.execute(statement)
