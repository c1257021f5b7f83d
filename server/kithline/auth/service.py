from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.auth.codes import redeem_code
from kithline.auth.limits import limit_failures
from kithline.auth.passwords import hash_password, verify_password
from kithline.auth.schemas import (
    CodeCredentials,
    ConfirmedCredentials,
    PasswordChange,
    PasswordCredentials,
    SignInResponse,
)
from kithline.auth.sessions import sign_in_device
from kithline.context import Context
from kithline.devices.models import Device
from kithline.devices.revocation import revoke_devices
from kithline.errors import ConflictError, DomainError, NotFoundError
from kithline.profiles.models import Profile


async def find_profile(session: AsyncSession, email: str) -> Profile | None:
    return await session.scalar(select(Profile).where(Profile.email == email))


async def sign_up(
    context: Context, session: AsyncSession, credentials: ConfirmedCredentials, *, address: str
) -> SignInResponse:
    await redeem_code(context, session, credentials, address=address)
    # Only the mailbox's owner learns this, and the rollback leaves the code valid for signing in.
    if await find_profile(session, credentials.email):
        raise ConflictError("email already has an account", code="email_taken", field="email")
    profile = Profile(
        email=credentials.email,
        password_hash=await hash_password(credentials.password),
        created_at=context.clock.now(),
    )
    session.add(profile)
    return await sign_in_device(context, session, profile)


async def sign_in_with_code(
    context: Context, session: AsyncSession, credentials: CodeCredentials, *, address: str
) -> SignInResponse:
    await redeem_code(context, session, credentials, address=address)
    profile = await find_profile(session, credentials.email)
    if profile is None:
        profile = Profile(email=credentials.email, created_at=context.clock.now())
        session.add(profile)
    return await sign_in_device(context, session, profile)


async def sign_in_with_password(
    context: Context, session: AsyncSession, credentials: PasswordCredentials, *, address: str
) -> SignInResponse:
    profile = await check_password(
        context, session, email=credentials.email, password=credentials.password, address=address
    )
    return await sign_in_device(context, session, profile)


async def reset_password(
    context: Context, session: AsyncSession, credentials: ConfirmedCredentials, *, address: str
) -> SignInResponse:
    await redeem_code(context, session, credentials, address=address)
    profile = await find_profile(session, credentials.email)
    if profile is None:
        raise NotFoundError("email has no account", code="account_not_found", field="email")
    profile.password_hash = await hash_password(credentials.password)
    await revoke_devices(context, session, col(Device.user_id) == profile.id)
    return await sign_in_device(context, session, profile)


async def change_password(
    context: Context,
    session: AsyncSession,
    profile: Profile,
    change: PasswordChange,
    *,
    device_id: UUID,
    address: str,
) -> None:
    """Set the password, and sign out every device but `device_id`."""
    if profile.has_password:
        await check_password(
            context,
            session,
            email=profile.email,
            password=change.current_password or "",
            address=address,
            error=DomainError(
                "current_password does not match", code="wrong_password", field="current_password"
            ),
        )
    profile.password_hash = await hash_password(change.new_password)
    await revoke_devices(
        context, session, (col(Device.user_id) == profile.id) & (col(Device.id) != device_id)
    )
    await session.commit()


async def check_password(
    context: Context,
    session: AsyncSession,
    *,
    email: str,
    password: str,
    address: str,
    error: DomainError | None = None,
) -> Profile:
    """Return the profile, locked against a concurrent password change, or raise `error`."""
    password_hash = await session.scalar(
        select(Profile.password_hash).where(Profile.email == email)
    )
    # limit_failures commits, so no database connection is held while Argon2 runs.
    async with limit_failures(context, session, "password", email=email, address=address):
        if await verify_password(password, password_hash):
            profile = await session.scalar(
                select(Profile)
                .where(Profile.email == email, Profile.password_hash == password_hash)
                .with_for_update(key_share=True)
            )
            if profile:
                return profile
        raise error or DomainError("email or password is wrong", code="invalid_credentials")
