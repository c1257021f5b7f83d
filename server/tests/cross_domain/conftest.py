from tests.calendar.conftest import clock

__all__ = ["clock"]
