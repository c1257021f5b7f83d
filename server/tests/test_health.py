async def test_health_is_ok_when_the_database_answers(http):
    response = await http.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_socket_acknowledges_a_ping(create_account):
    socket = await (await create_account()).connect()

    assert await socket.call("connection:ping", {}) == {}
