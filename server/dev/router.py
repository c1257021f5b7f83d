"""Routes for the preview and the end-to-end tests. The production server has none of them."""

from typing import Any

from argon2 import PasswordHasher, profiles
from fastapi import APIRouter

from dev.senders import DevMailSender, DevPushSender
from kithline.auth.schemas import Email, SignInResponse
from kithline.auth.sessions import sign_in_device
from kithline.dependencies import ContextDep, SessionDep
from kithline.profiles.models import Profile
from kithline.schemas import Page, Schema

# A hash records its own cost, so these accounts sign in quickly through the real routes too.
low_cost_hasher = PasswordHasher.from_parameters(profiles.CHEAPEST)


class DevAccount(Schema):
    email: Email
    password: str
    display_name: str
    phone_e164: str | None = None


def create_dev_router(mail_sender: DevMailSender, push_sender: DevPushSender) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/mail")
    async def list_mails(email: Email | None = None) -> Page[dict[str, Any]]:
        return Page(items=mail_sender.list_mails(email))

    @router.get("/pushes")
    async def list_pushes(token: str, after: int = 0) -> Page[dict[str, Any]]:
        return Page(items=push_sender.list_pushes(token, after_id=after))

    @router.post("/accounts")
    async def create_account(
        context: ContextDep, session: SessionDep, body: DevAccount
    ) -> SignInResponse:
        profile = Profile(
            email=body.email,
            password_hash=low_cost_hasher.hash(body.password),
            display_name=body.display_name,
            created_at=context.clock.now(),
        )
        profile.set_phone_number(body.phone_e164)
        session.add(profile)
        return await sign_in_device(context, session, profile)

    return router
