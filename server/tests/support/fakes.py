import re
from datetime import UTC, datetime, timedelta


class ManualClock:
    """Stands still at the time of its creation until a test moves it."""

    def __init__(self):
        self._now = datetime.now(UTC).replace(microsecond=0)

    def now(self):
        return self._now

    def advance(self, **duration):
        self._now += timedelta(**duration)

    def set(self, instant):
        self._now = instant


class RecordingMailSender:
    def __init__(self):
        self.mails = []

    async def send(self, mail):
        self.mails.append(mail)

    def get_last_code(self, email):
        mail = next(mail for mail in reversed(self.mails) if mail.recipient == email)
        return re.search(r"\d{6}", mail.body).group()


class RecordingPushSender:
    def __init__(self):
        self.pushes = []
        self.dead_tokens = set()

    async def send(self, pushes):
        self.pushes.extend(pushes)
        return {push.token for push in pushes} & self.dead_tokens

    async def close(self):
        pass
