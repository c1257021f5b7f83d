import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kithline.devices.models import Device, Platform
from kithline.push.rendering import render_push, truncate_text
from tests.push.factories import create_notification

CALL = create_notification(is_incoming_call=True)


def create_device(**fields):
    return Device(**{"platform": Platform.IOS, "push_token": "push", **fields})


def test_device_with_the_app_lock_gets_no_title_or_text():
    push = render_push(create_notification(), create_device(hide_previews=True), badge=1)

    assert (push.title, push.body) == ("Kithline", "New message")


@pytest.mark.parametrize(
    ("device", "expected"),
    [
        (create_device(voip_token="voip"), ("voip", True)),
        (create_device(), ("push", False)),
        (create_device(platform=Platform.ANDROID, voip_token="voip"), ("push", False)),
    ],
)
def test_call_uses_the_voip_token_on_ios_only(device, expected):
    push = render_push(CALL, device, badge=1)

    assert (push.token, push.is_voip) == expected


def test_message_never_uses_the_voip_token():
    device = create_device(push_token=None, voip_token="voip")

    assert render_push(create_notification(), device, badge=1) is None


def test_long_text_is_cut_between_code_points():
    assert truncate_text("😀" * 4000, 12) == "😀😀…"


def test_characters_that_the_relay_escapes_count_as_six_bytes():
    assert truncate_text("<" * 10, 15) == "<<…"


@settings(derandomize=True, deadline=None)
@given(st.text(max_size=200), st.integers(min_value=3, max_value=300))
def test_truncated_text_fits_in_the_byte_limit(text, max_bytes):
    encoded = json.dumps(truncate_text(text, max_bytes), ensure_ascii=False).encode()

    assert len(encoded) - len('""') <= max_bytes
