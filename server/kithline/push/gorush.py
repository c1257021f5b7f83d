"""Posts pushes to the operator's gorush relay, which forwards them to APNs and FCM."""

import logging
import math
from collections.abc import Sequence
from typing import Any

import httpx
from pydantic import BaseModel, ValidationError

from kithline.clock import Clock
from kithline.devices.models import Platform
from kithline.push.sender import Push, PushError

TIMEOUT_SECONDS = 15
PLATFORM_NUMBERS = {Platform.IOS: 1, Platform.ANDROID: 2}
# APNs's reasons and FCM's messages for a token that will never work again, in lower case.
DEAD_TOKEN_ERRORS = (
    "unregistered",
    "expiredtoken",
    "baddevicetoken",
    "notregistered",
    "requested entity was not found",
    "not a valid fcm registration token",
)

logger = logging.getLogger(__name__)


class RelayFailure(BaseModel):
    notif_id: int
    error: str


class RelayResponse(BaseModel):
    logs: list[RelayFailure]


class GorushSender:
    def __init__(
        self, *, relay_url: str, relay_token: str | None, ios_bundle_id: str, clock: Clock
    ) -> None:
        headers = {"Authorization": f"Bearer {relay_token}"} if relay_token else {}
        self._client = httpx.AsyncClient(
            base_url=relay_url, headers=headers, timeout=TIMEOUT_SECONDS
        )
        self._ios_bundle_id = ios_bundle_id
        self._clock = clock

    async def send(self, pushes: Sequence[Push]) -> set[str]:
        notifications = [self._encode_push(index, push) for index, push in enumerate(pushes)]
        try:
            response = await self._client.post("/api/push", json={"notifications": notifications})
            if not response.is_success:
                raise PushError(f"the relay answered {response.status_code}")
            failures = RelayResponse.model_validate_json(response.content).logs
        except (httpx.HTTPError, ValidationError) as error:
            raise PushError(type(error).__name__) from None
        dead_indexes = [failure.notif_id for failure in failures if is_dead_token(failure)]
        if len(failures) > len(dead_indexes):
            logger.warning("The relay failed %d pushes", len(failures) - len(dead_indexes))
        return {pushes[index].token for index in dead_indexes}

    async def close(self) -> None:
        await self._client.aclose()

    def _encode_push(self, index: int, push: Push) -> dict[str, Any]:
        encode_fields = self._encode_ios if push.platform is Platform.IOS else self._encode_android
        fields = {
            # gorush masks tokens in its response, so failures are matched by this id.
            "notif_id": str(index),
            "tokens": [push.token],
            "platform": PLATFORM_NUMBERS[push.platform],
            "priority": "high",
            **encode_fields(push),
        }
        return omit_none(fields)

    def _encode_ios(self, push: Push) -> dict[str, Any]:
        fields = {
            # expo-notifications exposes only the payload's "body" key as content.data.
            "data": {"body": push.data},
            "expiration": push.expires_at and int(push.expires_at.timestamp()),
        }
        if push.is_voip:
            return {**fields, "topic": f"{self._ios_bundle_id}.voip", "push_type": "voip"}
        return {
            **fields,
            "topic": self._ios_bundle_id,
            "push_type": "alert",
            "title": push.title,
            "message": push.body,
            "sound": "default",
            "badge": push.badge,
            "thread-id": push.thread_id,
            "collapse_id": push.collapse_id,
        }

    def _encode_android(self, push: Push) -> dict[str, Any]:
        # Always a data message. expo-notifications displays these keys itself, and can dismiss
        # only the notifications that it displayed. Without them, it runs the background task.
        data: dict[str, Any] = {"body": push.data}
        if not push.is_incoming_call:
            data |= {
                "title": push.title,
                "message": push.body,
                "channelId": push.channel,
                "badge": push.badge,
                "tag": push.collapse_id,
            }
        if push.expires_at is None:
            return {"data": omit_none(data)}
        ttl_seconds = max(0, math.ceil((push.expires_at - self._clock.now()).total_seconds()))
        return {"data": omit_none(data), "android": {"ttl": f"{ttl_seconds}s"}}


def is_dead_token(failure: RelayFailure) -> bool:
    return any(text in failure.error.lower() for text in DEAD_TOKEN_ERRORS)


def omit_none(fields: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in fields.items() if value is not None}
