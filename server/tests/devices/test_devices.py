import pytest

from kithline.devices.models import Device
from kithline.devices.revocation import delete_expired_devices
from tests.support.responses import get_error


async def update_device(account, **fields):
    return await account.http.put("/devices/current", json={"platform": "ios", **fields})


async def test_list_has_own_devices_with_the_current_one_first(ana, create_account, clock):
    await create_account()
    clock.advance(minutes=1)
    await update_device(await ana.add_device(), name="Pixel", platform="android")

    items = (await ana.http.get("/devices")).json()["items"]

    assert [(item["name"], item["is_current"]) for item in items] == [
        (None, True),
        ("Pixel", False),
    ]


async def test_update_keeps_omitted_fields(ana, session):
    await update_device(ana, push_token="push", hide_previews=True)

    await update_device(ana, voip_token="voip")

    device = await session.get(Device, ana.device_id)
    assert (device.push_token, device.voip_token, device.hide_previews) == ("push", "voip", True)


async def test_update_with_the_same_token_keeps_it(ana, session):
    await update_device(ana, push_token="push")

    await update_device(ana, push_token="push")

    assert (await session.get(Device, ana.device_id)).push_token == "push"


async def test_null_removes_the_token(ana, session):
    await update_device(ana, push_token="push")

    await update_device(ana, push_token=None)

    assert (await session.get(Device, ana.device_id)).push_token is None


async def test_registering_a_token_clears_the_tokens_of_the_previous_account(
    ana, create_account, session
):
    await update_device(ana, push_token="push", voip_token="voip")

    await update_device(await create_account(), push_token="push")

    device = await session.get(Device, ana.device_id)
    assert (device.push_token, device.voip_token) == (None, None)


@pytest.mark.parametrize(
    ("time_zone", "expected"), [("Europe/Berlin", "Europe/Berlin"), ("../etc/passwd", "UTC")]
)
async def test_only_known_time_zones_are_stored(ana, session, time_zone, expected):
    await update_device(ana, time_zone=time_zone)

    assert (await session.get(Device, ana.device_id)).time_zone == expected


async def test_remote_sign_out_has_its_own_code(ana, auth):
    revoked_device = await ana.add_device()

    await ana.http.delete(f"/devices/{revoked_device.device_id}")

    assert get_error(await revoked_device.http.get("/profile")) == (401, "device_revoked")
    assert get_error(await auth.refresh(revoked_device.refresh_token)) == (401, "device_revoked")


async def test_device_of_another_user_cannot_be_signed_out(ana, create_account):
    outsider = await create_account()

    response = await outsider.http.delete(f"/devices/{ana.device_id}")

    assert response.status_code == 404
    assert (await ana.http.get("/profile")).status_code == 200


async def test_device_is_deleted_when_its_refresh_token_expires(ana, context, clock):
    clock.advance(days=180)
    new_phone = await ana.add_device()

    await delete_expired_devices(context)

    items = (await new_phone.http.get("/devices")).json()["items"]
    assert [item["id"] for item in items] == [str(new_phone.device_id)]
