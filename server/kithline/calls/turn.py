import base64
import hmac
from datetime import datetime, timedelta
from uuid import UUID

from kithline.calls.schemas import IceServer
from kithline.settings import Settings

# An ICE restart allocates again with the same credential, so it has to outlast a long call.
CREDENTIAL_LIFETIME = timedelta(hours=4)


def create_ice_servers(settings: Settings, *, user_id: UUID, now: datetime) -> list[IceServer]:
    """Issue a credential in the format of coturn's use-auth-secret option."""
    urls = settings.turn_urls.replace(",", " ").split()
    if not urls or settings.turn_secret is None:
        return []
    username = f"{int((now + CREDENTIAL_LIFETIME).timestamp())}:{user_id}"
    secret = settings.turn_secret.get_secret_value()
    digest = hmac.digest(secret.encode(), username.encode(), "sha1")
    return [IceServer(urls=urls, username=username, credential=base64.b64encode(digest).decode())]
