"""Applies a device's preferences and the payload size limit to a notification."""

import json

from kithline.devices.models import Device, Platform
from kithline.push.notification import Notification
from kithline.push.sender import Push

# APNs and FCM refuse payloads over 4,096 bytes.
MAX_TITLE_BYTES = 256
MAX_BODY_BYTES = 1024
PRIVATE_TITLE = "Kithline"
ELLIPSIS = "…"
# The relay's JSON encoder writes each of these as a six-byte escape.
ESCAPED_CHARACTERS = "<>&\u2028\u2029"


def count_encoded_bytes(character: str) -> int:
    if character in ESCAPED_CHARACTERS:
        return 6
    return len(json.dumps(character, ensure_ascii=False).encode()) - len('""')


def truncate_text(text: str, max_bytes: int) -> str:
    """Cut `text` between code points, so that its JSON encoding fits in `max_bytes`."""
    if len(text) * 6 <= max_bytes:
        return text
    remaining_bytes = max_bytes - count_encoded_bytes(ELLIPSIS)
    for index, character in enumerate(text):
        remaining_bytes -= count_encoded_bytes(character)
        if remaining_bytes < 0:
            return text[:index] + ELLIPSIS
    return text


def render_push(notification: Notification, device: Device, *, badge: int) -> Push | None:
    """Return None when the device has no token for this kind of notification."""
    is_voip = (
        notification.is_incoming_call
        and device.platform is Platform.IOS
        and device.voip_token is not None
    )
    token = device.voip_token if is_voip else device.push_token
    if token is None or device.platform is None:
        return None
    title, body = notification.title, notification.body
    if device.hide_previews:
        title, body = PRIVATE_TITLE, notification.private_body
    return Push(
        token=token,
        platform=device.platform,
        title=truncate_text(title, MAX_TITLE_BYTES),
        body=truncate_text(body, MAX_BODY_BYTES),
        data=notification.data.model_dump(mode="json"),
        channel=notification.channel,
        badge=None if notification.is_incoming_call else badge,
        thread_id=notification.thread_id,
        collapse_id=notification.collapse_id,
        expires_at=notification.expires_at,
        is_incoming_call=notification.is_incoming_call,
        is_voip=is_voip,
    )
