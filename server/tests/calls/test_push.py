from datetime import timedelta

from tests.calls.support import start_call
from tests.support.chats import update_preferences


async def test_call_push_uses_the_voip_token_and_expires_with_the_ring(
    ana, ben, chat, get_pushes, clock
):
    await ben.enable_push(voip_token="voip-token")

    call = await start_call(ana, chat, "video")

    [push] = await get_pushes("voip-token")
    assert push.data == {"type": "call", "call_id": call["id"], "media": "video", "title": "Ana"}
    assert push.expires_at == clock.now() + timedelta(seconds=45)


async def test_group_call_push_is_titled_with_the_group(ana, ben, group, get_pushes):
    token = await ben.enable_push()

    await start_call(ana, group)

    assert (await get_pushes(token))[-1].data["title"] == "Launch team"


async def test_call_push_has_no_name_for_a_phone_that_hides_previews(ana, ben, chat, get_pushes):
    token = await ben.enable_push(hide_previews=True)

    await start_call(ana, chat)

    [push] = await get_pushes(token)
    assert push.data["title"] == "Kithline"


async def test_call_in_a_muted_chat_sends_no_push(ana, ben, chat, get_pushes):
    token = await ben.enable_push()
    await update_preferences(ben, chat, muted=True)

    await start_call(ana, chat)

    assert await get_pushes(token) == []


async def test_caller_gets_no_push(ana, chat, get_pushes):
    token = await ana.enable_push()

    await start_call(ana, chat)

    assert await get_pushes(token) == []
