import pytest

from kithline.calendar import agenda
from tests.calendar.factories import (
    MARCH,
    create_item,
    format_instant,
    list_march_items,
    list_pending_items,
)
from tests.support.responses import get_error


@pytest.mark.parametrize(
    ("starts_at", "ends_at", "item_count"),
    [
        ("2037-02-28T23:00:00Z", "2037-03-01T00:00:00Z", 0),
        ("2037-02-28T23:00:00Z", "2037-03-01T00:01:00Z", 1),
        ("2036-01-01T00:00:00Z", "2038-01-01T00:00:00Z", 1),
        ("2037-04-01T01:00:00+02:00", "2037-04-01T03:00:00+02:00", 1),
        ("2037-04-01T00:00:00Z", "2037-04-01T01:00:00Z", 0),
    ],
)
async def test_range_holds_the_meetings_that_overlap_it(ana, starts_at, ends_at, item_count):
    await create_item(ana, "/meetings", starts_at=starts_at, ends_at=ends_at)

    assert len(await list_march_items(ana)) == item_count


@pytest.mark.parametrize(
    ("due_date", "item_count"),
    [("2037-02-28", 0), ("2037-03-01", 1), ("2037-03-31", 1), ("2037-04-01", 0), (None, 0)],
)
async def test_range_holds_the_todos_due_in_it(ana, due_date, item_count):
    await create_item(ana, "/todos", due_date=due_date)

    assert len(await list_march_items(ana)) == item_count


async def test_range_holds_a_todo_completed_in_it(ana):
    todo = await create_item(ana, "/todos", due_date=None, done=True)

    assert await list_march_items(ana) == [todo]


async def test_range_omits_a_reminder_at_its_end(ana):
    await create_item(ana, "/reminders", remind_at=MARCH["end"])

    assert await list_march_items(ana) == []


@pytest.mark.parametrize("end", ["2037-02-01T00:00:00Z", "2038-03-01T00:00:00Z"])
async def test_reversed_or_oversized_range_is_refused(ana, end):
    response = await ana.http.get("/calendar", params=MARCH | {"end": end})

    assert get_error(response) == (422, "invalid_input")


async def test_pending_holds_open_todos_that_are_overdue_or_undated(ana):
    await create_item(ana, "/todos", title="Overdue", due_date="2030-01-01")
    await create_item(ana, "/todos", title="Undated", due_date=None)
    await create_item(ana, "/todos", title="Done", due_date="2030-01-01", done=True)
    await create_item(ana, "/todos", title="Later", due_date="2037-06-01")

    assert {item["title"] for item in await list_pending_items(ana)} == {"Overdue", "Undated"}


async def test_pending_holds_a_meeting_until_it_ends(ana, clock):
    meeting = await create_item(ana, "/meetings")

    clock.advance(hours=3, minutes=59)
    assert await list_pending_items(ana) == [meeting]
    clock.advance(minutes=1)
    assert await list_pending_items(ana) == []


async def test_pending_holds_the_earliest_reminders(ana, monkeypatch):
    monkeypatch.setattr(agenda, "MAX_UPCOMING_COUNT", 2)
    for time in ("20:00", "10:00", "15:00"):
        await create_item(ana, "/reminders", title=time, remind_at=format_instant(time))

    assert [item["title"] for item in await list_pending_items(ana)] == ["10:00", "15:00"]
