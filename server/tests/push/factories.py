from pydantic import BaseModel

from kithline.push.notification import Channel, Notification


class PushData(BaseModel):
    type: str = "message"


def create_notification(**fields):
    defaults = {
        "title": "Ana",
        "body": "See you at six",
        "private_body": "New message",
        "data": PushData(),
        "channel": Channel.MESSAGES,
    }
    return Notification(**{**defaults, **fields})
