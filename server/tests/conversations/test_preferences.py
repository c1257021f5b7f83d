from tests.support.chats import get_conversation, update_preferences


async def test_preferences_apply_to_one_member_only(ana, ben, chat):
    await update_preferences(ana, chat, muted=True, archived=True)

    views = [await get_conversation(account, chat) for account in (ana, ben)]
    assert [(view["muted"], view["archived"]) for view in views] == [(True, True), (False, False)]


async def test_preference_change_is_announced_to_other_devices(ana, chat):
    socket = await (await ana.add_device()).connect()

    await update_preferences(ana, chat, pinned=True)

    assert await socket.receive("conversation:changed") == {"conversation_id": chat["id"]}


async def test_archiving_unpins(ana, chat):
    await update_preferences(ana, chat, pinned=True)

    assert (await update_preferences(ana, chat, archived=True))["pinned_at"] is None


async def test_pinning_unarchives(ana, chat):
    await update_preferences(ana, chat, archived=True)

    assert not (await update_preferences(ana, chat, pinned=True))["archived"]
