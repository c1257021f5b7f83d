from dataclasses import dataclass

import httpx

from kithline.context import Context
from tests.support.fakes import RecordingMailSender

EMAIL = "ana@example.com"
PASSWORD = "correct horse"


@dataclass
class AuthClient:
    """The sign-in screens' requests."""

    http: httpx.AsyncClient
    context: Context
    mail_sender: RecordingMailSender

    async def request_code(self, email=EMAIL):
        (await self.http.post("/auth/code/request", json={"email": email})).raise_for_status()
        await self.context.mail.flush()
        return self.mail_sender.get_last_code(email)

    async def verify_code(self, code, email=EMAIL):
        return await self.http.post("/auth/code/verify", json={"email": email, "code": code})

    async def sign_up(self, email=EMAIL, password=PASSWORD):
        body = {"email": email, "password": password, "code": await self.request_code(email)}
        return await self.http.post("/auth/signup", json=body)

    async def reset_password(self, password, email=EMAIL):
        body = {"email": email, "password": password, "code": await self.request_code(email)}
        return await self.http.post("/auth/password/reset", json=body)

    async def log_in(self, email=EMAIL, password=PASSWORD):
        return await self.http.post("/auth/login", json={"email": email, "password": password})

    async def refresh(self, refresh_token):
        return await self.http.post("/auth/refresh", json={"refresh_token": refresh_token})

    async def get_profile(self, access_token):
        return await self.http.get("/profile", headers={"Authorization": f"Bearer {access_token}"})


def get_wrong_code(code):
    return "000001" if code == "000000" else "000000"
