from tests.calendar.conftest import ana, ben, cleo, clock, group, outsider

__all__ = ["ana", "ben", "cleo", "clock", "group", "outsider"]
