from datetime import UTC, datetime

import pytest

from tests.support.fakes import ManualClock


@pytest.fixture
def clock():
    clock = ManualClock()
    clock.set(datetime(2037, 3, 24, 9, tzinfo=UTC))
    return clock
