from datetime import timedelta

from tests.calls.support import mute_chat, start_call


async def test_call_push_uses_the_voip_token_and_expires_with_the_ring(
    ana, ben, direct_id, get_pushes, clock
):
    await ben.enable_push(voip_token="voip-token")

    call = await start_call(ana, direct_id, "video")

    [push] = await get_pushes("voip-token")
    assert push.data == {"type": "call", "call_id": call["id"], "media": "video", "title": "Ana"}
    assert push.expires_at == clock.now() + timedelta(seconds=45)


async def test_group_call_push_is_titled_with_the_group(ana, ben, group_id, get_pushes):
    token = await ben.enable_push()

    await start_call(ana, group_id)

    assert (await get_pushes(token))[-1].data["title"] == "Launch team"


async def test_call_push_has_no_name_for_a_phone_that_hides_previews(
    ana, ben, direct_id, get_pushes
):
    token = await ben.enable_push(hide_previews=True)

    await start_call(ana, direct_id)

    [push] = await get_pushes(token)
    assert push.data["title"] == "Kithline"


async def test_call_in_a_muted_chat_sends_no_push(ana, ben, direct_id, get_pushes):
    token = await ben.enable_push()
    await mute_chat(ben, direct_id)

    await start_call(ana, direct_id)

    assert await get_pushes(token) == []


async def test_caller_gets_no_push(ana, direct_id, get_pushes):
    token = await ana.enable_push()

    await start_call(ana, direct_id)

    assert await get_pushes(token) == []
