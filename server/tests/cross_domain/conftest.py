from tests.calendar.conftest import clock
from tests.support.chat_fixtures import ana, ben, chat, cleo, group

__all__ = ["ana", "ben", "chat", "cleo", "clock", "group"]
