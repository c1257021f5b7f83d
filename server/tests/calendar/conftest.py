from datetime import UTC, datetime

import pytest

from tests.support.chat_fixtures import ana, ben, cleo, group, outsider
from tests.support.fakes import ManualClock

__all__ = ["ana", "ben", "cleo", "clock", "group", "outsider"]


@pytest.fixture
def clock():
    clock = ManualClock()
    clock.set(datetime(2037, 3, 24, 9, tzinfo=UTC))
    return clock
